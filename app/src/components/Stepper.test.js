import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithKit } from '../../test/renderWithKit';
import { Stepper } from './Stepper';

async function renderStepper(props) {
  const onChange = jest.fn();
  await renderWithKit(<Stepper label="Roses" value={7} onChange={onChange} {...props} />);
  return onChange;
}

test('stepping leaves no binary noise', async () => {
  const onChange = await renderStepper({ value: 0.2, step: 0.1, decimals: 1 });

  await userEvent.press(screen.getByLabelText('Increase Roses'));

  expect(onChange).toHaveBeenCalledWith(0.3);
});

test('minus is disabled at the minimum', async () => {
  await renderStepper({ value: 1, minimum: 1 });

  expect(screen.getByLabelText('Decrease Roses')).toBeDisabled();
});

test('minus becomes Remove at the minimum when the line can be removed', async () => {
  const onRemove = jest.fn();
  await renderStepper({ value: 1, minimum: 1, onRemove });

  await userEvent.press(screen.getByLabelText('Remove Roses'));

  expect(onRemove).toHaveBeenCalledTimes(1);
});

test('a typed decimal comma is accepted', async () => {
  const onChange = await renderStepper({ decimals: 2 });

  await fireEvent.changeText(screen.getByLabelText('Roses'), '2,5');

  expect(onChange).toHaveBeenCalledWith(2.5);
});

test('typing "1,200" in English restores the previous value and says why', async () => {
  function ControlledStepper() {
    const [value, setValue] = useState(7);
    return <Stepper label="Roses" value={value} onChange={setValue} decimals={2} />;
  }
  await renderWithKit(<ControlledStepper />);

  for (const text of ['1', '1,', '1,2', '1,20', '1,200']) {
    await fireEvent.changeText(screen.getByLabelText('Roses'), text);
  }

  expect(screen.getByLabelText('Roses')).toHaveDisplayValue('7');
  expect(screen.getByText(/Leave out the comma/)).toBeOnTheScreen();
});

test.each(['abc', '-1', '51', '2.5'])('typing %p is refused', async (text) => {
  const onChange = await renderStepper({ maximum: 50 });

  await fireEvent.changeText(screen.getByLabelText('Roses'), text);

  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Roses')).toHaveDisplayValue('7');
});

test('an emptied input counts as 0 where 0 is allowed', async () => {
  const onChange = await renderStepper();

  await fireEvent.changeText(screen.getByLabelText('Roses'), '');

  expect(onChange).toHaveBeenCalledWith(0);
});

test('an emptied input shows the value again on blur', async () => {
  await renderStepper({ minimum: 1 });

  await userEvent.clear(screen.getByLabelText('Roses'));

  expect(screen.getByLabelText('Roses')).toHaveDisplayValue('7');
});

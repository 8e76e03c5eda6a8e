import { act, render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('a double tap runs an async onPress once', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button'));
  await userEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the button works again once onPress has settled', async () => {
  const { promise, resolve } = Promise.withResolvers();
  const onPress = jest.fn(() => promise);
  await render(<Button label="Save" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button'));
  await act(async () => resolve());

  await userEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each(['isLoading', 'isDisabled'])('a button with %s ignores presses', async (prop) => {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} {...{ [prop]: true }} />);

  await userEvent.press(screen.getByRole('button'));

  expect(onPress).not.toHaveBeenCalled();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { renderWithKit } from '../../test/renderWithKit';
import { BottomSheet } from './BottomSheet';
import { FormScrollView } from './FormScrollView';

const FOCUS_EVENT = { stopPropagation() {} };

let measureInput;

beforeEach(async () => {
  measureInput = jest.fn();
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureInWindow: measureInput });
  await renderWithKit(
    <FormScrollView testID="form">
      <BottomSheet isScrollable={false}>
        <TextInput testID="sheet-input" />
      </BottomSheet>
    </FormScrollView>,
  );
});

function showKeyboard() {
  return act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
}

test('measures the focused input when the form contains it', async () => {
  await fireEvent(screen.getByTestId('form'), 'focus', FOCUS_EVENT);

  await showKeyboard();

  expect(measureInput).toHaveBeenCalledTimes(1);
});

test('ignores the focused input of another screen', async () => {
  await showKeyboard();

  expect(measureInput).not.toHaveBeenCalled();
});

test('ignores the focused input of a sheet among its children', async () => {
  await fireEvent(screen.getByTestId('sheet-input'), 'focus', FOCUS_EVENT);

  await showKeyboard();

  expect(measureInput).not.toHaveBeenCalled();
});

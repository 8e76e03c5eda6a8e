import { act, renderHook, screen, userEvent } from '@testing-library/react-native';

import { createKitWrapper } from '../../test/renderWithKit';
import { useDialog } from './DialogContext';

const CHOICE = { title: 'Share as', options: [{ value: 'pdf', label: 'PDF' }] };

/** Returns `openDialog(method, props)`, which resolves to a mock that receives the answer. */
async function renderDialogs() {
  const { result } = await renderHook(useDialog, { wrapper: createKitWrapper() });
  return async function openDialog(method, props) {
    const onAnswer = jest.fn();
    await act(() => {
      result.current[method](props).then(onAnswer);
    });
    return onAnswer;
  };
}

test.each([
  ['confirm', 'Delete', true, { title: 'Sure?', confirmLabel: 'Delete' }],
  ['confirm', 'Cancel', false, { title: 'Sure?' }],
  ['choose', 'PDF', 'pdf', CHOICE],
  ['choose', 'Close', null, CHOICE],
])('%s answered with %s resolves to %p', async (method, name, expected, props) => {
  const openDialog = await renderDialogs();
  const onAnswer = await openDialog(method, props);

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

test('a second dialog declines the first', async () => {
  const openDialog = await renderDialogs();
  const onFirstAnswer = await openDialog('confirm', { title: 'Sure?' });

  await openDialog('choose', CHOICE);

  expect(onFirstAnswer).toHaveBeenCalledWith(false);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createTestStore, TEST_SETTINGS } from '../../../test/createTestStore';
import { runAndSettle } from '../../../test/renderApp';
import { renderWithKit } from '../../../test/renderWithKit';
import { waitForSheetDismissal } from '../../components';
import { StoreProvider } from '../../context/StoreContext';
import { SupplierPickerSheet } from './SupplierPickerSheet';

const pressButton = (name) =>
  runAndSettle(() => fireEvent.press(screen.getByRole('button', { name })));

test('a created supplier is not selected before its sheet is dismissed', async () => {
  waitForSheetDismissal.mockReturnValueOnce(new Promise(() => {}));
  const onSelect = jest.fn();
  await renderWithKit(
    <StoreProvider store={await createTestStore()}>
      <SupplierPickerSheet onSelect={onSelect} />
    </StoreProvider>,
    { settings: TEST_SETTINGS },
  );
  await runAndSettle(() => undefined);

  await pressButton('New supplier');
  await fireEvent.changeText(screen.getByLabelText('Supplier name'), 'Bulbes du Nord');
  await pressButton('Create supplier');

  expect(screen.queryByLabelText('Supplier name')).toBeNull();
  expect(onSelect).not.toHaveBeenCalled();
});

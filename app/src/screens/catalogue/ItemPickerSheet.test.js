import { fireEvent, screen } from '@testing-library/react-native';
import { createTestStore, TEST_SETTINGS } from '../../../test/createTestStore';
import { runAndSettle } from '../../../test/renderApp';
import { renderWithKit } from '../../../test/renderWithKit';
import { addItem } from '../../../test/shopBuilders';
import { waitForSheetDismissal } from '../../components';
import { StoreProvider } from '../../context/StoreContext';
import { ItemPickerSheet } from './ItemPickerSheet';

const BASE = { id: 'base', name: 'Collar', kind: 'base', pricing: null };

let store;

beforeEach(async () => {
  store = await createTestStore();
});

afterEach(() => store.close());

const pressText = (text) => runAndSettle(() => fireEvent.press(screen.getByText(text)));

async function renderPicker(props) {
  const onSelect = jest.fn();
  await renderWithKit(
    <StoreProvider store={store}>
      <ItemPickerSheet onSelect={onSelect} {...props} />
    </StoreProvider>,
    { settings: TEST_SETTINGS },
  );
  await runAndSettle(() => undefined);
  return onSelect;
}

test('a tap selects the item with its cost', async () => {
  const { id } = await addItem(store);
  const onSelect = await renderPicker();

  await pressText('Rose');

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ type: 'item', id, unitCost: 1 }));
});

test('deleted and excluded items are not offered', async () => {
  await addItem(store, { name: 'Tulip', deleted: true });
  const excludedItem = await addItem(store, { name: 'Peony' });
  await addItem(store);

  await renderPicker({ excludedIds: [excludedItem.id] });

  expect(screen.getByText('Rose')).toBeOnTheScreen();
  expect(screen.queryByText(/Tulip|Peony/)).toBeNull();
});

test('the Bases chip keeps the compositions', async () => {
  await addItem(store);
  await renderPicker({ compositions: [BASE] });

  await pressText('Bases');

  expect(screen.getByText('Collar')).toBeOnTheScreen();
  expect(screen.queryByText('Rose')).toBeNull();
});

test('an item created in place is not selected before its sheet is dismissed', async () => {
  waitForSheetDismissal.mockReturnValueOnce(new Promise(() => {}));
  const onSelect = await renderPicker();

  await fireEvent.changeText(screen.getByLabelText('Search the catalogue'), 'Protea');
  await pressText('New item');
  await fireEvent.changeText(screen.getByLabelText('Bunch price'), '9');
  await pressText('Create item');

  expect(screen.queryByText('Create item')).toBeNull();
  expect(onSelect).not.toHaveBeenCalled();
});

test('an item created in place takes the searched name and is selected', async () => {
  const onSelect = await renderPicker();

  await fireEvent.changeText(screen.getByLabelText('Search the catalogue'), 'Protea');
  await pressText('New item');
  await fireEvent.changeText(screen.getByLabelText('Bunch price'), '9');
  await pressText('Create item');

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ name: 'Protea', unitCost: 1 }));
});

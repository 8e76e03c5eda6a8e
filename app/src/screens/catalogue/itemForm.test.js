import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { addItem, addPurchase, readItem } from '../../../test/shopBuilders';
import { listStarterItems } from '../../constants/starterCatalogue';
import { listItems, saveItem } from '../../db/itemRepository';
import { getPriceHistories } from '../../db/priceRepository';
import { importStarterItems } from '../../db/starterCatalogueRepository';

const pressButton = (name) =>
  runAndSettle(() => fireEvent.press(screen.getByRole('button', { name })));
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

const renderNewForm = () => renderApp({ route: { name: 'ItemForm' } });
const renderItem = (name, seed) =>
  renderApp({ seed, route: ({ id }) => ({ name, params: { id } }) });

async function addEstimatedItem(store) {
  const [starterItem] = listStarterItems({ language: 'en', country: 'FR' });
  await store.write((db) => importStarterItems(db, [{ ...starterItem, packPrice: 18 }]));
  return (await store.read(listItems))[0];
}

test('acceptance 1: 10 per pack at 5.00 with 20 % loss costs 0.63 a stem', async () => {
  const { store } = await renderApp({ route: { name: 'Catalogue' } });

  await pressButton('Add an item');
  await typeText('Name', 'Tulip');
  await typeText('Stems per bunch', '10');
  await typeText('Bunch price', '5.00');
  await typeText('Loss', '20');
  expect(screen.getByText('€0.63')).toBeVisible();
  await pressButton('Save');

  expect(await screen.findByText('€5.00 for 10 · 20% loss')).toBeVisible();
  expect(screen.getByText('€0.63')).toBeVisible();
  expect(await store.read(listItems)).toMatchObject([{ unitCost: 0.625 }]);
});

test('a name is enough to save, and suggests the picture', async () => {
  const { store } = await renderNewForm();

  await typeText('Name', 'Yellow tulip');
  await pressButton('Save');

  expect(await store.read(listItems)).toMatchObject([
    { shape: 'tulip', color: 'yellow', price: null, lossPct: 10 },
  ]);
});

test('the opening stock, threshold and season are saved', async () => {
  const { store } = await renderNewForm();

  await typeText('Name', 'Tulip');
  await typeText('In stock today', '50');
  await typeText('Reorder below', '20');
  await pressButton('April');
  await pressButton('March');
  await pressButton('Save');

  expect(await store.read(listItems)).toMatchObject([
    { stockQty: 50, threshold: 20, targetLevel: 20, seasonMonths: [3, 4] },
  ]);
  expect(await screen.findByText('March to April')).toBeVisible();
});

test('a chosen colour replaces the suggested one', async () => {
  const { store } = await renderNewForm();

  await typeText('Name', 'Yellow tulip');
  await pressButton('Change the picture');
  await fireEvent.press(screen.getByRole('radio', { name: 'Purple' }));
  await pressButton('Done');
  await pressButton('Save');

  expect(await store.read(listItems)).toMatchObject([{ shape: 'tulip', color: 'purple' }]);
});

test('a category sets only the fields that the user has not typed', async () => {
  await renderNewForm();

  await typeText('Stems per bunch', '6');
  await fireEvent.press(screen.getByLabelText('Category'));
  await runAndSettle(() => fireEvent.press(screen.getByLabelText('Container')));

  expect(screen.getByLabelText('Pieces per pack')).toHaveDisplayValue('6');
  expect(screen.getByLabelText('Loss')).toHaveDisplayValue('0');
});

test('a loss above 90 % and a target under the threshold are refused', async () => {
  const { store } = await renderNewForm();

  await typeText('Name', 'Tulip');
  await typeText('Loss', '91');
  await typeText('Reorder below', '20');
  await typeText('Target stock', '10');
  await pressButton('Save');

  expect(screen.getByText('Enter 90 or less.')).toBeVisible();
  expect(screen.getByText('Enter 20 or more, your reorder level.')).toBeVisible();
  expect(await store.read(listItems)).toEqual([]);
});

test('a supplier created in place is saved on the item', async () => {
  await renderNewForm();

  await typeText('Name', 'Tulip');
  await pressButton('Supplier');
  await pressButton('New supplier');
  await typeText('Supplier name', 'Bulbes du Nord');
  await pressButton('Create supplier');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Bulbes du Nord/ })).toBeVisible();
});

test('a rename writes no price when the last one was paid for another pack size', async () => {
  const { store, seeded: item } = await renderItem('ItemForm', async (store) => {
    const item = await addItem(store, { packPrice: null });
    await addPurchase(store, { lines: [{ itemId: item.id, unitPriceHT: 40, unitsPerPack: 50 }] });
    return item;
  });
  expect(screen.getByLabelText('Bunch price')).toHaveDisplayValue('8.00');

  await typeText('Name', 'Naomi');
  await pressButton('Save');

  const histories = await store.read((db) => getPriceHistories(db, [item.id]));
  expect(histories.get(item.id)).toHaveLength(1);
  expect((await readItem(store, item)).name).toBe('Naomi');
});

test('saving an unchanged form writes nothing', async () => {
  const { store } = await renderItem('ItemForm', addItem);
  const onWrite = jest.fn();
  store.subscribe(onWrite);

  await pressButton('Save');

  expect(screen.queryByText('Edit item')).toBeNull();
  expect(onWrite).not.toHaveBeenCalled();
});

test('a save keeps a field that changed while the form was open', async () => {
  const { store, seeded: item } = await renderItem('ItemForm', addItem);

  await typeText('Name', 'Naomi');
  await runAndSettle(() => store.write((db) => saveItem(db, { id: item.id, lossPct: 25 })));
  await pressButton('Save');

  expect(await readItem(store, item)).toMatchObject({ name: 'Naomi', lossPct: 25 });
});

test.each([
  ['Correct it', 1],
  ['Yes, save it', 10],
])(
  'a price change over threefold asks first, and "%s" leaves a cost of %d',
  async (answer, unitCost) => {
    const { store, seeded: item } = await renderItem('ItemForm', addItem);

    await typeText('Bunch price', '100');
    // Not awaited: the press settles only once the dialog is answered.
    await runAndSettle(() => void fireEvent.press(screen.getByRole('button', { name: 'Save' })));
    await pressButton(answer);

    expect((await readItem(store, item)).unitCost).toBe(unitCost);
  },
);

test('a new pack size leaves an estimate an estimate', async () => {
  const { store, seeded: item } = await renderItem('ItemForm', addEstimatedItem);

  await typeText('Stems per bunch', '25');
  await pressButton('Save');

  expect(await readItem(store, item)).toMatchObject({
    unitsPerPack: 25,
    price: { source: 'estimate' },
  });
});

test('confirming the figure of an estimate makes it real', async () => {
  const { store, seeded: item } = await renderItem('ItemDetail', addEstimatedItem);

  await runAndSettle(() => fireEvent.press(screen.getByText('Set my price')));
  await pressButton('Confirm this price');

  expect((await readItem(store, item)).price).toMatchObject({ packPrice: 18, source: 'manual' });
  expect(screen.queryByText('This price is an estimate')).toBeNull();
});

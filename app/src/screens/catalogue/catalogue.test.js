import { fireEvent, screen } from '@testing-library/react-native';
import { grantPremium } from '../../../test/grantPremium';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import {
  addComposition,
  addItem,
  addPurchase,
  addSupplier,
  readItem,
} from '../../../test/shopBuilders';
import { listStarterItems } from '../../constants/starterCatalogue';
import { listItems } from '../../db/itemRepository';
import { getSupplier, listSuppliers } from '../../db/supplierRepository';

const STARTER_ITEMS = listStarterItems({ language: 'en', country: 'FR' });

const pressText = (text) => runAndSettle(() => fireEvent.press(screen.getByText(text)));
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const renderRecord = (name, seed) =>
  renderApp({ seed, route: ({ id }) => ({ name, params: { id } }) });

function deleteRow(name) {
  const event = { nativeEvent: { actionName: 'Delete' } };
  return runAndSettle(() =>
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', event),
  );
}

async function seedItems(store) {
  await addItem(store, { name: 'Vase', category: 'container', unit: 'piece' });
  const item = await addItem(store, { name: 'Œillet doré' });
  const base = await addComposition(store, {
    name: 'Collar',
    kind: 'base',
    lines: [{ itemId: item.id, qty: 3 }],
  });
  await addComposition(store, { name: 'Wreath', lines: [{ subCompositionId: base.id, qty: 2 }] });
  return item;
}

describe('Catalogue', () => {
  const route = { name: 'Catalogue' };

  test('search ignores accents and case', async () => {
    await renderApp({ route, seed: seedItems });

    await typeText('Search the catalogue', 'OEILLET DORE');

    expect(screen.getByText('Œillet doré')).toBeVisible();
    expect(screen.queryByText('Vase')).toBeNull();
  });

  test('a chip keeps one category', async () => {
    await renderApp({ route, seed: seedItems });

    await pressText('Containers');

    expect(screen.getByText('Vase')).toBeVisible();
    expect(screen.queryByText('Œillet doré')).toBeNull();
  });

  test('a search without result offers to create the item under that name', async () => {
    await renderApp({ route, seed: seedItems });

    await typeText('Search the catalogue', 'Protea');
    await pressText('Add it to the catalogue');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Protea');
  });

  test('a deletion says how many compositions use the item, and can be undone', async () => {
    await renderApp({ route, seed: seedItems });

    await deleteRow(/Œillet doré/);
    expect(screen.getByText(/2 compositions still use it/)).toBeOnTheScreen();
    expect(screen.queryByText('Œillet doré')).toBeNull();
    await pressText('Undo');

    expect(screen.getByText('Œillet doré')).toBeVisible();
  });

  test('an empty catalogue imports every starter item in one tap, as estimates', async () => {
    await renderApp({ route });

    await pressText('Add the starter catalogue');

    const count = STARTER_ITEMS.length;
    expect(await screen.findByText(`${count} items · ${count} estimated prices`)).toBeVisible();
  });
});

test('the starter catalogue imports the ticked items, then shows them as added', async () => {
  const [{ name }] = STARTER_ITEMS;
  const { store, navigate } = await renderApp({ route: { name: 'StarterCatalogue' } });

  await typeText('Search the catalogue', name);
  await pressText(name);
  await typeText('Search the catalogue', '');
  await pressText('Add 1 item');
  await navigate('StarterCatalogue');
  await typeText('Search the catalogue', name);

  expect(await store.read(listItems)).toMatchObject([{ name }]);
  expect(screen.getByText('Added')).toBeVisible();
});

describe('Item detail', () => {
  async function seedPriceRise(store) {
    const item = await addItem(store, { packPrice: 12 });
    await addPurchase(store, { date: '2027-03-01', lines: [{ itemId: item.id, unitPriceHT: 10 }] });
    return item;
  }

  test('premium shows the price graph and the change over 30 days', async () => {
    await renderRecord('ItemDetail', async (store) => {
      await grantPremium(store);
      return seedPriceRise(store);
    });

    const chart = screen.getByLabelText(/^Purchase price, from €1.00 .* to €1.20/);
    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

    expect(chart).not.toBeEmptyElement();
    expect(screen.getByText('+20% in 30 days')).toBeVisible();
  });

  test('a free user sees the price graph locked', async () => {
    await renderRecord('ItemDetail', seedPriceRise);

    expect(screen.getByRole('button', { name: /Premium/ })).toBeVisible();
    expect(screen.queryByText('+20% in 30 days')).toBeNull();
  });

  test('lists the compositions that use the item through a base', async () => {
    await renderRecord('ItemDetail', seedItems);

    expect(screen.getByText('6 stems through a base · €21.60')).toBeVisible();
    expect(screen.getByText('3 stems · base')).toBeVisible();
  });

  test('a deleted item is struck through, and can be restored', async () => {
    const { store, seeded } = await renderRecord('ItemDetail', (store) =>
      addItem(store, { deleted: true }),
    );
    expect(screen.getByText('Rose')).toHaveStyle({ textDecorationLine: 'line-through' });

    await pressText('Restore');

    expect((await readItem(store, seeded)).deleted).toBe(false);
  });

  test('an unknown item says that it cannot be found', async () => {
    await renderApp({ route: { name: 'ItemDetail', params: { id: 'unknown' } } });

    expect(screen.getByText(/This can’t be found/)).toBeVisible();
  });
});

describe('Suppliers', () => {
  async function seedSupplier(store) {
    const supplier = await addSupplier(store, { email: 'orders@valcourbe.example' });
    await addItem(store, { supplierId: supplier.id });
    return supplier;
  }

  test('a new supplier appears in the list', async () => {
    await renderApp({ route: { name: 'Suppliers' } });

    await pressText('Add a supplier');
    await typeText('Supplier name', ' Bulbes du Nord ');
    await typeText('Contact', 'Inès');
    await pressText('Save');

    expect(await screen.findByText('No items yet · Inès')).toBeVisible();
  });

  test('an invalid e-mail address is refused', async () => {
    const { store } = await renderApp({ route: { name: 'SupplierForm' } });

    await typeText('Supplier name', 'Bulbes du Nord');
    await typeText('E-mail', 'orders@');
    await pressText('Save');

    expect(screen.getByText(/Enter an e-mail address/)).toBeVisible();
    expect(await store.read(listSuppliers)).toEqual([]);
  });

  test('an emptied e-mail address is saved as none', async () => {
    const { store, seeded } = await renderRecord('SupplierForm', seedSupplier);

    await typeText('E-mail', '');
    await pressText('Save');

    expect((await store.read((db) => getSupplier(db, seeded.id))).email).toBeNull();
  });

  test('a deletion says how many items lose their supplier, and can be undone', async () => {
    await renderApp({ route: { name: 'Suppliers' }, seed: seedSupplier });

    await deleteRow(/Valcourbe/);
    expect(screen.getByText(/1 item now has no supplier/)).toBeOnTheScreen();
    await pressText('Undo');

    expect(screen.getByText('1 item · orders@valcourbe.example')).toBeVisible();
  });
});

import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addWedding } from '../../../test/eventBuilders';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { pressControl, typeText, waitForRoute } from '../../../test/screenActions';
import { addComposition, addItem, addSale, readItem } from '../../../test/shopBuilders';
import { selectEntities } from '../../db/recordStore/readRecords';
import { updateRecords } from '../../db/recordStore/saveRecords';

const SALES_TAB = { name: 'Sales' };
const TILE = 'Sell Bouquet, €36.00';
// React Navigation gives its tabs the button role on iOS.
const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });

const listSales = ({ store }) =>
  store.read((db) => selectEntities(db, 'sale', 'WHERE deleted = 0'));
const getRoseStock = async ({ store, seeded }) => (await readItem(store, seeded.rose)).stockQty;

async function seedShop(store, compositionFields) {
  const rose = await addItem(store, { openingStock: 50 });
  const lines = [{ itemId: rose.id, qty: 10 }];
  return { rose, bouquet: await addComposition(store, { lines, ...compositionFields }) };
}

async function seedSale(store, saleFields) {
  const shop = await seedShop(store);
  const fields = { compositionId: shop.bouquet.id, qty: 2, totalTTC: 72, ...saleFields };
  return { ...shop, sale: await addSale(store, fields) };
}

function renderSaleForm(saleFields) {
  return renderApp({
    seed: (store) => seedSale(store, saleFields),
    route: ({ sale }) => ({ name: 'SaleForm', params: { id: sale.id } }),
  });
}

async function openEntryWithBouquet() {
  const app = await renderApp({ seed: seedShop, route: SALES_TAB });
  await pressControl('Other sale');
  await pressControl('Composition');
  await pressControl(/^Bouquet/);
  return app;
}

describe('one-tap sales', () => {
  test('from Home, a sale takes 2 taps', async () => {
    const app = await renderApp({ seed: seedShop });

    await pressControl('Sales', TAB_ROLE);
    await pressControl(TILE);

    expect(await listSales(app)).toMatchObject([{ qty: 1, totalTTC: 36, materialCostHT: 10 }]);
    expect(app.services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('a tap records the displayed price, rounded to the cent', async () => {
    const seed = (store) => seedShop(store, { priceOverrideHT: 10.004 });
    const app = await renderApp({ seed, route: SALES_TAB });

    await pressControl('Sell Bouquet, €12.00');

    expect(await listSales(app)).toMatchObject([{ totalTTC: 12 }]);
  });

  test('two quick taps are two sales', async () => {
    const app = await renderApp({ seed: seedShop, route: SALES_TAB });
    const tile = await screen.findByRole('button', { name: TILE });

    await fireEvent.press(tile);
    await runAndSettle(() => fireEvent.press(tile));

    expect(await screen.findByText('€72.00')).toBeVisible();
    expect(await getRoseStock(app)).toBe(30);
  });

  test.each(['Undo', 'Undo the sale of Bouquet'])('"%s" removes the sale', async (label) => {
    const app = await renderApp({ seed: seedShop, route: SALES_TAB });
    await pressControl(TILE);

    await pressControl(label);

    expect(await screen.findByText('No sales yet today.')).toBeVisible();
    expect(await getRoseStock(app)).toBe(50);
  });

  test('a product without a tile is sold from "See all"', async () => {
    const names = ['A', 'B', 'C', 'D', 'Wreath'];
    const seed = (store) =>
      Promise.all(names.map((name) => addComposition(store, { name, priceOverrideHT: 50 })));
    const app = await renderApp({ seed, route: SALES_TAB });

    await pressControl('See all 5 products');
    await pressControl(/^Wreath/);

    expect(await listSales(app)).toMatchObject([{ rawName: 'Wreath', totalTTC: 60 }]);
  });

  test('the tile of a composition in a cycle opens its editor and sells nothing', async () => {
    const app = await renderApp({ seed: seedShop, route: SALES_TAB });
    const { id } = app.seeded.bouquet;
    const lines = [{ itemId: null, subCompositionId: id, qty: 1 }];
    await runAndSettle(() =>
      app.store.write((db) => updateRecords(db, 'composition', [id], { lines })),
    );

    await pressControl(/^Fix Bouquet/);

    await waitForRoute(app, 'CompositionEditor');
    expect(await listSales(app)).toEqual([]);
  });

  test('a product with no price asks for the total', async () => {
    const app = await renderApp({ seed: (store) => addComposition(store), route: SALES_TAB });

    await pressControl('Sell Bouquet, €0.00');

    expect(await screen.findByLabelText('Total with VAT')).toHaveDisplayValue('');
    expect(await listSales(app)).toEqual([]);
  });

  test('unlinked till sales show a hint', async () => {
    await renderApp({ seed: (store) => addSale(store, { source: 'import' }), route: SALES_TAB });

    expect(await screen.findByText(/^1 till sale isn’t linked/)).toBeVisible();
  });

  test("the next morning, the tab no longer shows yesterday's sales", async () => {
    const { services } = await renderApp({ seed: seedSale, route: SALES_TAB });
    await screen.findByText('2 × Bouquet');

    services.clock.setTime(new Date(2027, 3, 11, 8).getTime());
    await runAndSettle(() => services.lifecycle.emitForeground());

    expect(await screen.findByText('No sales yet today.')).toBeVisible();
  });
});

describe('the sale form', () => {
  test('acceptance 4: a sale of 2 takes the stock from 50 to 30, with a move of −20', async () => {
    const app = await openEntryWithBouquet();

    await pressControl('Increase Quantity');
    await pressControl('Record the sale');

    expect(await getRoseStock(app)).toBe(30);
    expect(await listSales(app)).toMatchObject([{ totalTTC: 72, stockMoves: [{ delta: -20 }] }]);
  });

  test('acceptance 5: deleting the sale returns the stock to 50', async () => {
    const app = await renderApp({ seed: seedSale, route: SALES_TAB });
    expect(await getRoseStock(app)).toBe(30);

    await pressControl(/^2 × Bouquet/);
    await pressControl('Delete the sale');

    expect(await getRoseStock(app)).toBe(50);
  });

  test('a typed total survives a change of quantity', async () => {
    const app = await openEntryWithBouquet();

    await typeText('Total with VAT', '65,50');
    await pressControl('Increase Quantity');
    await pressControl('Record the sale');

    expect(await listSales(app)).toMatchObject([{ qty: 2, totalTTC: 65.5 }]);
  });

  test('a refund reverses revenue and leaves the stock', async () => {
    const app = await openEntryWithBouquet();

    await pressControl('Refund', 'switch');
    await pressControl('Record the refund');

    expect(await listSales(app)).toMatchObject([{ qty: -1, totalTTC: -36, stockMoves: [] }]);
  });

  test('a sale with no composition takes a name and a rate', async () => {
    const app = await renderApp({ route: { name: 'SaleForm' } });

    await typeText('What you sold', ' Orchid ');
    await typeText('VAT rate', '10');
    await typeText('Total with VAT', '22');
    await pressControl('Record the sale');

    expect(await listSales(app)).toMatchObject([{ rawName: 'Orchid', vatRate: 10, totalTTC: 22 }]);
  });

  test('the date picker stops at today', async () => {
    const { services } = await renderApp({ route: { name: 'SaleForm' } });

    await pressControl('Date');

    expect(services.datePicker.getProps().maximumDate).toEqual(new Date(2027, 3, 10, 23, 59, 59));
  });

  test('a new quantity keeps the unit price that was paid', async () => {
    const app = await renderSaleForm({ totalTTC: 60 });

    await pressControl('Increase Quantity');
    await pressControl('Save');

    expect(await listSales(app)).toMatchObject([{ qty: 3, totalTTC: 90 }]);
  });

  test('an edit keeps a field that another phone changed meanwhile', async () => {
    const app = await renderSaleForm();
    await typeText('Total with VAT', '70');
    const changes = { date: '2027-04-09' };
    await runAndSettle(() =>
      app.store.write((db) => updateRecords(db, 'sale', [app.seeded.sale.id], changes)),
    );

    await pressControl('Save');

    expect(await listSales(app)).toMatchObject([{ totalTTC: 70, ...changes }]);
  });
});

describe('the history', () => {
  const route = { name: 'SalesHistory' };

  test('Undo restores a deleted sale', async () => {
    const app = await renderApp({ seed: seedSale, route });
    const row = await screen.findByRole('button', { name: /^2 × Bouquet/ });
    await runAndSettle(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } }),
    );
    expect(await getRoseStock(app)).toBe(50);

    await pressControl('Undo');

    expect(await getRoseStock(app)).toBe(30);
  });

  test("an event's sale is labelled and offers no deletion", async () => {
    const fields = { source: 'event', eventId: crypto.randomUUID() };
    await renderApp({ seed: (store) => seedSale(store, fields), route });

    const row = await screen.findByRole('button', { name: /^2 × Bouquet.*Event/ });

    expect(row).not.toHaveProp('accessibilityActions');
  });

  test("an event's sale opens its event", async () => {
    const seed = (store) => addWedding(store, { status: 'done' });
    const { navigation, seeded } = await renderApp({ seed, route });

    await pressControl(/^12 × Table centre/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EventDetail',
      params: { id: seeded.event.id },
    });
  });
});

test('"Recalculate costs" shows the change, and applies it once confirmed', async () => {
  async function seed(store) {
    const { rose, bouquet } = await seedSale(store);
    await addComposition(store, { ...bouquet, lines: [{ itemId: rose.id, qty: 12 }] });
  }
  const app = await renderApp({ seed, route: { name: 'RecalculateCosts' } });
  await screen.findByText('Material cost');

  // fireEvent would wait for the handler, which waits for the dialog.
  await userEvent.press(screen.getByRole('button', { name: 'See what would change' }));
  expect(await screen.findByText(/The margin changes by .€4\.00/)).toBeVisible();
  await pressControl('Recalculate');

  expect(await listSales(app)).toMatchObject([{ materialCostHT: 24 }]);
});

import { createTestStore } from '../../../test/createTestStore';
import { addComposition, addItem } from '../../../test/shopBuilders';
import { confirmPurchase } from './confirmPurchase';
import { loadPriceImpact } from './priceImpact';

let store;
let rose;

beforeEach(async () => {
  store = await createTestStore();
  rose = await addItem(store);
});

/** Ten roses, which cost 10.00 before the purchase. */
const addBouquet = (fields) =>
  addComposition(store, { lines: [{ itemId: rose.id, qty: 10 }], ...fields });

function buyRoses(unitPriceHT, fields) {
  const lines = [{ itemId: rose.id, qty: 1, unitsPerPack: 10, unitPriceHT }];
  return store.write(async (db) => {
    const { purchase, previousPrices } = await confirmPurchase(db, { lines, ...fields });
    return { purchase, ...(await loadPriceImpact(db, previousPrices)) };
  });
}

test('a computed price follows the cost and has no suggestion', async () => {
  await addBouquet();
  expect((await buyRoses(12)).impacts).toMatchObject([
    { before: { priceHT: 30 }, after: { priceHT: 36 }, suggestion: null },
  ]);
});

test.each([
  ['a rise', 30, 11, 40],
  ['a rise above 100', 100, 10.1, 122],
  ['a fall', 30, 9, 32.5],
])('after %s, the suggestion restores the margin rate, rounded up', async (_, ...figures) => {
  const [priceOverrideHT, packPrice, expectedPriceTTC] = figures;
  await addBouquet({ priceOverrideHT });
  const { impacts } = await buyRoses(packPrice);
  expect(impacts[0].suggestion.priceTTC).toBe(expectedPriceTTC);
});

test('a small fall suggests no price', async () => {
  await addBouquet({ priceOverrideHT: 30 });
  expect((await buyRoses(9.95)).impacts[0].suggestion).toBeNull();
});

test('a first price suggests the price of the pricing method', async () => {
  rose = await addItem(store, { packPrice: null });
  await addBouquet({ priceOverrideHT: 20 });
  expect((await buyRoses(10)).impacts[0].suggestion.priceTTC).toBe(36);
});

test('the largest loss of margin comes first', async () => {
  await addBouquet({ name: 'Computed' });
  await addBouquet({ name: 'Expensive', priceOverrideHT: 100 });
  await addBouquet({ name: 'Cheap', priceOverrideHT: 20 });
  const { impacts } = await buyRoses(12);
  expect(impacts.map(({ composition }) => composition.name)).toEqual([
    'Cheap',
    'Expensive',
    'Computed',
  ]);
});

test('an unchanged price has no impact', async () => {
  await addBouquet();
  expect((await buyRoses(10)).impacts).toEqual([]);
});

test('an invoice older than the current price has no impact', async () => {
  await addBouquet();
  expect((await buyRoses(12, { date: '2027-04-01' })).impacts).toEqual([]);
});

test('an edit is compared with the price before the edit', async () => {
  await addBouquet();
  const { purchase } = await buyRoses(12);
  const { impacts } = await buyRoses(13, { id: purchase.id });
  expect(impacts[0].before.totalCost).toBe(12);
});

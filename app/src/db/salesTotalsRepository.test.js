import { createTestStore, TEST_SETTINGS } from '../../test/createTestStore';
import { addComposition, addItem, addSale } from '../../test/shopBuilders';
import { summarizeSales } from '../domain/salesSummary';
import { saveItem } from './itemRepository';
import { listDailyTotals } from './salesTotalsRepository';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function summarizeApril() {
  const days = await store.read((db) =>
    listDailyTotals(db, { start: '2027-04-01', end: '2027-04-30' }),
  );
  return summarizeSales(days, TEST_SETTINGS);
}

/** Sells for 40 HT what costs 10. */
async function addLinkedSale() {
  const rose = await addItem(store);
  const bouquet = await addComposition(store, { lines: [{ itemId: rose.id, qty: 10 }] });
  await addSale(store, { compositionId: bouquet.id, totalTTC: 48 });
}

test('the margin is sales before tax less material', async () => {
  await addLinkedSale();
  expect((await summarizeApril()).margin).toBeCloseTo(30);
});

test('a sale at 51 HT with a cost of 14 keeps a margin of 37 when the cost rises to 26', async () => {
  const rose = await addItem(store, { packPrice: 14 });
  const bouquet = await addComposition(store, { lines: [{ itemId: rose.id, qty: 10 }] });
  await addSale(store, { compositionId: bouquet.id, totalTTC: 61.2 });

  await store.write((db) => saveItem(db, { id: rose.id, packPrice: 26 }));

  expect((await summarizeApril()).margin).toBeCloseTo(37);
});

test("an unlinked sale's cost is estimated from the linked ones", async () => {
  await addLinkedSale();
  await addSale(store, { totalTTC: 120 });
  expect((await summarizeApril()).estimatedCost).toBeCloseTo(25);
});

test('without linked sales, the pricing method estimates the cost', async () => {
  await addSale(store, { totalTTC: 36 });
  expect((await summarizeApril()).margin).toBeCloseTo(20);
});

test('a delivery charge does not turn unlinked sales into pure margin', async () => {
  await addSale(store, { totalTTC: 12, materialCostHT: 0 });
  await addSale(store, { totalTTC: 36 });
  expect((await summarizeApril()).estimatedCost).toBeCloseTo(10);
});

test('an unlinked refund gives no cost back', async () => {
  await addSale(store, { qty: -1, totalTTC: -36 });
  expect((await summarizeApril()).margin).toBeCloseTo(-30);
});

test('an excluded sale is not counted', async () => {
  await addSale(store, { isExcluded: true });
  expect((await summarizeApril()).saleCount).toBe(0);
});

test('a sale outside the period is not counted', async () => {
  await addSale(store, { date: '2027-03-31' });
  expect((await summarizeApril()).saleCount).toBe(0);
});

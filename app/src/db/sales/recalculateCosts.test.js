import { createTestStore, TEST_TIME } from '../../../test/createTestStore';
import {
  addComposition,
  addItem,
  addPurchase,
  addSale,
  readItem,
} from '../../../test/shopBuilders';
import { readRecords } from '../recordStore/readRecords';
import { updateRecords } from '../recordStore/saveRecords';
import { getSale } from '../saleRepository';
import { saveCounts } from '../stockRepository';
import { previewRecalculation, recalculateCosts } from './recalculateCosts';

const APRIL = { start: '2027-04-01', end: '2027-04-10' };

let store;
let rose;
let bouquet;

beforeEach(async () => {
  store = await createTestStore({ now: new Date(2027, 2, 1).getTime() });
  rose = await addItem(store, { openingStock: 50 });
  bouquet = await addComposition(store, { lines: [{ itemId: rose.id, qty: 10 }] });
  store.setDeviceTime(TEST_TIME);
});

const sellBouquet = (fields) =>
  addSale(store, { compositionId: bouquet.id, date: '2027-04-05', ...fields });
const editBouquet = (changes) =>
  store.write((db) => updateRecords(db, 'composition', [bouquet.id], changes));
const raiseRoseQty = () => editBouquet({ lines: [{ itemId: rose.id, qty: 12 }] });
const buyRoses = (date, unitPriceHT) =>
  addPurchase(store, { date, lines: [{ itemId: rose.id, unitPriceHT }] });
const recalculateApril = () => store.write((db) => recalculateCosts(db, APRIL));
const readSale = (sale) => store.read((db) => getSale(db, sale.id));
const readRecord = async (sale) =>
  (await store.read((db) => readRecords(db, 'sale', [sale.id])))[0];

test('a sale takes the prices of its own date', async () => {
  const sale = await sellBouquet();
  await buyRoses('2027-04-02', 14);
  await buyRoses('2027-04-08', 26);
  await recalculateApril();
  expect((await readSale(sale)).materialCostHT).toBe(14);
});

test('a corrected recipe corrects the stock', async () => {
  await sellBouquet();
  await raiseRoseQty();
  await recalculateApril();
  expect((await readItem(store, rose)).stockQty).toBe(38);
});

test('a later count still overrides the new moves', async () => {
  await sellBouquet();
  await store.write((db) => saveCounts(db, [{ itemId: rose.id, countedQty: 40 }]));
  await raiseRoseQty();
  await recalculateApril();
  expect((await readItem(store, rose)).stockQty).toBe(40);
});

test.each([
  ['a manual sale', {}, 10],
  ["an event's sale", { source: 'event' }, 20],
  ["a sale with its till's rate", { source: 'import', hasOwnVatRate: true }, 20],
])(
  'after the rate drops from 20 to 10, %s with %j has the rate %i',
  async (_name, fields, expectedRate) => {
    const sale = await sellBouquet(fields);
    await editBouquet({ vatRate: 10 });
    await recalculateApril();
    expect((await readSale(sale)).vatRate).toBe(expectedRate);
  },
);

test.each([
  ['outside the range', { date: '2027-03-31' }],
  ['that is unlinked', { compositionId: null }],
  ['that is deleted', { deleted: true }],
  ['whose cost is unchanged', { qty: -1, totalTTC: -36 }],
])('a sale %s is not rewritten', async (_name, fields) => {
  const sale = await sellBouquet(fields);
  const record = await readRecord(sale);
  await raiseRoseQty();
  await recalculateApril();
  expect(await readRecord(sale)).toEqual(record);
});

test('a one-off sale is repriced from its own moves', async () => {
  const composition = { name: 'Counter', lines: [{ itemId: rose.id, qty: 5 }] };
  const sale = await addSale(store, { composition });
  await buyRoses('2027-04-02', 14);
  await recalculateApril();
  expect((await readSale(sale)).materialCostHT).toBe(7);
});

test('a sale whose composition is in a cycle is repriced from its own moves', async () => {
  const sale = await sellBouquet();
  await editBouquet({ lines: [{ subCompositionId: bouquet.id, qty: 1 }] });
  await buyRoses('2027-04-02', 14);
  await recalculateApril();
  expect((await readSale(sale)).materialCostHT).toBe(14);
});

test("a rewritten sale loses to another device's later edit", async () => {
  const sale = await sellBouquet();
  const { updatedAt } = await readRecord(sale);
  await raiseRoseQty();
  store.setDeviceTime(TEST_TIME + 60_000);
  await recalculateApril();
  expect((await readRecord(sale)).updatedAt).toBe(updatedAt + 1);
});

test('a failure on a later day leaves the earlier days unchanged', async () => {
  const sale = await sellBouquet();
  await sellBouquet({ date: '2027-04-06' });
  await raiseRoseQty();
  await store.write((db) =>
    db.run(`CREATE TRIGGER fail_insert BEFORE INSERT ON sales WHEN NEW.date = '2027-04-06'
            BEGIN SELECT RAISE(ABORT, 'disk full'); END`),
  );
  await expect(recalculateApril()).rejects.toMatchObject({ message: 'disk full' });
  expect((await readSale(sale)).materialCostHT).toBe(10);
});

test('the preview reports the changes and writes nothing', async () => {
  const sale = await sellBouquet();
  await raiseRoseQty();
  const preview = await store.read((db) => previewRecalculation(db, APRIL));
  expect(preview).toEqual({ changedCount: 1, vatRateChangedCount: 0, marginChange: -2 });
  expect((await readSale(sale)).materialCostHT).toBe(10);
});

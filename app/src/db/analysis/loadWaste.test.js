import { createTestStore } from '../../../test/createTestStore';
import { addComposition, addItem, addPurchase, addSale } from '../../../test/shopBuilders';
import { parseDate } from '../../domain/calendar';
import { getPeriod } from '../../domain/periods';
import { loadPeriodResult } from '../dashboard/loadPeriodResult';
import { saveItem } from '../itemRepository';
import { saveAdjustment, saveCounts } from '../stockRepository';
import { loadWaste } from './loadWaste';

const APRIL = getPeriod('month', '2027-04-10');

let store;
let rose;

beforeEach(async () => {
  store = await createTestStore();
  rose = await addItem(store, { lossPct: 10 });
});

async function sellStems(qty) {
  const bouquet = await addComposition(store, { lines: [{ itemId: rose.id, qty }] });
  await addSale(store, { compositionId: bouquet.id });
}

function removeStems(qty, { cause = 'discarded', date = '2027-04-10' } = {}) {
  const now = parseDate(date, 12).getTime();
  return store.write((db) =>
    saveAdjustment({ ...db, now }, { itemId: rose.id, delta: -qty, cause }),
  );
}

async function readRoseWaste() {
  const { entries } = await store.read((db) => loadWaste(db, APRIL));
  return entries[0];
}

test('measured loss is the discarded share of what was sold or discarded', async () => {
  await sellStems(80);
  await removeStems(15);
  await removeStems(5, { cause: 'damagedOnDelivery' });

  expect(await readRoseWaste()).toMatchObject({ measuredLossPct: 20, canAdopt: true });
});

test('own use and counts are neither sold nor discarded', async () => {
  await sellStems(80);
  await removeStems(20);
  await removeStems(30, { cause: 'ownUse' });
  await addPurchase(store, { lines: [{ itemId: rose.id, qty: 30 }] });
  await store.write((db) => saveCounts(db, [{ itemId: rose.id, countedQty: 0 }]));

  expect(await readRoseWaste()).toMatchObject({ discardedQty: 20, measuredLossPct: 20 });
});

test('a discard costs the purchase price of its date, before loss', async () => {
  await addPurchase(store, { date: '2027-04-01', lines: [{ itemId: rose.id, unitPriceHT: 5 }] });
  await removeStems(10, { date: '2027-04-02' });
  await removeStems(10);

  expect(await readRoseWaste()).toMatchObject({ discardedCost: 15 });
});

test('a discard of another period is left out', async () => {
  await removeStems(10, { date: '2027-03-31' });

  expect(await readRoseWaste()).toBeUndefined();
});

test.each([
  ['under 50 stems', 40, 9],
  ['no sales', 0, 60],
])('%s is too little data', async (_name, soldQty, discardedQty) => {
  if (soldQty > 0) await sellStems(soldQty);
  await removeStems(discardedQty);

  expect(await readRoseWaste()).toMatchObject({ measuredLossPct: null, canAdopt: false });
});

test('a rate above the 90 % limit cannot be adopted', async () => {
  await sellStems(5);
  await removeStems(95);

  expect(await readRoseWaste()).toMatchObject({ measuredLossPct: 95, canAdopt: false });
});

test('the rate already set is not offered again', async () => {
  await sellStems(80);
  await removeStems(20);
  await store.write((db) => saveItem(db, { id: rose.id, lossPct: 20 }));

  expect(await readRoseWaste()).toMatchObject({ canAdopt: false });
});

test('no rate can be adopted while many sales are unlinked', async () => {
  await sellStems(80);
  await removeStems(20);
  await addSale(store, { rawName: 'Bouquet of the day' });

  expect(await readRoseWaste()).toMatchObject({ canAdopt: false });
});

test('discards do not enter the gauge', async () => {
  await removeStems(20);

  const { gauge } = await store.read((db) => loadPeriodResult(db, APRIL));

  expect(gauge.margin).toBe(0);
});

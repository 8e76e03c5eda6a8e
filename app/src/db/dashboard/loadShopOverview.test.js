import { createTestStore } from '../../../test/createTestStore';
import {
  addComposition,
  addFixedCost,
  addItem,
  addPurchase,
  addSale,
} from '../../../test/shopBuilders';
import { saveSentOrder } from '../orderRepository';
import { deleteRecords, saveRecord } from '../recordStore/saveRecords';
import { loadShopOverview } from './loadShopOverview';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

/** Today's pack price is 10. `earlierPrice` was paid 40 days ago. */
async function addSeasonalItem(name, earlierPrice) {
  const item = await addItem(store, { name, seasonMonths: [4] });
  const lines = [{ itemId: item.id, unitPriceHT: earlierPrice }];
  if (earlierPrice) await addPurchase(store, { date: '2027-03-01', lines });
  return item;
}

async function listNames(field) {
  const overview = await store.read(loadShopOverview);
  return overview[field].map((entry) => entry.name);
}

test('seasonal items rank by lowest rise, those with no earlier price last', async () => {
  await addSeasonalItem('Anemone');
  await addSeasonalItem('Lilac', 8);
  await addSeasonalItem('Tulip', 12);
  await addItem(store, { name: 'Dahlia', seasonMonths: [9] });

  expect(await listNames('seasonalItems')).toEqual(['Tulip', 'Lilac', 'Anemone']);
});

test('an estimate is not an earlier price', async () => {
  const { id: itemId } = await addSeasonalItem('Tulip');
  const estimate = { packPrice: 20, unitsPerPack: 10, date: '1970-01-01', source: 'estimate' };
  await store.write((db) => saveRecord(db, 'priceHistory', { ...estimate, itemId, enteredAt: 0 }));

  expect((await store.read(loadShopOverview)).seasonalItems[0].changePct).toBeNull();
});

test('products that use a seasonal item at any depth are promoted by highest margin', async () => {
  const tulip = await addSeasonalItem('Tulip');
  const rose = await addItem(store);
  const base = await addComposition(store, { kind: 'base', lines: [{ itemId: tulip.id, qty: 9 }] });
  await addComposition(store, { name: 'Posy', lines: [{ itemId: tulip.id, qty: 3 }] });
  await addComposition(store, { name: 'Basket', lines: [{ subCompositionId: base.id, qty: 1 }] });
  await addComposition(store, { name: 'Roses', lines: [{ itemId: rose.id, qty: 50 }] });

  expect(await listNames('promotions')).toEqual(['Basket', 'Posy']);
});

test('a product sold at a loss is not promoted', async () => {
  const tulip = await addSeasonalItem('Tulip');
  await addComposition(store, { priceOverrideHT: 2, lines: [{ itemId: tulip.id, qty: 3 }] });

  expect(await listNames('promotions')).toEqual([]);
});

test('a deleted item is neither low nor in season', async () => {
  const item = await addItem(store, { threshold: 5, seasonMonths: [4] });
  await store.write((db) => deleteRecords(db, 'item', [item.id]));

  expect(await store.read(loadShopOverview)).toMatchObject({
    stockCounts: { lowCount: 0, monitoredCount: 0 },
    seasonalItems: [],
  });
});

test('a low item is covered by a sent order that reaches its target', async () => {
  const { id: itemId } = await addItem(store, { threshold: 5, targetLevel: 20 });
  await store.write((db) => saveSentOrder(db, { lines: [{ itemId, qty: 20 }] }));

  const { stockCounts } = await store.read(loadShopOverview);

  expect(stockCounts).toMatchObject({ lowCount: 1, coveredCount: 1 });
});

test('the first steps end once all are done', async () => {
  await addItem(store);
  await addComposition(store);
  await addFixedCost(store);
  await addSale(store, { rawName: 'Plant' });

  expect((await store.read(loadShopOverview)).firstSteps).toBeNull();
});

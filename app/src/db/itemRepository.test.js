import { createTestStore } from '../../test/createTestStore';
import { addComposition, addItem, addPurchase, readItem } from '../../test/shopBuilders';
import { listPricedCompositions } from './compositionRepository';
import { listItems, saveItem } from './itemRepository';
import { getPriceHistories } from './priceRepository';
import { deleteRecords } from './recordStore/saveRecords';

let store;
let rose;

beforeEach(async () => {
  store = await createTestStore();
  rose = await addItem(store, { openingStock: 50 });
  await addComposition(store, { lines: [{ itemId: rose.id, qty: 10 }] });
});

async function getBouquetCost() {
  const [bouquet] = await store.read(listPricedCompositions);
  return bouquet.pricing.materialCost;
}

test('the opening stock is a count', async () => {
  expect(await readItem(store, rose)).toMatchObject({
    stockQty: 50,
    countedAt: expect.any(Number),
  });
});

test('a new pack size changes the cost of the compositions that use the item', async () => {
  await store.write((db) => saveItem(db, { id: rose.id, unitsPerPack: 20 }));
  expect(await getBouquetCost()).toBe(5);
});

test('renaming an item writes no price', async () => {
  await store.write((db) => saveItem(db, { id: rose.id, name: 'Naomi' }));
  const histories = await store.read((db) => getPriceHistories(db, [rose.id]));
  expect(histories.get(rose.id)).toHaveLength(1);
});

test('cost takes the price and the pack size from the same entry', async () => {
  await addPurchase(store, { lines: [{ itemId: rose.id, unitPriceHT: 40, unitsPerPack: 50 }] });
  expect((await readItem(store, rose)).unitCost).toBe(0.8);
});

test('a deleted item leaves the list', async () => {
  await store.write((db) => deleteRecords(db, 'item', [rose.id]));
  expect(await store.read(listItems)).toEqual([]);
});

test('a deleted item is kept for costing', async () => {
  await store.write((db) => deleteRecords(db, 'item', [rose.id]));
  expect(await getBouquetCost()).toBe(10);
});

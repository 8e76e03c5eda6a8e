import { createTestStore } from '../../../test/createTestStore';
import { addComposition, addItem, addSale } from '../../../test/shopBuilders';
import { loadSalesTab } from './loadSalesTab';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

const addProducts = (...names) => Promise.all(names.map((name) => addComposition(store, { name })));

async function listTileNames() {
  const { bestSellers } = await store.read(loadSalesTab);
  return bestSellers.map((product) => product.name);
}

test('the tiles are the four best sellers, then alphabetical', async () => {
  const [, , , d, e] = await addProducts('C', 'B', 'A', 'D', 'E');
  await addSale(store, { compositionId: d.id, date: '2027-04-09' });
  await addSale(store, { compositionId: e.id, date: '2027-04-01', qty: 3 });
  expect(await listTileNames()).toEqual(['E', 'D', 'A', 'B']);
});

test("today's sales do not move the tiles", async () => {
  const [, b] = await addProducts('A', 'B');
  await addSale(store, { compositionId: b.id, qty: 9 });
  expect(await listTileNames()).toEqual(['A', 'B']);
});

test('bases and deleted products have no tile', async () => {
  await addComposition(store, { kind: 'base' });
  await addComposition(store, { deleted: true });
  expect(await listTileNames()).toEqual([]);
});

test('a tile is priced through its bases', async () => {
  const rose = await addItem(store);
  const base = await addComposition(store, { kind: 'base', lines: [{ itemId: rose.id, qty: 5 }] });
  await addComposition(store, { lines: [{ subCompositionId: base.id, qty: 2 }] });
  const { bestSellers } = await store.read(loadSalesTab);
  expect(bestSellers[0].pricing.priceTTC).toBe(36);
});

test('an excluded sale is listed but not totalled', async () => {
  await addSale(store, { totalTTC: 12 });
  await addSale(store, { totalTTC: 50, isExcluded: true });
  const { sales, summary } = await store.read(loadSalesTab);
  expect(sales).toHaveLength(2);
  expect(summary).toMatchObject({ saleCount: 1, totalTTC: 12 });
});

test('only imported sales count as waiting to be linked', async () => {
  await addSale(store, { source: 'import' });
  await addSale(store, { source: 'import', isExcluded: true });
  await addSale(store, { source: 'manual' });
  expect((await store.read(loadSalesTab)).unlinkedSaleCount).toBe(1);
});

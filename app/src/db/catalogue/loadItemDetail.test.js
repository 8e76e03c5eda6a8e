import { createTestStore } from '../../../test/createTestStore';
import { addComposition, addItem, addSupplier } from '../../../test/shopBuilders';
import { deleteRecords, updateRecords } from '../recordStore/saveRecords';
import { deleteItem } from './itemUsage';
import { loadItemDetail } from './loadItemDetail';

let store;
let item;

beforeEach(async () => {
  store = await createTestStore();
  item = await addItem(store, { seasonMonths: [4] });
});

afterEach(() => store.close());

const readDetail = (id = item.id) => store.read((db) => loadItemDetail(db, id));

async function addNestedCompositions() {
  const base = await addComposition(store, {
    name: 'Collar',
    kind: 'base',
    lines: [{ itemId: item.id, qty: 3 }],
  });
  const product = await addComposition(store, { lines: [{ subCompositionId: base.id, qty: 2 }] });
  return { base, product };
}

test('an unknown id gives null', async () => {
  expect(await readDetail('unknown')).toBeNull();
});

test('an item is in season during its months', async () => {
  expect((await readDetail()).isInSeason).toBe(true);
});

test('usages include the compositions that reach the item through a base', async () => {
  await addNestedCompositions();
  await addComposition(store, { name: 'Unrelated' });

  expect((await readDetail()).usages).toMatchObject([
    { name: 'Bouquet', qty: 6, isDirect: false },
    { name: 'Collar', qty: 3, isDirect: true },
  ]);
});

test('a deleted base is not listed, but the product that contains it is', async () => {
  const { base } = await addNestedCompositions();
  await store.write((db) => deleteRecords(db, 'composition', [base.id]));

  expect((await readDetail()).usages).toMatchObject([{ name: 'Bouquet', qty: 6 }]);
});

test('compositions merged into a cycle are listed without a price', async () => {
  const { base, product } = await addNestedCompositions();
  const lines = [...base.lines, { subCompositionId: product.id, qty: 1 }];
  await store.write((db) => updateRecords(db, 'composition', [base.id], { lines }));

  expect((await readDetail()).usages).toMatchObject([{ pricing: null }, { pricing: null }]);
});

test('a deleted supplier counts as none', async () => {
  const supplier = await addSupplier(store);
  const suppliedItem = await addItem(store, { supplierId: supplier.id });
  await store.write((db) => deleteRecords(db, 'supplier', [supplier.id]));

  expect((await readDetail(suppliedItem.id)).supplier).toBeNull();
});

test('deleting an item counts the compositions that still use it', async () => {
  await addNestedCompositions();

  expect(await store.write((db) => deleteItem(db, item.id))).toBe(2);
});

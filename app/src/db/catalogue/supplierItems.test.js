import { createTestStore } from '../../../test/createTestStore';
import { addItem, addSupplier } from '../../../test/shopBuilders';
import { restoreRecords } from '../recordStore/saveRecords';
import { deleteSupplier, listSuppliersWithItemCounts, loadSupplierDetail } from './supplierItems';

let store;
let supplier;

beforeEach(async () => {
  store = await createTestStore();
  supplier = await addSupplier(store);
  await addItem(store, { name: 'Tulip', supplierId: supplier.id });
  await addItem(store, { name: 'Anemone', supplierId: supplier.id });
  await addItem(store, { name: 'Deleted', supplierId: supplier.id, deleted: true });
  await addItem(store, { name: 'Unsupplied' });
});

afterEach(() => store.close());

test('item counts leave out deleted items', async () => {
  await addSupplier(store, { name: 'Atelier' });

  expect(await store.read(listSuppliersWithItemCounts)).toMatchObject([
    { name: 'Atelier', itemCount: 0 },
    { name: 'Valcourbe Fleurs', itemCount: 2 },
  ]);
});

test('the detail lists the items of the supplier by name', async () => {
  const { items } = await store.read((db) => loadSupplierDetail(db, supplier.id));

  expect(items.map((item) => item.name)).toEqual(['Anemone', 'Tulip']);
});

test('a restored supplier has its items again', async () => {
  await store.write((db) => deleteSupplier(db, supplier.id));
  await store.write((db) => restoreRecords(db, 'supplier', [supplier.id]));

  expect(await store.read(listSuppliersWithItemCounts)).toMatchObject([{ itemCount: 2 }]);
});

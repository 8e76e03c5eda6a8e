import { createTestStore } from '../../../test/createTestStore';
import { buildPrintedLine, buildReview } from '../../../test/scanBuilders';
import { addItem, addSupplier } from '../../../test/shopBuilders';
import { deleteRecords } from '../recordStore/saveRecords';
import { loadScanShop } from './loadScanShop';
import { saveReviewRecords } from './saveReviewRecords';

const NEW_SUPPLIER_ID = '0b0e7a52-3c1d-4f6e-8a90-1b2c3d4e5f60';

async function createShopStore() {
  const store = await createTestStore();
  const item = await addItem(store, { name: 'Rose Red Naomi' });
  return { store, item };
}

async function saveReview(store, supplierId, invoiceFields) {
  const review = buildReview(invoiceFields, await store.read(loadScanShop));
  await store.write((db) => saveReviewRecords(db, review, { supplierId }));
  return store.read(loadScanShop);
}

test('a new supplier is created with its aliases', async () => {
  const { store, item } = await createShopStore();

  expect(await saveReview(store, NEW_SUPPLIER_ID)).toMatchObject({
    suppliers: [{ id: NEW_SUPPLIER_ID, name: 'Valcourbe Fleurs' }],
    aliases: [{ supplierId: NEW_SUPPLIER_ID, itemId: item.id, priceUnit: 'stem' }],
  });
});

test('the same description, read differently, updates one alias', async () => {
  const { store } = await createShopStore();
  const supplier = await addSupplier(store);
  await saveReview(store, supplier.id);

  const lines = [buildPrintedLine({ description: 'ROSE RED NA0MI', unitsPerPack: 20 })];
  const { aliases } = await saveReview(store, supplier.id, { lines });

  expect(aliases).toMatchObject([{ unitsPerPack: 20 }]);
});

test('a purchase with no supplier saves neither supplier nor alias', async () => {
  const { store } = await createShopStore();

  expect(await saveReview(store, null)).toMatchObject({ suppliers: [], aliases: [] });
});

test('a deleted item is not offered for matching', async () => {
  const { store, item } = await createShopStore();
  await store.write((db) => deleteRecords(db, 'item', [item.id]));

  expect((await store.read(loadScanShop)).items).toEqual([]);
});

import { strFromU8, unzipSync } from 'fflate';
import { createTestStore } from '../../../test/createTestStore';
import { addItem, addPurchase, addSupplier } from '../../../test/shopBuilders';
import { RECORD_TYPES } from '../recordStore/recordTypes';
import { saveSupplier } from '../supplierRepository';
import { RECORDS_PER_PAGE, writeDataArchive } from './writeDataArchive';

const ACCOUNT = { email: 'rose@example.com' };
const SCAN_IMAGE = {
  scanImagePath: '/media/6f1d5c1e-58a4-4f0b-9d55-0d6d3f1f7a10',
  scanPageCount: 2,
};

async function exportArchive(store, readImagePage = async (_path, page) => Uint8Array.of(page)) {
  const chunks = [];
  const appendBytes = async (bytes) => chunks.push(bytes);
  const result = await writeDataArchive({ store, account: ACCOUNT, readImagePage, appendBytes });
  const entries = unzipSync(Buffer.concat(chunks));
  return { ...result, entries, readJson: (path) => JSON.parse(strFromU8(entries[path])) };
}

async function createStoreWithScan() {
  const store = await createTestStore();
  const item = await addItem(store);
  const lines = [{ itemId: item.id }];
  const purchase = await addPurchase(store, { date: '2027-04-02', lines, ...SCAN_IMAGE });
  return { store, purchase };
}

const listImagePaths = (entries) => Object.keys(entries).filter((path) => path.endsWith('.jpg'));

test('holds the account and a JSON array for every record type', async () => {
  const { readJson } = await exportArchive(await createTestStore());

  expect(readJson('account.json')).toEqual(ACCOUNT);
  for (const type of Object.keys(RECORD_TYPES)) {
    expect(readJson(`records/${type}.json`)).toHaveLength(type === 'settings' ? 1 : 0);
  }
});

test('keeps text as it was typed', async () => {
  const store = await createTestStore();
  await addSupplier(store, { name: 'Léa "Fleurs" 🌼' });

  const { readJson } = await exportArchive(store);

  expect(readJson('records/supplier.json')).toMatchObject([{ data: { name: 'Léa "Fleurs" 🌼' } }]);
});

test('holds each record once when a type spans several pages', async () => {
  const store = await createTestStore();
  const supplierCount = RECORDS_PER_PAGE + 1;
  await store.write(async (db) => {
    for (let index = 0; index < supplierCount; index += 1) await saveSupplier(db, { name: 'S' });
  });

  const records = (await exportArchive(store)).readJson('records/supplier.json');

  expect(records).toHaveLength(supplierCount);
  expect(new Set(records.map((record) => record.id)).size).toBe(supplierCount);
});

test("lists a purchase's stock moves inside the purchase only", async () => {
  const { readJson } = await exportArchive((await createStoreWithScan()).store);

  expect(readJson('records/purchase.json')[0].data.stockMoves).toMatchObject([{ delta: 10 }]);
  expect(readJson('records/stockMove.json')).toEqual([]);
});

test('names each invoice page after its purchase', async () => {
  const { store, purchase } = await createStoreWithScan();

  const { entries, missingImageCount } = await exportArchive(store);

  expect([...entries[`invoices/2027-04-02_${purchase.id}_2.jpg`]]).toEqual([2]);
  expect(missingImageCount).toBe(0);
});

test('counts a page that cannot be read, and keeps the others', async () => {
  const { store } = await createStoreWithScan();
  const readSecondPageOnly = async (_path, page) => {
    if (page === 1) throw new Error('page 1 is not uploaded');
    return Uint8Array.of(page);
  };

  const { entries, missingImageCount } = await exportArchive(store, readSecondPageOnly);

  expect(missingImageCount).toBe(1);
  expect(listImagePaths(entries)).toHaveLength(1);
});

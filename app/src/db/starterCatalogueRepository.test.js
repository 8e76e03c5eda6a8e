import { createTestStore } from '../../test/createTestStore';
import { addPurchase, readItem } from '../../test/shopBuilders';
import { saveItem } from './itemRepository';
import { readRecords } from './recordStore/readRecords';
import { deleteRecords } from './recordStore/saveRecords';
import { getStarterItemId, importStarterItems } from './starterCatalogueRepository';

const starterTulip = {
  key: 'tulip',
  name: 'Tulip',
  category: 'flower',
  unit: 'stem',
  unitsPerPack: 10,
  packPrice: 5,
  lossPct: 0,
  seasonMonths: [],
  shape: 'tulip',
  color: 'pink',
};
const tulip = { id: getStarterItemId('tulip') };
let store;

const importTulip = () => store.write((db) => importStarterItems(db, [starterTulip]));

beforeEach(async () => {
  store = await createTestStore();
  await importTulip();
});

test('an imported price is an estimate', async () => {
  expect((await readItem(store, tulip)).price).toMatchObject({ packPrice: 5, source: 'estimate' });
});

test('an imported item has the oldest timestamp', async () => {
  const [record] = await store.read((db) => readRecords(db, 'item', [tulip.id]));
  expect(record.updatedAt).toBe(0);
});

test('even an old invoice replaces the estimate', async () => {
  await addPurchase(store, { date: '2020-01-01', lines: [{ itemId: tulip.id, unitPriceHT: 7 }] });
  expect((await readItem(store, tulip)).price.packPrice).toBe(7);
});

test('a second import leaves an edited item alone', async () => {
  await store.write((db) => saveItem(db, { id: tulip.id, name: 'My tulip' }));
  await importTulip();
  expect((await readItem(store, tulip)).name).toBe('My tulip');
});

test('a second import restores a deleted item', async () => {
  await store.write((db) => deleteRecords(db, 'item', [tulip.id]));
  await importTulip();
  expect((await readItem(store, tulip)).deleted).toBe(false);
});

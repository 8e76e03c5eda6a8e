import { createTestStore } from '../../../test/createTestStore';
import { addComposition, addSupplier } from '../../../test/shopBuilders';
import { getEntity, readRecords } from './readRecords';
import { deleteRecords, saveRecords } from './saveRecords';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function getTimestamp({ id }) {
  const [record] = await store.read((db) => readRecords(db, 'supplier', [id]));
  return record.updatedAt;
}

test('text that looks like SQL is stored as text', async () => {
  const name = "O'Hara'); DROP TABLE suppliers; --";
  const { id } = await addSupplier(store, { name });
  expect((await store.read((db) => getEntity(db, 'supplier', id))).name).toBe(name);
});

test('saving replaces the child rows', async () => {
  const line = { itemId: 'rose', subCompositionId: null, qty: 1 };
  const { id } = await addComposition(store, { lines: [line, line] });
  await addComposition(store, { id, lines: [line] });
  expect((await store.read((db) => getEntity(db, 'composition', id))).lines).toEqual([line]);
});

test('a deleted record keeps its data', async () => {
  const { id, name } = await addSupplier(store);
  await store.write((db) => deleteRecords(db, 'supplier', [id]));
  expect(await store.read((db) => getEntity(db, 'supplier', id))).toMatchObject({
    name,
    deleted: true,
  });
});

test('an automatic write advances the timestamp by 1 ms', async () => {
  const supplier = await addSupplier(store);
  const previousTimestamp = await getTimestamp(supplier);
  store.setDeviceTime(previousTimestamp + 60_000);
  await store.write((db) => saveRecords(db, 'supplier', [supplier], { isAutomatic: true }));
  expect(await getTimestamp(supplier)).toBe(previousTimestamp + 1);
});

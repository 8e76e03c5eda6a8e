import { createTestStore } from '../../test/createTestStore';
import { listSuppliers, saveSupplier } from './supplierRepository';

async function saveThenThrow(db) {
  await saveSupplier(db, { name: 'Lost' });
  throw new Error('operation failed');
}

test('a failed write leaves nothing behind', async () => {
  const store = await createTestStore();
  await expect(store.write(saveThenThrow)).rejects.toThrow('operation failed');
  expect(await store.read(listSuppliers)).toEqual([]);
});

test('a failed write does not roll back one that was started with it', async () => {
  const store = await createTestStore();
  await Promise.allSettled([
    store.write(saveThenThrow),
    store.write((db) => saveSupplier(db, { name: 'Kept' })),
  ]);
  expect(await store.read(listSuppliers)).toMatchObject([{ name: 'Kept' }]);
});

test('listeners learn which record types a commit wrote', async () => {
  const store = await createTestStore();
  const listener = jest.fn();
  store.subscribe(listener);
  await store.write((db) => saveSupplier(db, { name: 'New' }));
  expect(listener.mock.calls).toEqual([[{ types: new Set(['supplier']), hasPending: true }]]);
});

test('timestamps keep rising when the device time goes back', async () => {
  const store = await createTestStore();
  const firstTimestamp = await store.write((db) => db.now);
  store.setDeviceTime(0);
  expect(await store.write((db) => db.now)).toBeGreaterThan(firstTimestamp);
});

import { createTestStore } from '../../test/createTestStore';
import { addFixedCost } from '../../test/shopBuilders';
import { listFixedCosts, saveFixedCost, savePresetCost } from './fixedCostRepository';
import { deleteRecords } from './recordStore/saveRecords';

const RENT = { presetKey: 'rent', label: 'Rent', amount: 900, frequency: 'month' };

let store;

beforeEach(async () => {
  store = await createTestStore();
});

const saveRent = (fields, device = store) =>
  device.write((db) => savePresetCost(db, { ...RENT, ...fields }));

test('an edit keeps the fields that it does not name', async () => {
  const { id } = await saveRent();
  await store.write((db) => saveFixedCost(db, { id, amount: 950 }));
  expect(await store.read(listFixedCosts)).toMatchObject([{ ...RENT, amount: 950 }]);
});

test('saving a preset again, in another language, updates its line and keeps its label', async () => {
  await saveRent();
  await saveRent({ label: 'Loyer', amount: 950 });
  expect(await store.read(listFixedCosts)).toMatchObject([{ label: 'Rent', amount: 950 }]);
});

test('two devices give a preset the same id', async () => {
  const otherRent = await saveRent({ label: 'Loyer' }, await createTestStore());
  expect((await saveRent()).id).toBe(otherRent.id);
});

test('a preset takes over a line typed by hand under the same label', async () => {
  const { id } = await addFixedCost(store, { label: 'RENT' });
  await saveRent();
  expect(await store.read(listFixedCosts)).toMatchObject([{ id, presetKey: 'rent', amount: 900 }]);
});

test('a deleted preset can be saved again', async () => {
  const { id } = await saveRent();
  await store.write((db) => deleteRecords(db, 'fixedCost', [id]));
  await saveRent({ amount: 700 });
  expect(await store.read(listFixedCosts)).toMatchObject([{ amount: 700 }]);
});

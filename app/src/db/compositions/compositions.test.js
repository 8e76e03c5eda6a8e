import { createTestStore } from '../../../test/createTestStore';
import { addComposition, addItem, readItem } from '../../../test/shopBuilders';
import { readRecords } from '../recordStore/readRecords';
import { saveRecord } from '../recordStore/saveRecords';
import { deleteComposition } from './deleteComposition';
import { loadCompositionList } from './loadCompositionList';
import { saveItemPrices } from './saveItemPrices';
import { updateComposition } from './updateComposition';

let store;
let rose;
let wrap;

beforeEach(async () => {
  store = await createTestStore();
  rose = await addItem(store);
  wrap = await addComposition(store, { name: 'Wrap', lines: [{ itemId: rose.id, qty: 2 }] });
});

afterEach(() => store.close());

const deleteWrap = () => store.write((db) => deleteComposition(db, wrap.id));

async function listCompositions() {
  return (await store.read(loadCompositionList)).compositions;
}

function addEventWithWrap(name, status) {
  const line = { id: crypto.randomUUID(), compositionId: wrap.id, label: '', qty: 1 };
  const details = { client: '', venue: '', notes: '', discountKind: 'percent', discountValue: 0 };
  const event = { ...details, name, status, date: '2027-06-12', lines: [line] };
  return store.write((db) => saveRecord(db, 'event', event));
}

test('a deleted base leaves the list and is still costed in its parent', async () => {
  await addComposition(store, { lines: [{ subCompositionId: wrap.id, qty: 3 }] });

  await deleteWrap();

  expect(await listCompositions()).toMatchObject([{ name: 'Bouquet', pricing: { totalCost: 6 } }]);
});

test('deleting names the compositions and open events that use it', async () => {
  await addComposition(store, { lines: [{ subCompositionId: wrap.id, qty: 1 }] });
  await addEventWithWrap('June wedding', 'booked');
  await addEventWithWrap('Past gala', 'done');

  expect(await deleteWrap()).toEqual(['Bouquet', 'June wedding']);
});

test('updating a deleted composition restores it with its other fields', async () => {
  await deleteWrap();

  await store.write((db) => updateComposition(db, { id: wrap.id, name: 'Kraft' }));

  expect(await listCompositions()).toMatchObject([{ name: 'Kraft', lines: [{ qty: 2 }] }]);
});

test('an update without changes keeps the timestamp, so that it loses to an unsynced edit', async () => {
  const readWrap = () => store.read((db) => readRecords(db, 'composition', [wrap.id]));
  const [{ updatedAt }] = await readWrap();

  await store.write((db) => updateComposition(db, { id: wrap.id }));

  expect(await readWrap()).toMatchObject([{ updatedAt }]);
});

test('saves the given prices and leaves the others alone', async () => {
  const tulip = await addItem(store, { name: 'Tulip' });

  await store.write((db) => saveItemPrices(db, { [rose.id]: 15, [tulip.id]: null }));

  expect((await readItem(store, rose)).unitCost).toBe(1.5);
  expect((await readItem(store, tulip)).unitCost).toBe(1);
});

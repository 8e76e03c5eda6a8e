import { createTestStore, TEST_TIME } from '../../../test/createTestStore';
import {
  addComposition,
  addItem,
  addPurchase,
  addSale,
  addSupplier,
  readItem,
} from '../../../test/shopBuilders';
import { listDraftCounts, setCountEntry } from '../../domain/countDraft';
import { loadStockHistory } from './loadStockHistory';
import { saveManualMove } from './saveManualMove';
import { finishCount, getCountDraft, saveCountDraft, undoCount } from './stockCount';

const MINUTE_MS = 60_000;

let store;
let rose;

beforeEach(async () => {
  store = await createTestStore();
  rose = await readItem(store, await addItem(store, { openingStock: 50 }));
});

const readStock = async () => (await readItem(store, rose)).stockQty;
const readHistory = (limit = 50) => store.read((db) => loadStockHistory(db, rose.id, limit));
const saveMove = (move) => store.write((db) => saveManualMove(db, { itemId: rose.id, ...move }));

async function sellTenRoses() {
  const bouquet = await addComposition(store, { lines: [{ itemId: rose.id, qty: 10 }] });
  await addSale(store, { compositionId: bouquet.id });
}

describe('the history', () => {
  test('names the sale or the supplier behind a move, newest first', async () => {
    await sellTenRoses();
    const supplier = await addSupplier(store);
    await addPurchase(store, { supplierId: supplier.id, lines: [{ itemId: rose.id }] });

    expect((await readHistory()).currentMoves).toMatchObject([
      { delta: 10, supplierName: 'Valcourbe Fleurs' },
      { delta: -10, saleName: 'Bouquet' },
      { countedQty: 50 },
    ]);
  });

  test('separates the moves that the latest count replaced', async () => {
    await sellTenRoses();
    await saveMove({ mode: 'count', qty: 38 });

    expect(await readHistory()).toMatchObject({
      currentMoves: [{ countedQty: 38, delta: -2 }],
      supersededMoves: [{ delta: -10 }, { countedQty: 50 }],
    });
  });

  test('stops at its limit and reports that more moves exist', async () => {
    await sellTenRoses();
    expect(await readHistory(1)).toMatchObject({ currentMoves: [{ delta: -10 }], hasMore: true });
  });
});

test('an addition is never recorded as a discard', async () => {
  await saveMove({ mode: 'add', qty: 5, cause: 'discarded', note: ' Gift ' });
  const [move] = (await readHistory()).currentMoves;
  expect(move).toMatchObject({ delta: 5, cause: 'other', note: 'Gift' });
});

describe('a count', () => {
  let draft;
  const saveDraftCounts = () =>
    store.write((db) => finishCount(db, listDraftCounts(draft, [rose])));

  beforeEach(async () => {
    draft = setCountEntry({}, rose, { text: '45', qty: 45, at: TEST_TIME + MINUTE_MS });
    await store.write((db) => saveCountDraft(db, draft));
    store.setDeviceTime(TEST_TIME + 2 * MINUTE_MS);
  });

  test('keeps a sale that was made between typing and saving', async () => {
    await sellTenRoses();
    await saveDraftCounts();
    expect(await readStock()).toBe(35);
  });

  test('clears its draft when it is saved', async () => {
    await saveDraftCounts();
    expect(await store.read(getCountDraft)).toEqual({});
  });

  test('restores the stock and the draft when it is undone', async () => {
    const result = await saveDraftCounts();
    await store.write((db) => undoCount(db, result));
    expect(await readStock()).toBe(50);
    expect(await store.read(getCountDraft)).toEqual(draft);
  });
});

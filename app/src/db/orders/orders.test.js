import { createTestStore, TEST_TIME } from '../../../test/createTestStore';
import { addEventDraft, addLowItem } from '../../../test/orderBuilders';
import { addItem, addPurchase, addSupplier } from '../../../test/shopBuilders';
import { buildSupplierGroups, countLowItems } from '../../domain/orderForm';
import { estimateOutlay } from '../../domain/ordering';
import { setOrderStatus } from '../orderRepository';
import { selectEntities } from '../recordStore/readRecords';
import { deleteRecords, updateRecords } from '../recordStore/saveRecords';
import { saveCounts } from '../stockRepository';
import { assignSupplier, removeFormLines, restoreSuppliers } from './formLines';
import { listOrders } from './listOrders';
import { loadOrderDetail } from './loadOrderDetail';
import { loadOrderForm } from './loadOrderForm';
import { saveOrderEdits } from './orderEdits';
import { markOrderSent, undoOrderSent } from './sendOrder';

const DAY_MS = 24 * 60 * 60 * 1000;
let store;
let supplier;
let rose;

beforeEach(async () => {
  store = await createTestStore();
  supplier = await addSupplier(store);
  rose = await addLowItem(store, { supplierId: supplier.id });
});

afterEach(() => store.close());

async function readGroups() {
  return buildSupplierGroups(await store.read(loadOrderForm));
}

async function readPackCounts() {
  return (await readGroups()).flatMap((group) => group.formLines.map((line) => line.packCount));
}

async function readOrders(limit = 10) {
  return (await store.read((db) => listOrders(db, limit))).orders;
}

function readEventOrders() {
  return store.read((db) => selectEntities(db, 'order', 'WHERE deleted = 0 AND event_id NOT NULL'));
}

function editLine(key, packCount, isAdded = false) {
  return store.write((db) => saveOrderEdits(db, [{ key, packCount, isAdded }]));
}

function countRoses(countedQty) {
  return store.write((db) => saveCounts(db, [{ itemId: rose.id, countedQty }]));
}

async function sendFirstGroup() {
  const [group] = await readGroups();
  return store.write((db) => markOrderSent(db, group));
}

describe('suggestions', () => {
  test('an item at its threshold is not listed', async () => {
    await countRoses(20);
    expect(await readGroups()).toEqual([]);
  });

  test('a deleted item is not listed', async () => {
    await store.write((db) => deleteRecords(db, 'item', [rose.id]));
    expect(await readGroups()).toEqual([]);
  });

  test('a deleted supplier counts as no supplier', async () => {
    await store.write((db) => deleteRecords(db, 'supplier', [supplier.id]));
    expect(await readGroups()).toMatchObject([{ supplier: null }]);
  });

  test('the group with no supplier comes last', async () => {
    await addLowItem(store, { name: 'Aster' });
    expect(await readGroups()).toMatchObject([
      { supplier: { id: supplier.id } },
      { supplier: null },
    ]);
  });

  test('the outlay omits and counts the items with no price', async () => {
    await addLowItem(store, { name: 'Aster', supplierId: supplier.id, packPrice: null });
    const [group] = await readGroups();
    expect(estimateOutlay(group.lines)).toEqual({ amount: 81, unpricedCount: 1 });
  });

  test('a sent order reduces the suggestion', async () => {
    await editLine(rose.id, 1);
    await sendFirstGroup();
    expect(await readGroups()).toMatchObject([{ formLines: [{ packCount: 2, orderedQty: 25 }] }]);
  });

  test('an item whose target is on the way counts as covered', async () => {
    await sendFirstGroup();
    expect(countLowItems(await store.read(loadOrderForm))).toEqual({
      lowCount: 1,
      coveredCount: 1,
      monitoredCount: 1,
    });
  });

  test('a cancelled order no longer reduces the suggestion', async () => {
    const order = await sendFirstGroup();
    await store.write((db) => setOrderStatus(db, order.id, 'cancelled'));
    expect(await readPackCounts()).toEqual([3]);
  });

  test('undoing a supplier choice restores each previous supplier', async () => {
    const [{ formLines }] = await readGroups();
    await store.write((db) => assignSupplier(db, formLines, null));
    await store.write((db) => restoreSuppliers(db, formLines));
    expect(await readGroups()).toMatchObject([{ supplier: { id: supplier.id } }]);
  });
});

describe('edits', () => {
  test('an edited quantity survives a change of stock', async () => {
    await editLine(rose.id, 7);
    await countRoses(15);
    expect(await readPackCounts()).toEqual([7]);
  });

  test('an edited quantity expires after a week', async () => {
    await editLine(rose.id, 0);
    store.setDeviceTime(TEST_TIME + 7 * DAY_MS);
    expect(await readPackCounts()).toEqual([3]);
  });

  test('a line at 0 is left out of the order', async () => {
    const tulip = await addItem(store, { name: 'Tulip', supplierId: supplier.id });
    await editLine(tulip.id, 2, true);
    await editLine(rose.id, 0);
    expect((await sendFirstGroup()).lines).toEqual([{ itemId: tulip.id, qty: 20 }]);
  });
});

describe('sending', () => {
  test('sending the same group twice saves one order', async () => {
    const [group] = await readGroups();
    await store.write((db) => markOrderSent(db, group));
    await store.write((db) => markOrderSent(db, group));
    expect(await readOrders()).toHaveLength(1);
  });

  test('a later order with the same lines is a new order', async () => {
    const order = await sendFirstGroup();
    await store.write((db) => setOrderStatus(db, order.id, 'cancelled'));
    await sendFirstGroup();
    expect(await readOrders()).toMatchObject([{ status: 'sent' }, { status: 'cancelled' }]);
  });

  test('an order of more than 500 lines is refused', async () => {
    const group = { lines: Array.from({ length: 501 }) };
    await expect(store.write((db) => markOrderSent(db, group))).rejects.toMatchObject({
      code: 'order_too_long',
    });
  });

  test('the detail of a received order has its purchase', async () => {
    const order = await sendFirstGroup();
    const purchase = await addPurchase(store, {
      supplierId: supplier.id,
      lines: [{ itemId: rose.id }],
    });
    expect(await store.read((db) => loadOrderDetail(db, order.id))).toMatchObject({
      order: { status: 'received' },
      purchase: { id: purchase.id },
    });
  });
});

describe('event drafts', () => {
  let draft;

  beforeEach(async () => {
    draft = await addEventDraft(store, [{ itemId: rose.id, qty: 90 }]);
  });

  test('an event line is rounded up to packs and added to the shop’s own need', async () => {
    expect((await sendFirstGroup()).lines).toEqual([{ itemId: rose.id, qty: 175 }]);
  });

  test('sending turns the draft into a sent event part', async () => {
    await sendFirstGroup();
    expect(await readEventOrders()).toMatchObject([{ status: 'sent', lines: [{ qty: 100 }] }]);
  });

  test('an event part is not listed as a second order', async () => {
    await sendFirstGroup();
    expect(await readOrders()).toHaveLength(1);
  });

  test('stems sent for an event do not reduce the shop’s own suggestion', async () => {
    await countRoses(60);
    await sendFirstGroup();
    await countRoses(5);
    expect(await readGroups()).toMatchObject([{ formLines: [{ packCount: 3, orderedQty: 0 }] }]);
  });

  test('a purchase receives the order together with its event part', async () => {
    await sendFirstGroup();
    await addPurchase(store, { supplierId: supplier.id, lines: [{ itemId: rose.id }] });
    expect([...(await readOrders()), ...(await readEventOrders())]).toMatchObject([
      { status: 'received' },
      { status: 'received' },
    ]);
  });

  test('the lines of another supplier stay in the draft', async () => {
    const fern = await addItem(store, { name: 'Fern' });
    const lines = [...draft.lines, { itemId: fern.id, qty: 10 }];
    await store.write((db) => updateRecords(db, 'order', [draft.id], { lines }));
    await sendFirstGroup();
    expect(await readGroups()).toMatchObject([{ supplier: null, lines: [{ itemId: fern.id }] }]);
  });

  test('undo restores the draft and the edited quantities', async () => {
    await editLine(rose.id, 7);
    const [group] = await readGroups();
    await store.write((db) => markOrderSent(db, group));
    await store.write((db) => undoOrderSent(db, group));
    expect(await readPackCounts()).toEqual([7, 4]);
    expect(await readEventOrders()).toMatchObject([{ id: draft.id, lines: draft.lines }]);
  });

  test('removing the last line deletes the draft', async () => {
    const [{ formLines }] = await readGroups();
    await store.write((db) => removeFormLines(db, [formLines[1]]));
    expect(await readEventOrders()).toEqual([]);
  });

  test.each([{ status: 'cancelled' }, { status: 'done' }, { deleted: true }])(
    'the draft of an event with %j is not listed',
    async (changes) => {
      await store.write((db) => updateRecords(db, 'event', [draft.eventId], changes));
      expect(await readPackCounts()).toEqual([3]);
    },
  );
});

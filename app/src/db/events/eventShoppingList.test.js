import { createTestStore } from '../../../test/createTestStore';
import {
  addWedding,
  sendSupplierOrder,
  buildCompositionLine,
  changeStatus,
  editEvent,
  listSavedRecords,
} from '../../../test/eventBuilders';
import { addComposition, addItem } from '../../../test/shopBuilders';
import { buildSupplierGroups } from '../../domain/orderForm';
import { loadOrderForm } from '../orders/loadOrderForm';
import { saveOrderEdits } from '../orders/orderEdits';
import { deleteEvent, restoreEvent } from './eventRepository';
import { addEventToOrder, loadShoppingList } from './eventShoppingList';

let store;
let wedding;

const addToOrder = () => store.write((db) => addEventToOrder(db, wedding.event.id));
const setLines = (...lines) => editEvent(store, wedding.event, { lines });
const setTableCount = (qty) => setLines({ ...wedding.event.lines[0], qty });

async function getOrderState() {
  return (await store.read((db) => loadShoppingList(db, wedding.event.id))).orderState;
}

async function listDrafts() {
  return (await listSavedRecords(store, 'order')).filter((order) => order.status === 'draft');
}

async function buildLineWithNoSupplier() {
  const vase = await addItem(store, { name: 'Vase' });
  return buildCompositionLine(
    await addComposition(store, { lines: [{ itemId: vase.id, qty: 1 }] }),
    1,
  );
}

beforeEach(async () => {
  store = await createTestStore();
  wedding = await addWedding(store, { status: 'booked' });
  await addToOrder();
});

test('adding to the order twice saves one draft, in whole bunches', async () => {
  await addToOrder();
  expect(await listDrafts()).toMatchObject([
    {
      eventId: wedding.event.id,
      supplierId: wedding.supplier.id,
      lines: [{ itemId: wedding.rose.id, qty: 80 }],
    },
  ]);
});

test('each supplier gets its own draft', async () => {
  await setLines(...wedding.event.lines, await buildLineWithNoSupplier());
  await addToOrder();
  const supplierIds = (await listDrafts()).map((draft) => draft.supplierId);
  expect(new Set(supplierIds)).toEqual(new Set([wedding.supplier.id, null]));
});

test('a supplier that is no longer needed loses its draft', async () => {
  await setLines(await buildLineWithNoSupplier());
  await addToOrder();
  expect(await listDrafts()).toMatchObject([{ supplierId: null }]);
});

test.each([
  [13, 'added'],
  [20, 'outdated'],
  [6, 'outdated'],
])('going from 12 to %i tables leaves the order %s', async (tableCount, expectedState) => {
  await setTableCount(tableCount);
  expect(await getOrderState()).toBe(expectedState);
});

test('once the order is sent, nothing is added again', async () => {
  await sendSupplierOrder(store);
  await addToOrder();
  expect(await listDrafts()).toEqual([]);
  expect(await getOrderState()).toBe('ordered');
});

test('an event that grows after its order was sent orders only what is missing', async () => {
  await sendSupplierOrder(store);
  await setTableCount(20);
  await addToOrder();
  expect(await listDrafts()).toMatchObject([{ lines: [{ qty: 40 }] }]);
});

test('cancelling the event removes its draft', async () => {
  await changeStatus(store, wedding.event, 'cancelled');
  expect(await listDrafts()).toEqual([]);
});

test('cancelling the event keeps what was sent', async () => {
  await sendSupplierOrder(store);
  const orders = await listSavedRecords(store, 'order');
  await changeStatus(store, wedding.event, 'cancelled');
  expect(await listSavedRecords(store, 'order')).toEqual(orders);
});

test('a cancelled event cannot be added to the order', async () => {
  await changeStatus(store, wedding.event, 'cancelled');
  await expect(addToOrder()).rejects.toMatchObject({ code: 'event_closed' });
});

test('deleting the event removes its draft', async () => {
  await store.write((db) => deleteEvent(db, wedding.event.id));
  expect(await listDrafts()).toEqual([]);
});

test('undoing the deletion brings the draft back', async () => {
  const deletion = await store.write((db) => deleteEvent(db, wedding.event.id));
  await store.write((db) => restoreEvent(db, deletion));
  expect(await getOrderState()).toBe('added');
});

describe('a quantity edited on the Order form', () => {
  async function readFormLine() {
    const [group] = buildSupplierGroups(await store.read(loadOrderForm));
    return group.formLines[0];
  }

  beforeEach(async () => {
    const line = await readFormLine();
    await store.write((db) => saveOrderEdits(db, [{ ...line, packCount: 5 }]));
  });

  test('is kept while the event needs the same quantity', async () => {
    await addToOrder();
    expect((await readFormLine()).packCount).toBe(5);
  });

  test('is replaced when the event needs another quantity', async () => {
    await setTableCount(24);
    await addToOrder();
    expect((await readFormLine()).packCount).toBe(7);
  });
});

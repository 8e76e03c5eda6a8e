import { TEST_SETTINGS } from '../../../test/createTestStore';
import {
  addWedding,
  sendSupplierOrder,
  buildFeeLine,
  changeStatus,
  editEvent,
  listSavedRecords,
} from '../../../test/eventBuilders';
import { readItem } from '../../../test/shopBuilders';
import {
  MINUTE_MS,
  setUpInMemoryShop,
  skipTime,
  syncDevice,
} from '../../../test/sync/setUpInMemoryShop';
import { saveSettings } from '../settingsRepository';
import { deleteEvent } from './eventRepository';
import { addEventToOrder } from './eventShoppingList';
import { loadUpcomingEvents } from './loadEvents';

const shop = setUpInMemoryShop();
let devices;
let wedding;

const markDone = (store) => changeStatus(store, wedding.event, 'done');
const reopenEvent = (store) => changeStatus(store, wedding.event, 'booked');
const editNotes = (store) => editEvent(store, wedding.event, { notes: 'Ivory ribbon' });
const removeEvent = (store) => store.write((db) => deleteEvent(db, wedding.event.id));
const addToOrder = (store) => store.write((db) => addEventToOrder(db, wedding.event.id));

async function addFeeAndMarkDone(store) {
  await editEvent(store, wedding.event, { lines: [...wedding.event.lines, buildFeeLine()] });
  await markDone(store);
}

/** Runs each operation offline on its own device, a minute apart, then syncs both. */
async function mergeOperations(...operations) {
  for (const [index, operation] of operations.entries()) {
    devices[index].network.setOnline(false);
    skipTime(MINUTE_MS);
    await operation(devices[index].store);
  }
  for (const device of [...devices, devices[0]]) await syncDevice(device);
}

function readBothStores(read) {
  return Promise.all(devices.map((device) => read(device.store)));
}

async function getConflict(store) {
  const { conflictingEvents } = await store.read(loadUpcomingEvents);
  return conflictingEvents[0]?.salesConflict ?? null;
}

beforeEach(async () => {
  const firstDevice = await shop.startDevice();
  await firstDevice.store.write((db) => saveSettings(db, TEST_SETTINGS));
  wedding = await addWedding(firstDevice.store, { status: 'booked' });
  await syncDevice(firstDevice);
  devices = [firstDevice, await shop.startDevice()];
});

test('two devices that mark the event done deduct its stock once', async () => {
  await mergeOperations(markDone, markDone);
  const roses = await readBothStores((store) => readItem(store, wedding.rose));
  expect(roses.map((rose) => rose.stockQty)).toEqual([40, 40]);
});

test('two devices that add the event to the order save one draft', async () => {
  await mergeOperations(addToOrder, addToOrder);
  const expectedOrders = [{ status: 'draft', lines: [{ qty: 80 }] }];
  const orders = await readBothStores((store) => listSavedRecords(store, 'order'));
  expect(orders).toMatchObject([expectedOrders, expectedOrders]);
});

test('adding to the order offline does not bring back what another device has sent', async () => {
  await mergeOperations(
    (store) => addToOrder(store).then(() => sendSupplierOrder(store)),
    addToOrder,
  );
  const orders = await readBothStores((store) => listSavedRecords(store, 'order'));
  expect(new Set(orders.flat().map((order) => order.status))).toEqual(new Set(['sent']));
});

test.each([
  ['done', 'done', null, [markDone, markDone]],
  ['an edit', 'done', null, [editNotes, markDone]],
  ['done', 'an edit', 'unexpectedSales', [markDone, editNotes]],
  ['done', 'a deletion', 'unexpectedSales', [markDone, removeEvent]],
  ['done with another line', 'done', 'differentSales', [addFeeAndMarkDone, markDone]],
])(
  '%s, then %s on another device, gives the conflict %s',
  async (_first, _second, conflict, operations) => {
    await mergeOperations(...operations);
    expect(await readBothStores(getConflict)).toEqual([conflict, conflict]);
  },
);

test('a reopening, then an edit of the done event on another device, keeps its sales', async () => {
  await mergeOperations(markDone);
  await mergeOperations(reopenEvent, editNotes);
  const sales = await readBothStores((store) => listSavedRecords(store, 'sale'));
  expect(sales).toMatchObject([[{ totalTTC: 216 }], [{ totalTTC: 216 }]]);
  expect(await readBothStores(getConflict)).toEqual([null, null]);
});

test.each([
  ['recording', markDone],
  ['removing', reopenEvent],
])('%s the sales resolves a conflict on both devices', async (_name, resolveConflict) => {
  await mergeOperations(markDone, editNotes);
  await mergeOperations(resolveConflict);
  expect(await readBothStores(getConflict)).toEqual([null, null]);
});

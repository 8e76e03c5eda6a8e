import { saveRecords } from '../../src/db/recordStore/saveRecords';
import { importStarterItems } from '../../src/db/starterCatalogueRepository';
import { MAX_BATCH_LENGTH } from '../../src/sync/createBatchReader';
import { listAllRecords, readRent, saveRent, saveStockMoves } from './records';
import {
  SECOND_MS,
  advanceTime,
  interceptNextReply,
  recordRequests,
  setUpInMemoryShop,
  skipTime,
  syncDevice,
} from './setUpInMemoryShop';

const shop = setUpInMemoryShop();

const listBatches = (requests) =>
  requests.filter(({ url }) => url === '/sync/push').map(({ data }) => data.records);

/** Returns an offline device whose edit of the rent is older than the server's amount of 200. */
async function startDeviceWithStaleEdit() {
  const device = await shop.startOfflineDevice();
  await saveRent(device, 100);
  skipTime(SECOND_MS);
  await saveRent(await shop.startDevice(), 200);
  await advanceTime();
  return device;
}

describe('the later timestamp wins', () => {
  test('a stale edit is replaced by the stored record', async () => {
    const device = await startDeviceWithStaleEdit();

    await syncDevice(device);

    expect(await readRent(device)).toBe(200);
    expect(device.engine.getStatus().pendingCount).toBe(0);
  });

  test('on a tie both devices end with the record that was stored first', async () => {
    const devices = [await shop.startOfflineDevice(), await shop.startOfflineDevice()];
    skipTime(SECOND_MS);
    await saveRent(devices[0], 100);
    await saveRent(devices[1], 200);

    for (const device of devices) await syncDevice(device);

    expect(await Promise.all(devices.map(readRent))).toEqual([100, 100]);
  });

  test('a record sent again after a lost reply is not rewritten', async () => {
    const device = await shop.startDevice();
    interceptNextReply(device, '/sync/push', () => Promise.reject(new Error('timeout')));
    await saveRent(device, 100);
    await advanceTime();
    expect(device.engine.getStatus().pendingCount).toBe(1);
    const listener = jest.fn();
    device.store.subscribe(listener);

    await syncDevice(device);

    expect(device.engine.getStatus().pendingCount).toBe(0);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('an edit during a push', () => {
  test('stays pending when the sent version is accepted', async () => {
    const device = await shop.startDevice();
    interceptNextReply(device, '/sync/push', () => saveRent(device, 200));

    await saveRent(device, 100);
    await advanceTime();

    expect(shop.listServerRecords()).toMatchObject([{ data: { amount: 200 } }]);
  });

  test('is not overwritten by a stale reply', async () => {
    const device = await startDeviceWithStaleEdit();
    skipTime(SECOND_MS);
    interceptNextReply(device, '/sync/push', () => saveRent(device, 300));

    await syncDevice(device);
    await advanceTime();

    expect(await readRent(device)).toBe(300);
    expect(shop.listServerRecords()).toMatchObject([{ data: { amount: 300 } }]);
  });
});

describe('an automatic write', () => {
  test('does not beat an earlier edit by a user', async () => {
    const starterItem = {
      key: 'rose',
      name: 'Rose',
      category: 'flower',
      unit: 'stem',
      unitsPerPack: 20,
      packPrice: null,
      lossPct: 10,
      seasonMonths: [],
      shape: 'rose',
      color: 'red',
    };
    const importRose = ({ store }) => store.write((db) => importStarterItems(db, [starterItem]));
    const [editingDevice, lateDevice] = [await shop.startDevice(), await shop.startOfflineDevice()];
    await importRose(editingDevice);
    const [{ id, data }] = await listAllRecords(editingDevice);
    await editingDevice.store.write((db) => saveRecords(db, 'item', [{ ...data, id, lossPct: 3 }]));
    await advanceTime(SECOND_MS);

    await importRose(lateDevice);
    await syncDevice(lateDevice);

    expect(await listAllRecords(lateDevice)).toMatchObject([{ data: { lossPct: 3 } }]);
  });
});

describe('batches', () => {
  test('hold at most 2,000 records', async () => {
    const device = await shop.startDevice();
    const requests = recordRequests(device);

    await saveStockMoves(device, 4500);
    await advanceTime();

    expect(listBatches(requests).map((batch) => batch.length)).toEqual([2000, 2000, 500]);
  });

  test('are bounded by size', async () => {
    const device = await shop.startDevice();
    const requests = recordRequests(device);
    const supplier = { name: 'Grower', contact: 'x'.repeat(2000), createdAt: 0 };

    await device.store.write((db) => {
      const suppliers = Array.from({ length: 1000 }, () => ({ ...supplier, id: db.createId() }));
      return saveRecords(db, 'supplier', suppliers);
    });
    await advanceTime();

    const batchLengths = listBatches(requests).map((batch) => JSON.stringify(batch).length);
    expect(Math.max(...batchLengths)).toBeLessThan(MAX_BATCH_LENGTH * 1.01);
    expect(shop.listServerRecords()).toHaveLength(1000);
  });

  test('shrink until a proxy with a lower size limit lets them through', async () => {
    const device = await shop.startDevice();
    device.interceptRequest = ({ data }, send) =>
      data?.records.length > 30 ? Promise.reject({ response: { status: 413, data: '' } }) : send();

    await saveStockMoves(device, 100);
    await advanceTime();

    expect(shop.listServerRecords()).toHaveLength(100);
  });

  test('that were acknowledged are not sent again after a later one fails', async () => {
    const device = await shop.startOfflineDevice();
    await saveStockMoves(device, 2500);
    await advanceTime();
    interceptNextReply(device, '/sync/push', () => device.network.setOnline(false));

    await syncDevice(device);

    expect(device.engine.getStatus()).toMatchObject({ state: 'offline', pendingCount: 500 });
  });
});

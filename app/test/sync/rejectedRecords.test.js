import { saveRecord } from '../../src/db/recordStore/saveRecords';
import { addComposition } from '../shopBuilders';
import { INVALID_AMOUNT, RENT_KEY, readRent, saveRent, saveStockMoves } from './records';
import {
  PAGE_SIZE,
  SECOND_MS,
  advanceTime,
  interceptNextReply,
  recordRequests,
  setUpInMemoryShop,
  syncDevice,
} from './setUpInMemoryShop';

const shop = setUpInMemoryShop();

async function startDeviceWithRejectedRent() {
  const device = await shop.startDevice();
  await saveRent(device, INVALID_AMOUNT);
  await advanceTime(SECOND_MS);
  return device;
}

describe('a rejected record', () => {
  test('stays on the device and is listed with its reason', async () => {
    const { engine } = await startDeviceWithRejectedRent();

    expect(engine.getStatus()).toMatchObject({ state: 'idle', pendingCount: 0, rejectedCount: 1 });
    expect(await engine.listRejectedRecords()).toMatchObject([
      { ...RENT_KEY, data: { label: 'Rent' }, reason: expect.stringContaining('amount') },
    ]);
  });

  test('is not sent again by a later sync', async () => {
    const device = await startDeviceWithRejectedRent();
    const requests = recordRequests(device);

    await syncDevice(device);

    expect(requests.map((request) => request.url)).toEqual(['/sync/pull']);
  });

  test('is sent again on retry', async () => {
    const device = await startDeviceWithRejectedRent();
    const requests = recordRequests(device);

    await device.engine.retryRejectedRecord(RENT_KEY);

    expect(requests[0].data.records).toMatchObject([RENT_KEY]);
  });

  test('is sent once the user corrects it', async () => {
    const device = await startDeviceWithRejectedRent();

    await saveRent(device, 100);
    await advanceTime();

    expect(shop.listServerRecords()).toMatchObject([{ data: { amount: 100 } }]);
    expect(device.engine.getStatus().rejectedCount).toBe(0);
  });

  test('is not marked when it was corrected during the push', async () => {
    const device = await shop.startDevice();
    interceptNextReply(device, '/sync/push', () => saveRent(device, 100));

    await saveRent(device, INVALID_AMOUNT);
    await advanceTime();

    expect(shop.listServerRecords()).toMatchObject([{ data: { amount: 100 } }]);
  });

  test('does not block the queue when it exceeds the request limit by itself', async () => {
    const device = await shop.startOfflineDevice();
    const details = { shopName: 'x'.repeat(9_000_000), phone: '', address: '' };
    await device.store.write((db) => saveRecord(db, 'contactDetails', details));
    await saveRent(device, 100);

    await syncDevice(device);

    expect(shop.listServerRecords()).toMatchObject([RENT_KEY]);
    expect(device.engine.getStatus()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  });
});

describe('discarding a rejected record', () => {
  test('brings back the version that a pull skipped', async () => {
    const device = await startDeviceWithRejectedRent();
    const otherDevice = await shop.startDevice();
    await saveStockMoves(otherDevice, PAGE_SIZE);
    await saveRent(otherDevice, 200);
    await advanceTime();
    await syncDevice(device);
    expect(await readRent(device)).toBe(INVALID_AMOUNT);

    await device.engine.discardRejectedRecord(RENT_KEY);

    expect(await readRent(device)).toBe(200);
    expect(device.engine.getStatus().rejectedCount).toBe(0);
  });

  test('erases it with its child rows when the server never had it', async () => {
    const { store, engine } = await shop.startDevice();
    const lines = [{ itemId: RENT_KEY.id, subCompositionId: null, qty: 1 }];
    const { id } = await addComposition(store, { name: 'x'.repeat(201), lines });
    await advanceTime();

    await engine.discardRejectedRecord({ type: 'composition', id });

    const sql = 'SELECT id FROM compositions UNION SELECT ref_id FROM composition_lines';
    expect(await store.read((db) => db.getAll(sql))).toEqual([]);
  });

  test('changes nothing while offline', async () => {
    const device = await startDeviceWithRejectedRent();
    device.network.setOnline(false);

    await expect(device.engine.discardRejectedRecord(RENT_KEY)).rejects.toMatchObject({
      code: 'network_unreachable',
    });

    expect(await device.engine.listRejectedRecords()).toHaveLength(1);
  });

  test('keeps a correction made meanwhile', async () => {
    const device = await startDeviceWithRejectedRent();
    interceptNextReply(device, '/sync/pull', () => saveRent(device, 100));

    await device.engine.discardRejectedRecord(RENT_KEY);

    expect(await readRent(device)).toBe(100);
  });
});

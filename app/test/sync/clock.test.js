import { getEntity } from '../../src/db/recordStore/readRecords';
import { saveRecord } from '../../src/db/recordStore/saveRecords';
import { saveAdjustment, saveCounts } from '../../src/db/stockRepository';
import { toDateString } from '../../src/domain/calendar';
import { openNodeDatabase } from '../nodeDatabase';
import { addItem, addPurchase, readItem } from '../shopBuilders';
import { readRent, saveRent } from './records';
import {
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  advanceTime,
  interceptNextReply,
  setUpInMemoryShop,
  skipTime,
  syncDevice,
} from './setUpInMemoryShop';

const shop = setUpInMemoryShop();

describe('one corrected clock', () => {
  test.each([-DAY_MS, DAY_MS])('a reply corrects a clock error of %d ms', async (clockErrorMs) => {
    const device = await shop.startDevice({ clockErrorMs });
    expect(device.store.clock.getTime()).toBe(Date.now());
  });

  test('the later edit wins although its device clock is a day behind', async () => {
    const accurateDevice = await shop.startDevice();
    const lateDevice = await shop.startOfflineDevice({ clockErrorMs: -DAY_MS });
    await saveRent(accurateDevice, 100);
    await advanceTime(SECOND_MS);
    await saveRent(lateDevice, 200);

    await syncDevice(lateDevice);
    await syncDevice(accurateDevice);

    expect(await readRent(accurateDevice)).toBe(200);
  });

  test('the correction survives a restart', async () => {
    const options = { clockErrorMs: DAY_MS, connection: openNodeDatabase() };
    await (await shop.startDevice(options)).engine.stop();

    const restartedDevice = await shop.createDevice(options);

    expect(restartedDevice.store.clock.getTime()).toBe(Date.now());
  });

  test('a delayed reply does not set the clock back', async () => {
    const device = await shop.startDevice({ clockErrorMs: DAY_MS });
    interceptNextReply(device, '/sync/pull', () => skipTime(10 * MINUTE_MS));

    await syncDevice(device);

    expect(device.store.clock.getTime()).toBe(Date.now());
  });

  test('a delayed request does not set the clock forward', async () => {
    const device = await shop.startDevice();
    device.interceptRequest = (config, send) => {
      skipTime(10 * MINUTE_MS);
      return send();
    };

    await syncDevice(device);

    expect(device.store.clock.getTime()).toBe(Date.now());
  });
});

describe('clock_skew', () => {
  let device, item;

  beforeEach(async () => {
    device = await shop.startOfflineDevice();
    item = await addItem(device.store);
    await syncDevice(device);
    device.network.setOnline(false);
    device.clock.errorMs = 365 * DAY_MS;
  });

  const countStock = (countedQty) =>
    device.store.write((db) => saveCounts(db, [{ itemId: item.id, countedQty }]));
  const discardStems = (stemCount) =>
    device.store.write((db) =>
      saveAdjustment(db, { itemId: item.id, delta: -stemCount, cause: 'discarded' }),
    );
  const readStock = async () => (await readItem(device.store, item)).stockQty;

  test('a record from the future is sent again with the present time', async () => {
    await saveRent(device, 100);

    await syncDevice(device);

    const rent = shop.listServerRecords().find((record) => record.type === 'fixedCost');
    expect(rent.updatedAt - Date.now()).toBeLessThan(SECOND_MS);
    expect(device.engine.getStatus()).toMatchObject({ state: 'idle', pendingCount: 0 });
  });

  test('repaired stock moves keep their order', async () => {
    await discardStems(5);
    await countStock(40);
    await discardStems(3);

    await syncDevice(device);

    expect(await readStock()).toBe(37);
  });

  test('a repaired count does not hide later moves', async () => {
    await countStock(40);
    await syncDevice(device);

    await discardStems(3);

    expect(await readStock()).toBe(37);
  });

  test('a purchase gets the present time and date in its moves and prices', async () => {
    const { id } = await addPurchase(device.store, { lines: [{ itemId: item.id }] });

    await syncDevice(device);

    const { data, updatedAt } = shop.listServerRecords().find((record) => record.id === id);
    const today = toDateString(Date.now());
    expect(data).toMatchObject({
      date: today,
      stockMoves: [{ at: updatedAt }],
      priceEntries: [{ enteredAt: updatedAt, date: today }],
    });
  });

  test('an event keeps its future date', async () => {
    const texts = { name: 'Wedding', client: '', venue: '', notes: '', status: 'draft' };
    const event = { ...texts, date: '2030-06-01', discountKind: 'amount', discountValue: 0 };
    const { id } = await device.store.write((db) =>
      saveRecord(db, 'event', { ...event, lines: [] }),
    );

    await syncDevice(device);

    expect(await device.store.read((db) => getEntity(db, 'event', id))).toMatchObject(event);
    expect(device.engine.getStatus().pendingCount).toBe(0);
  });

  test('timestamps are repaired when the clock was set right before the sync', async () => {
    await countStock(40);
    device.clock.errorMs = 0;
    await discardStems(3);

    await syncDevice(device);

    expect(device.engine.getStatus().pendingCount).toBe(0);
    expect(await readStock()).toBe(37);
  });

  test('a repaired edit beats the earlier version that the server accepted ahead of time', async () => {
    device.clock.errorMs = 50 * SECOND_MS;
    await saveRent(device, 100);
    await syncDevice(device);
    device.network.setOnline(false);
    device.clock.errorMs = DAY_MS;
    await saveRent(device, 200);

    await syncDevice(device);

    expect(await readRent(await shop.startDevice())).toBe(200);
  });
});

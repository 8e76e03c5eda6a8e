import { openNodeDatabase } from '../nodeDatabase';
import { listAllRecords, readRent, saveRent, saveStockMoves } from './records';
import {
  PAGE_SIZE,
  SECOND_MS,
  advanceTime,
  interceptNextReply,
  recordRequests,
  setUpInMemoryShop,
  skipTime,
  syncDevice,
} from './setUpInMemoryShop';

const shop = setUpInMemoryShop();

const RECORD_COUNT = PAGE_SIZE * 2.5;

async function fillServer() {
  const device = await shop.startDevice();
  await saveStockMoves(device, RECORD_COUNT);
  await advanceTime();
  return device;
}

describe('pages by version', () => {
  test('a new device receives every page', async () => {
    const sourceDevice = await fillServer();

    const device = await shop.startDevice();

    expect(await listAllRecords(device)).toEqual(await listAllRecords(sourceDevice));
  });

  test('an old edit that is pushed late still reaches a device that pulled meanwhile', async () => {
    const offlineDevice = await shop.startOfflineDevice();
    await saveRent(offlineDevice, 100);
    skipTime(SECOND_MS);
    const device = await fillServer();

    await syncDevice(offlineDevice);
    await syncDevice(device);

    expect(await readRent(device)).toBe(100);
  });
});

describe('saving a page', () => {
  test('a pull resumes after the last saved page on restart', async () => {
    await fillServer();
    const connection = openNodeDatabase();
    const device = await shop.createDevice({ connection });
    interceptNextReply(device, '/sync/pull', () => device.network.setOnline(false));
    await device.engine.start();
    await advanceTime();
    await device.engine.stop();

    const restartedDevice = await shop.createDevice({ connection });
    const requests = recordRequests(restartedDevice);
    await restartedDevice.engine.start();
    await advanceTime();

    expect(requests.map(({ params }) => params.since)).toEqual([PAGE_SIZE, 2 * PAGE_SIZE]);
    expect(await listAllRecords(restartedDevice)).toHaveLength(RECORD_COUNT);
  });

  test('a page that cannot be saved is requested again', async () => {
    await fillServer();
    const connection = openNodeDatabase();
    const device = await shop.createDevice({ connection });
    await connection.execAsync(`CREATE TRIGGER fail_insert BEFORE INSERT ON stock_moves
      BEGIN SELECT raise(ABORT, 'database or disk is full'); END`);
    await device.engine.start();
    await advanceTime();
    expect(device.engine.getStatus().state).toBe('error');

    await connection.execAsync('DROP TRIGGER fail_insert');
    await syncDevice(device);

    expect(await listAllRecords(device)).toHaveLength(RECORD_COUNT);
  });

  test('a pulled record does not replace a pending edit', async () => {
    const device = await shop.startDevice();
    await saveRent(await shop.startDevice(), 100);
    await advanceTime(SECOND_MS);
    interceptNextReply(device, '/sync/pull', () => saveRent(device, 200));

    await syncDevice(device);

    expect(await readRent(device)).toBe(200);
  });

  test('a skipped version that is newer than the pending edit is not lost', async () => {
    const [device, otherDevice] = [await shop.startDevice(), await shop.startDevice()];
    device.interceptRequest = async (config, send) => {
      device.interceptRequest = (nextConfig, sendNext) => sendNext();
      await saveRent(device, 100);
      skipTime(SECOND_MS);
      await saveRent(otherDevice, 200);
      await syncDevice(otherDevice);
      return send();
    };

    await syncDevice(device);
    await advanceTime();

    expect(await readRent(device)).toBe(200);
  });

  test('a device has one sync request in flight at a time', async () => {
    await fillServer();
    const device = await shop.createDevice({ isLive: true });
    const inFlightCounts = [];
    let inFlightCount = 0;
    device.interceptRequest = async (config, send) => {
      inFlightCounts.push((inFlightCount += 1));
      await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
      inFlightCount -= 1;
      return send();
    };

    await device.engine.start();
    await saveStockMoves(device, 4500);
    device.emitForeground();
    await advanceTime(60 * SECOND_MS);

    expect(new Set(inFlightCounts)).toEqual(new Set([1]));
    expect(device.engine.getStatus().pendingCount).toBe(0);
  });
});

describe("a device's own push", () => {
  test('is not downloaded again when no other device wrote meanwhile', async () => {
    const device = await shop.startDevice();
    const requests = recordRequests(device);

    await saveStockMoves(device, 3);
    await advanceTime();

    expect(requests.at(-1).params).toEqual({ since: 3 });
  });

  test('is not rewritten when it comes back among the records of another device', async () => {
    const device = await shop.startOfflineDevice();
    await saveRent(device, 100);
    await fillServer();
    const changedTypes = new Set();
    device.store.subscribe(({ types }) => types.forEach((type) => changedTypes.add(type)));

    await syncDevice(device);

    expect(changedTypes).toEqual(new Set(['stockMove']));
    expect(await listAllRecords(device)).toHaveLength(RECORD_COUNT + 1);
  });
});

describe('the first pull', () => {
  test('reports its progress, and completes only with the last page', async () => {
    await fillServer();
    const { engine } = await shop.createDevice();
    const completionByCount = new Map();
    engine.subscribe(({ downloadedCount, hasCompletedFirstPull }) =>
      completionByCount.set(downloadedCount, hasCompletedFirstPull),
    );

    await engine.start();
    await advanceTime();

    expect(Object.fromEntries(completionByCount)).toEqual({
      0: false,
      100: false,
      200: false,
      250: true,
    });
  });

  test('is remembered by a device that launches offline', async () => {
    const connection = openNodeDatabase();
    await (await shop.startDevice({ connection })).engine.stop();
    const device = await shop.createDevice({ connection });
    device.network.setOnline(false);

    await device.engine.start();

    expect(device.engine.getStatus().hasCompletedFirstPull).toBe(true);
  });
});

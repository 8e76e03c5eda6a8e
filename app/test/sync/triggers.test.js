import { readRent, saveRent } from './records';
import {
  MINUTE_MS,
  SECOND_MS,
  advanceTime,
  recordRequests,
  setUpInMemoryShop,
} from './setUpInMemoryShop';

const shop = setUpInMemoryShop();

async function saveRentElsewhere(amount) {
  await saveRent(await shop.startDevice(), amount);
  await advanceTime();
}

describe('sync runs', () => {
  test('after a write', async () => {
    await saveRent(await shop.startDevice(), 100);
    await advanceTime();

    expect(shop.listServerRecords()).toHaveLength(1);
  });

  test('when the socket announces a change', async () => {
    const device = await shop.startDevice({ isLive: true });

    await saveRentElsewhere(100);

    expect(await readRent(device)).toBe(100);
  });

  test.each(['emitForeground', 'emitReconnect'])('on %s', async (methodName) => {
    const device = await shop.startDevice();
    await saveRentElsewhere(100);
    expect(await readRent(device)).toBeNull();

    device[methodName]();
    await advanceTime();

    expect(await readRent(device)).toBe(100);
  });

  test('when the socket reconnects after a missed announcement', async () => {
    const device = await shop.startOfflineDevice({ isLive: true });
    await saveRentElsewhere(100);

    device.network.setOnline(true);
    await advanceTime(SECOND_MS);

    expect(await readRent(device)).toBe(100);
  });

  test('again after a failure, with delays that double up to a minute', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const device = await shop.startOfflineDevice();
    const startTime = Date.now();
    const attemptSeconds = [];
    device.interceptRequest = (config, send) => {
      attemptSeconds.push((Date.now() - startTime) / SECOND_MS);
      return send();
    };

    await saveRent(device, 100);
    await advanceTime(4 * MINUTE_MS);
    jest.restoreAllMocks();

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });
});

describe('the status', () => {
  test('counts the changes that wait while offline', async () => {
    const device = await shop.startOfflineDevice();

    await saveRent(device, 100);
    await advanceTime();

    expect(device.engine.getStatus()).toMatchObject({ state: 'offline', pendingCount: 1 });
  });

  test('returns to idle once a retry succeeds', async () => {
    const device = await shop.startOfflineDevice();
    await saveRent(device, 100);
    await advanceTime();

    device.network.setOnline(true);
    await advanceTime(SECOND_MS);

    expect(device.engine.getStatus()).toMatchObject({ state: 'idle', pendingCount: 0 });
  });
});

describe('stop', () => {
  test('leaves no timer, socket or listener that could sync', async () => {
    const device = await shop.startOfflineDevice({ isLive: true });
    await saveRent(device, 100);
    await advanceTime();

    await device.engine.stop();
    const requests = recordRequests(device);
    await saveRent(device, 200);
    device.emitForeground();
    await advanceTime();

    expect(requests).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('aborts a request in flight and keeps its records pending', async () => {
    const device = await shop.startDevice();
    device.interceptRequest = ({ signal }) =>
      new Promise((resolve, reject) => signal.addEventListener('abort', reject));
    await saveRent(device, 100);
    await advanceTime();

    await device.engine.stop();

    expect(device.engine.getStatus()).toMatchObject({ state: 'idle', pendingCount: 1 });
  });
});

import { TEST_TIME } from '../createTestStore';
import { createInMemoryServer } from '../inMemoryServer/createInMemoryServer';
import { createTestAccount } from './createTestAccount';
import { createTestDevice, openSilentSocket } from './createTestDevice';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The records in a page of a pull. */
export const PAGE_SIZE = 100;

/** Runs due timers, and everything that they or earlier calls started. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Moves the time without running timers, so that no retry interferes. */
export const skipTime = (durationMs) => jest.setSystemTime(Date.now() + durationMs);

/** Takes the device online and runs one sync. */
export async function syncDevice(device) {
  device.network.setOnline(true);
  await device.engine.syncNow();
}

/** Returns the array to which the device's later request configs are appended. */
export function recordRequests(device) {
  const requests = [];
  device.interceptRequest = (config, send) => {
    requests.push(config);
    return send();
  };
  return requests;
}

/** Lets the next request to `url` reach the server, and awaits `operation` before its reply. */
export function interceptNextReply(device, url, operation) {
  device.interceptRequest = async (config, send) => {
    if (config.url !== url) return send();
    device.interceptRequest = (nextConfig, sendNext) => sendNext();
    const response = await send();
    await operation();
    return response;
  };
}

/** Gives each test of the file a new server with one account, under fake timers. */
export function setUpInMemoryShop() {
  const devices = [];
  const shop = {
    /** Adds a device that has made no request. Without `isLive`, it receives no announcement. */
    async createDevice({ isLive = false, clockErrorMs = 0, ...options } = {}) {
      const network = shop.server.connectDevice();
      const clock = { errorMs: clockErrorMs };
      const device = await createTestDevice({
        network: isLive ? network : { ...network, openSocket: openSilentSocket },
        session: shop.account.session,
        getDeviceTime: () => Date.now() + clock.errorMs,
        ...options,
      });
      devices.push(device);
      return Object.assign(device, { clock });
    },

    /** Adds a device that has completed its first sync. */
    async startDevice(options) {
      const device = await shop.createDevice(options);
      await device.engine.start();
      await advanceTime();
      return device;
    },

    async startOfflineDevice(options) {
      const device = await shop.startDevice(options);
      device.network.setOnline(false);
      return device;
    },

    listServerRecords: () => shop.server.listRecords(shop.account.credentials.email),
  };

  beforeEach(async () => {
    jest.useFakeTimers({ now: TEST_TIME });
    shop.server = createInMemoryServer({ pageSize: PAGE_SIZE });
    shop.account = await createTestAccount(shop.server.connectDevice());
  });

  afterEach(async () => {
    await Promise.all(devices.splice(0).map((device) => device.engine.stop()));
    jest.useRealTimers();
  });

  return shop;
}

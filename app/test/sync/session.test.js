import { openNodeDatabase } from '../nodeDatabase';
import { PASSWORD } from './createTestAccount';
import { readRent, saveRent } from './records';
import {
  MINUTE_MS,
  SECOND_MS,
  advanceTime,
  recordRequests,
  setUpInMemoryShop,
} from './setUpInMemoryShop';

const shop = setUpInMemoryShop();

const revokeSessions = () => shop.server.revokeSessions(shop.account.credentials.email);

async function changePassword(device) {
  const passwords = { currentPassword: PASSWORD, newPassword: 'another password' };
  device.token = (await device.apiClient.changePassword(passwords)).token;
}

describe('a 401', () => {
  test('is reported once and stops the engine', async () => {
    const device = await shop.startDevice({ isLive: true });
    revokeSessions();
    const requests = recordRequests(device);

    await saveRent(device, 100);
    await advanceTime(10 * MINUTE_MS);

    expect(device.unauthorizedCount).toBe(1);
    expect(requests).toHaveLength(1);
  });

  test('keeps the queue for the next session', async () => {
    const connection = openNodeDatabase();
    const device = await shop.startDevice({ connection });
    revokeSessions();
    await saveRent(device, 100);
    await advanceTime();

    await shop.startDevice({ connection, session: await shop.account.signIn() });

    expect(shop.listServerRecords()).toHaveLength(1);
  });

  test('is noticed by an idle device when its socket closes', async () => {
    const device = await shop.startDevice({ isLive: true });

    revokeSessions();
    await advanceTime(SECOND_MS);

    expect(device.unauthorizedCount).toBe(1);
  });
});

describe('a password change on this device', () => {
  test('reopens the socket with the new token', async () => {
    const device = await shop.startDevice({ isLive: true });

    await changePassword(device);
    await advanceTime(SECOND_MS);
    const session = { ...shop.account.session, token: device.token };
    await saveRent(await shop.startDevice({ session }), 100);
    await advanceTime();

    expect(device.unauthorizedCount).toBe(0);
    expect(await readRent(device)).toBe(100);
  });

  test('does not sign out when it overtakes a sync request', async () => {
    const device = await shop.startDevice();
    device.interceptRequest = async (config, send) => {
      device.interceptRequest = (nextConfig, sendNext) => sendNext();
      await changePassword(device);
      return send();
    };

    await saveRent(device, 100);
    await advanceTime(SECOND_MS);

    expect(device.unauthorizedCount).toBe(0);
    expect(shop.listServerRecords()).toHaveLength(1);
  });
});

describe('an outdated app', () => {
  let device;

  beforeEach(async () => {
    device = await shop.startDevice();
    shop.server.raiseSchemaVersion(shop.account.credentials.email);
    await saveRent(device, 100);
    await advanceTime();
  });

  test('asks for an update and keeps its queue', () => {
    expect(device.engine.getStatus()).toMatchObject({ state: 'updateRequired', pendingCount: 1 });
    expect(shop.listServerRecords()).toEqual([]);
  });

  test('does not retry on a timer', async () => {
    const requests = recordRequests(device);

    await advanceTime(10 * MINUTE_MS);

    expect(requests).toEqual([]);
  });
});

import { createTestServices } from '../../test/createTestServices';
import { TEST_TIME } from '../../test/createTestStore';
import { createFakeClock } from '../../test/fakes/createFakeClock';
import { createInMemoryServer } from '../../test/inMemoryServer/createInMemoryServer';
import { TEST_CREDENTIALS } from '../../test/testAccount';
import { getContactDetails, saveContactDetails } from '../db/settingsRepository';
import { createSessionManager } from './createSessionManager';

const OTHER_CREDENTIALS = { email: 'iris@example.com', password: 'tulips-in-march' };

let server, services, manager;

beforeEach(async () => {
  const clock = createFakeClock(TEST_TIME);
  server = createInMemoryServer({ getTime: clock.now });
  services = createTestServices({ server, clock });
  manager = createSessionManager(services);
  await manager.signUp({ ...TEST_CREDENTIALS, language: 'en' });
});

afterEach(() => manager.close());

const getShop = () => manager.getState().shop;
const syncNow = () => getShop().syncEngine.syncNow();
const saveShopName = (shopName) =>
  getShop().store.write((db) => saveContactDetails(db, { shopName }));
const getShopName = async () => (await getShop().store.read(getContactDetails)).shopName;
const listServerShopNames = ({ email }) =>
  server.listRecords(email).map(({ data }) => data.shopName);

function waitForStatus(status) {
  return new Promise((resolve) => {
    manager.subscribe(() => manager.getState().status === status && resolve());
  });
}

async function relaunchApp() {
  await manager.close();
  manager = createSessionManager(services);
  await manager.restore();
}

async function expireSessionWithPendingChange() {
  services.setOnline(false);
  await saveShopName('Unsent');
  server.revokeSessions(TEST_CREDENTIALS.email);
  const signedOut = waitForStatus('signedOut');
  services.setOnline(true);
  await signedOut;
}

describe('launch', () => {
  test('opens the saved account without the network', async () => {
    await saveShopName('Rose & Co');
    services.setOnline(false);

    await relaunchApp();

    expect(await getShopName()).toBe('Rose & Co');
  });

  test('remembers that the account was created on this device', async () => {
    await relaunchApp();

    expect(getShop().isCreatedOnDevice).toBe(true);
  });

  test('reports a database that cannot be opened', async () => {
    const error = new Error('disk I/O error');
    services.databases.open = () => Promise.reject(error);

    await relaunchApp();

    expect(manager.getState()).toMatchObject({ status: 'failed', error });
  });
});

describe('a 401', () => {
  beforeEach(expireSessionWithPendingChange);

  test('forgets the token and names the account', async () => {
    expect(manager.getState().expiredEmail).toBe(TEST_CREDENTIALS.email);
    expect(await services.tokenStore.getSession()).toBeNull();
  });

  test('keeps the queue for the next sign-in', async () => {
    await manager.signIn(TEST_CREDENTIALS);
    await syncNow();

    expect(listServerShopNames(TEST_CREDENTIALS)).toEqual(['Unsent']);
  });

  test('lets another account neither see nor upload the queue', async () => {
    await manager.signUp({ ...OTHER_CREDENTIALS, language: 'en' });
    await syncNow();

    expect(await getShopName()).toBe('');
    expect(listServerShopNames(OTHER_CREDENTIALS)).toEqual([]);
  });
});

describe('signOut', () => {
  test('removes the token, database, images and shared files', async () => {
    const accountId = manager.getState().account.id;
    await services.imageStore.saveBytes({ accountId, imageId: 'a', page: 1 }, [1]);
    await services.files.writeTemporaryFile({ name: 'journal.csv', content: 'a;b' });

    await manager.signOut();

    expect(await services.tokenStore.getSession()).toBeNull();
    expect(services.databases.listNames()).toEqual([]);
    expect(services.imageStore.countPages()).toBe(0);
    expect(services.files.listTemporaryFiles()).toEqual([]);
  });

  test('revokes the token', async () => {
    const { apiClient } = getShop();

    await manager.signOut();

    await expect(apiClient.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('works offline', async () => {
    services.setOnline(false);

    await manager.signOut();

    expect(manager.getState()).toMatchObject({ status: 'signedOut', expiredEmail: null });
  });

  test('runs once when called twice', async () => {
    await Promise.all([manager.signOut(), manager.signOut()]);

    expect(manager.getState().status).toBe('signedOut');
  });
});

describe('deleteAccount', () => {
  test('removes the account from the device and the server', async () => {
    await manager.deleteAccount(TEST_CREDENTIALS.password);

    expect(services.databases.listNames()).toEqual([]);
    await expect(manager.signIn(TEST_CREDENTIALS)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test('keeps syncing after a wrong password', async () => {
    await expect(manager.deleteAccount('wrong')).rejects.toMatchObject({ code: 'wrong_password' });
    await saveShopName('Still here');
    await syncNow();

    expect(listServerShopNames(TEST_CREDENTIALS)).toEqual(['Still here']);
  });
});

test('changePassword keeps the shop open and syncs under the new token', async () => {
  const shop = getShop();

  await manager.changePassword({
    currentPassword: TEST_CREDENTIALS.password,
    newPassword: 'dahlias-in-august',
  });
  await saveShopName('Renamed');
  await syncNow();

  expect(getShop()).toBe(shop);
  expect(listServerShopNames(TEST_CREDENTIALS)).toEqual(['Renamed']);
});

describe('updateAccount', () => {
  test('persists across a launch', async () => {
    await manager.updateAccount({ ...manager.getState().account, isEmailVerified: true });

    await relaunchApp();

    expect(manager.getState().account.isEmailVerified).toBe(true);
  });

  test('ignores a late reply for the previous account', async () => {
    const previousAccount = manager.getState().account;
    await manager.signUp({ ...OTHER_CREDENTIALS, language: 'en' });

    await manager.updateAccount(previousAccount);

    expect(manager.getState().account.email).toBe(OTHER_CREDENTIALS.email);
  });
});

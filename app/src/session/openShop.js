import { createApiClient } from '../api/createApiClient';
import { getLocalValue, setLocalValue } from '../db/localValues';
import { openStore } from '../db/openStore';
import { createSyncEngine } from '../sync/createSyncEngine';
import { startAutomaticLinking } from './startAutomaticLinking';

const CREATED_ON_DEVICE_KEY = 'isCreatedOnDevice';

/**
 * Opens one account's database and starts its sync. The API client is bound to this account's
 * token, so that a late request can never be sent under the next account's.
 */
export async function openShop({ services, session, isNewAccount, onUnauthorized }) {
  const accountId = session.account.id;
  const databaseName = `shop-${accountId}.db`;
  let { token } = session;
  const getToken = () => token;

  const store = await openStore({
    connection: await services.databases.open(databaseName),
    getDeviceTime: services.clock.now,
    createId: services.createId,
  });
  if (isNewAccount) await store.write((db) => setLocalValue(db, CREATED_ON_DEVICE_KEY, true));
  const isCreatedOnDevice = await store.read((db) => getLocalValue(db, CREATED_ON_DEVICE_KEY));

  const apiClient = createApiClient({ httpClient: services.httpClient, getToken });
  const syncEngine = createSyncEngine({
    accountId,
    store,
    apiClient,
    services,
    getToken,
    onUnauthorized,
  });
  // A failure must not block the shop from opening, and the next launch retries.
  await syncEngine.images.removeUnattachedImages().catch(() => {});
  await syncEngine.start();
  const stopAutomaticLinking = startAutomaticLinking({ store, syncEngine });

  async function close() {
    stopAutomaticLinking();
    await syncEngine.stop();
    await store.close();
  }

  return {
    store,
    apiClient,
    syncEngine,
    /** The account was created here, so the server held nothing for a first pull to bring. */
    isCreatedOnDevice: isCreatedOnDevice === true,
    getToken,
    setToken(newToken) {
      token = newToken;
    },
    close,
    /** Removes the account's data from the device. Call it after `close`. */
    async removeData() {
      await services.databases.remove(databaseName);
      await services.imageStore.removeAccountImages(accountId);
      await services.files.removeTemporaryFiles();
      await services.notifications.replaceReminders([]);
    },
  };
}

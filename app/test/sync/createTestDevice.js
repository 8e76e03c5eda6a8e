import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../src/api/createApiClient';
import { openStore } from '../../src/db/openStore';
import { createSyncEngine } from '../../src/sync/createSyncEngine';
import { createFakeImageStore } from '../fakeImageStore';
import { openNodeDatabase } from '../nodeDatabase';

function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: () => listeners.forEach((listener) => listener()),
  };
}

/** A socket that never opens, for a device that must sync only when its test says so. */
export function openSilentSocket() {
  return { close() {} };
}

/**
 * The app's store and sync engine on SQLite, without screens. The engine is not started.
 * @param {object} options
 * @param {{httpClient: object, openSocket: Function}} options.network
 * @param {{token: string, account: {id: string}}} options.session
 * @param {object} [options.connection] An in-memory database by default.
 */
export async function createTestDevice({
  network,
  session,
  connection = openNodeDatabase(),
  getDeviceTime = () => Date.now(),
  imageStore = createFakeImageStore(),
}) {
  const store = await openStore({ connection, getDeviceTime, createId: randomUUID });
  const foreground = createEventSource();
  const reconnect = createEventSource();

  const device = {
    store,
    network,
    imageStore,
    token: session.token,
    unauthorizedCount: 0,
    /** Replace it to observe, delay or fail requests. `send()` reaches the server. */
    interceptRequest: (config, send) => send(),
    emitForeground: foreground.emit,
    emitReconnect: reconnect.emit,
    async close() {
      await device.engine.stop();
      await store.close();
    },
  };

  const getToken = () => device.token;
  const httpClient = {
    request: (config) => device.interceptRequest(config, () => network.httpClient.request(config)),
  };
  device.apiClient = createApiClient({ httpClient, getToken });
  device.engine = createSyncEngine({
    accountId: session.account.id,
    store,
    apiClient: device.apiClient,
    services: {
      openSocket: network.openSocket,
      lifecycle: { onForeground: foreground.subscribe, onReconnect: reconnect.subscribe },
      imageStore,
      createId: randomUUID,
    },
    getToken,
    onUnauthorized() {
      device.unauthorizedCount += 1;
    },
  });
  return device;
}

import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { openNodeDatabase } from '../../nodeDatabase';
import { createTestDevice, openSilentSocket } from '../createTestDevice';
import { createSimulatedNetwork } from './createSimulatedNetwork';

/** A device with a database file, a wrong clock and a network that the simulation controls. */
export async function createSimulatedDevice({
  httpClient,
  session,
  databasePath,
  getTime,
  clockErrorMs,
}) {
  const network = createSimulatedNetwork(getTime);
  // An abandoned request must outlive the engine that sent it.
  const request = (config) => httpClient.request({ ...config, signal: undefined });
  let app;

  async function launchApp() {
    app = await createTestDevice({
      network: { httpClient: { request }, openSocket: openSilentSocket },
      session,
      connection: openNodeDatabase(databasePath),
      getDeviceTime: () => getTime() + clockErrorMs,
    });
    app.interceptRequest = network.interceptRequest;
    await app.engine.start();
    await flushMicrotasks();
  }

  async function closeApp() {
    await Promise.all([app.close(), network.failExchange()]);
  }

  await launchApp();

  return {
    network,
    isOnline: true,
    get store() {
      return app.store;
    },
    getStatus: () => app.engine.getStatus(),
    closeApp,
    async restartApp() {
      await closeApp();
      await launchApp();
    },
    async requestSync() {
      app.emitForeground();
      await flushMicrotasks();
    },
    async completeAllExchanges() {
      while (network.hasRequest()) await network.completeExchange();
    },
  };
}

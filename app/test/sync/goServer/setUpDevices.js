import { connectToServer } from '../connectToServer';
import { createTestAccount } from '../createTestAccount';
import { createTestDevice } from '../createTestDevice';
import { waitUntil } from '../waitUntil';

export function waitForStatus({ engine }, expectedStatus) {
  return waitUntil(() =>
    Object.entries(expectedStatus).every(([key, value]) => engine.getStatus()[key] === value),
  );
}

/** Gives each test of the file a new account on the Go server at `getServerUrl()`. */
export function setUpDevices(getServerUrl) {
  const devices = [];
  const shop = {
    /** Adds a device with its own session and socket, once it has completed its first pull. */
    async startDevice(options) {
      const device = await createTestDevice({
        network: connectToServer(getServerUrl()),
        session: await shop.account.signIn(),
        ...options,
      });
      devices.push(device);
      await device.engine.start();
      await device.engine.syncNow();
      return device;
    },
  };

  beforeEach(async () => {
    shop.account = await createTestAccount(connectToServer(getServerUrl()));
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.engine.stop())));

  return shop;
}

import { startGoServer } from '../../goServer';
import { openNodeDatabase } from '../../nodeDatabase';
import {
  INVALID_AMOUNT,
  RENT_KEY,
  listAllRecords,
  readRent,
  saveRent,
  saveStockMoves,
} from '../records';
import { waitUntil } from '../waitUntil';
import { setUpDevices, waitForStatus } from './setUpDevices';

let server;

beforeAll(async () => {
  server = await startGoServer();
});
afterAll(() => server?.stop());

const shop = setUpDevices(() => server.url);

test('a change reaches another device through its socket', async () => {
  const [device, otherDevice] = [await shop.startDevice(), await shop.startDevice()];

  await saveRent(device, 100);

  await waitUntil(() => readRent(otherDevice));
  expect(await readRent(otherDevice)).toBe(100);
});

test('kill -9 of the server during a push loses nothing', async () => {
  const device = await shop.startDevice();
  let pushCount = 0;
  let killing;
  device.interceptRequest = (config, send) => {
    if (config.url === '/sync/push') pushCount += 1;
    // The second of three batches has been sent whole, and has no reply yet.
    if (pushCount === 2 && !killing) {
      config.onUploadProgress = ({ loaded, total }) => {
        if (loaded === total) killing ??= server.kill();
      };
    }
    return send();
  };
  await saveStockMoves(device, 6000);
  await waitForStatus(device, { state: 'offline' });
  await killing;
  expect(device.engine.getStatus().pendingCount).toBeGreaterThan(0);

  const { databaseUrl, port } = server;
  server = await startGoServer({ databaseUrl, port, shouldDropDatabase: true });
  await waitForStatus(device, { pendingCount: 0 });

  expect(await listAllRecords(await shop.startDevice())).toEqual(await listAllRecords(device));
});

test('a 401 keeps the queue, which the next session sends', async () => {
  const connection = openNodeDatabase();
  const device = await shop.startDevice({ connection });
  await device.apiClient.signOut();
  await saveRent(device, 100);
  await waitUntil(() => device.unauthorizedCount > 0);

  await shop.startDevice({ connection });

  expect(await readRent(await shop.startDevice())).toBe(100);
});

test('a bad record does not block the good ones of its batch', async () => {
  const device = await shop.startDevice();
  await device.engine.stop();
  await saveStockMoves(device, 3);
  await saveRent(device, INVALID_AMOUNT);

  await device.engine.start();
  await device.engine.syncNow();

  expect(await listAllRecords(await shop.startDevice())).toHaveLength(3);
  expect(await device.engine.listRejectedRecords()).toMatchObject([RENT_KEY]);
});

test('concurrent pushes all reach a device that pulls meanwhile', async () => {
  const writers = await Promise.all([1, 2, 3, 4].map(() => shop.startDevice()));
  const reader = await shop.startDevice();

  await Promise.all(
    writers.map(async (writer) => {
      for (let pushIndex = 0; pushIndex < 10; pushIndex += 1) {
        await saveStockMoves(writer, 5);
        await writer.engine.syncNow();
      }
    }),
  );
  await reader.engine.syncNow();

  expect(await listAllRecords(reader)).toHaveLength(200);
});

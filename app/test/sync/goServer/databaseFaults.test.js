import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { enqueueImageUpload } from '../../../src/db/imageUploadRepository';
import { startGoServer } from '../../goServer';
import { addPurchase } from '../../shopBuilders';
import { listAllRecords, readRent, saveRent, saveStockMoves } from '../records';
import { waitUntil } from '../waitUntil';
import { setUpDevices, waitForStatus } from './setUpDevices';
import { startPostgresCluster } from './startPostgresCluster';

let cluster, server;

beforeAll(async () => {
  cluster = await startPostgresCluster();
  server = await startGoServer({ databaseUrl: cluster.databaseUrl });
});
afterAll(async () => {
  await server?.stop();
  await cluster?.remove();
});

const shop = setUpDevices(() => server.url);

/** The procedure of docs/deployment.md. The restarted server has an empty media directory. */
async function restoreServer() {
  const { databaseUrl, port } = server;
  await server.stop();
  await cluster.restoreDump();
  await promisify(execFile)(
    'go',
    ['run', '-buildvcs=false', './cmd/server', 'replace-generation'],
    {
      cwd: path.join(__dirname, '../../../../server'),
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
  server = await startGoServer({ databaseUrl, port });
}

test('changes from before and during a PostgreSQL restart reach the other device', async () => {
  const [device, otherDevice] = [await shop.startDevice(), await shop.startDevice()];
  await saveStockMoves(device, 10);
  await device.engine.syncNow();
  await cluster.crash();
  await saveRent(device, 100);
  await waitForStatus(device, { state: 'error', pendingCount: 1 });

  await cluster.start();
  await waitUntil(() => readRent(otherDevice));

  expect(await listAllRecords(otherDevice)).toEqual(await listAllRecords(device));
  expect(device.unauthorizedCount + otherDevice.unauthorizedCount).toBe(0);
});

test('devices repair a server restored from an older dump, images included', async () => {
  const device = await shop.startDevice();
  await saveRent(device, 100);
  await device.engine.syncNow();
  await cluster.createDump();
  const scanImage = await device.engine.images.savePages(['file:///invoice.jpg']);
  await device.store.write((db) => enqueueImageUpload(db, scanImage));
  await addPurchase(device.store, { lines: [], ...scanImage });
  await saveRent(device, 200);
  await device.engine.syncNow();

  await restoreServer();
  await device.engine.syncNow();
  await waitForStatus(device, { state: 'idle', pendingCount: 0 });

  const newDevice = await shop.startDevice();
  const getPageUri = ({ engine }) => engine.images.getPageUri(scanImage.scanImagePath, 1);
  expect(await listAllRecords(newDevice)).toEqual(await listAllRecords(device));
  expect(await getPageUri(newDevice)).toBe(await getPageUri(device));
});

import { enqueueImageUpload } from '../../src/db/imageUploadRepository';
import { savePurchase } from '../../src/db/purchaseRepository';
import { HttpError } from '../inMemoryServer/HttpError';
import { saveRent } from './records';
import {
  SECOND_MS,
  advanceTime,
  recordRequests,
  setUpInMemoryShop,
  syncDevice,
} from './setUpInMemoryShop';

const shop = setUpInMemoryShop();

async function saveScannedPurchase({ engine, store }, sourceUris = ['file:///page1.jpg']) {
  const scanImage = await engine.images.savePages(sourceUris);
  await store.write(async (db) => {
    await savePurchase(db, { status: 'confirmed', lines: [], ...scanImage });
    await enqueueImageUpload(db, scanImage);
  });
  await advanceTime();
  return scanImage.scanImagePath;
}

const getPageUri = ({ engine }, path, page = 1) => engine.images.getPageUri(path, page);

/** Answers the uploads that `isRefused` selects by image path with a quota error. */
function refuseUploads(device, isRefused = () => true) {
  device.interceptRequest = (config, send) =>
    config.url === '/media' && isRefused(`/media/${config.data.get('id')}`)
      ? Promise.reject(new HttpError(413, 'media_quota_exceeded'))
      : send();
}

test('another device shows each page of a scanned invoice', async () => {
  const device = await shop.startDevice();
  const path = await saveScannedPurchase(device, ['file:///page1.jpg', 'file:///page2.jpg']);

  const otherDevice = await shop.startDevice();

  expect(await getPageUri(otherDevice, path, 1)).toBe(await getPageUri(device, path, 1));
  expect(await getPageUri(otherDevice, path, 2)).toBe(await getPageUri(device, path, 2));
});

test('removeUnattachedImages removes the pages of an abandoned scan', async () => {
  const device = await shop.startDevice();
  const { scanImagePath } = await device.engine.images.savePages(['file:///page1.jpg']);

  await device.engine.images.removeUnattachedImages();

  await expect(getPageUri(device, scanImagePath)).rejects.toMatchObject({ code: 'not_found' });
});

test('removeUnattachedImages keeps the pages of a purchase that is not uploaded yet', async () => {
  const device = await shop.startDevice();
  device.network.setOnline(false);
  const path = await saveScannedPurchase(device);

  await device.engine.images.removeUnattachedImages();

  expect(await getPageUri(device, path)).toMatch(/^data:image/);
});

test('a downloaded page stays available offline', async () => {
  const path = await saveScannedPurchase(await shop.startDevice());
  const otherDevice = await shop.startDevice();
  const uri = await getPageUri(otherDevice, path);

  otherDevice.network.setOnline(false);

  expect(await getPageUri(otherDevice, path)).toBe(uri);
});

test('a path that is not a media path is neither requested nor used as a file name', async () => {
  const device = await shop.startDevice();
  const requests = recordRequests(device);

  await expect(getPageUri(device, '/media/../account')).rejects.toMatchObject({
    code: 'not_found',
  });

  expect(requests).toEqual([]);
});

test('an upload waits while offline, and counts as a waiting change', async () => {
  const device = await shop.startOfflineDevice();
  await saveScannedPurchase(device);
  expect(device.engine.getStatus()).toMatchObject({ pendingCount: 2, pendingImageCount: 1 });

  device.network.setOnline(true);
  await advanceTime(SECOND_MS);

  expect(device.engine.getStatus()).toMatchObject({ pendingCount: 0, imageErrorCode: null });
});

test('finishing an upload writes no record', async () => {
  const device = await shop.startDevice();
  refuseUploads(device);
  await saveScannedPurchase(device);
  const requests = recordRequests(device);

  await advanceTime(SECOND_MS);

  expect(requests.map((request) => request.url)).toEqual(['/media']);
  expect(device.engine.getStatus().pendingCount).toBe(0);
});

test('a refused upload leaves the purchase saved and the image queued', async () => {
  const device = await shop.startDevice();
  refuseUploads(device);

  const path = await saveScannedPurchase(device);

  expect(shop.listServerRecords()).toMatchObject([{ data: { scanImagePath: path } }]);
  expect(device.engine.getStatus()).toMatchObject({
    state: 'idle',
    pendingImageCount: 1,
    imageErrorCode: 'media_quota_exceeded',
  });
});

test('a refused image does not block the next one', async () => {
  const device = await shop.startDevice();
  refuseUploads(device);
  const refusedPath = await saveScannedPurchase(device);
  refuseUploads(device, (path) => path === refusedPath);

  const path = await saveScannedPurchase(device);

  const otherDevice = await shop.startDevice();
  expect(await getPageUri(otherDevice, path)).toBe(await getPageUri(device, path));
  await expect(getPageUri(otherDevice, refusedPath)).rejects.toMatchObject({ code: 'not_found' });
});

test('a slow upload does not delay records', async () => {
  const device = await shop.startDevice();
  device.interceptRequest = ({ url, signal }, send) =>
    url === '/media'
      ? new Promise((_, reject) => signal.addEventListener('abort', reject))
      : send();
  await saveScannedPurchase(device);

  await saveRent(device, 100);
  await advanceTime();

  expect(shop.listServerRecords()).toHaveLength(2);
});

describe('after a restore', () => {
  test('a device uploads its images again', async () => {
    const device = await shop.startDevice();
    const restoreBackup = shop.server.createBackup();
    const path = await saveScannedPurchase(device);
    restoreBackup();

    await syncDevice(device);
    await advanceTime();

    expect(await getPageUri(await shop.startDevice(), path)).toBe(await getPageUri(device, path));
  });

  test('a device does not wait for images that it never held', async () => {
    const restoreBackup = shop.server.createBackup();
    await saveScannedPurchase(await shop.startDevice());
    const otherDevice = await shop.startDevice();
    restoreBackup();

    await syncDevice(otherDevice);
    await advanceTime();

    expect(otherDevice.engine.getStatus().pendingCount).toBe(0);
  });
});

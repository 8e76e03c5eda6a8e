import { getLocalValue, setLocalValue } from './localValues';

const QUEUE_KEY = 'imageUploads';
const UNATTACHED_KEY = 'unattachedImages';

/** @typedef {{scanImagePath: string, scanPageCount: number}} ScanImage The fields of a purchase. */

/** @returns {Promise<ScanImage[]>} Oldest first. */
export async function listImageUploads(db) {
  return (await getLocalValue(db, QUEUE_KEY)) ?? [];
}

async function listOtherImageUploads(db, scanImagePath) {
  return (await listImageUploads(db)).filter((upload) => upload.scanImagePath !== scanImagePath);
}

/** @returns {Promise<ScanImage[]>} The images on this device that no saved purchase references. */
export async function listUnattachedImages(db) {
  return (await getLocalValue(db, UNATTACHED_KEY)) ?? [];
}

/** @param {ScanImage} scanImage */
export async function markImageUnattached(db, scanImage) {
  await setLocalValue(db, UNATTACHED_KEY, [...(await listUnattachedImages(db)), scanImage]);
}

export async function unmarkImageUnattached(db, { scanImagePath }) {
  const images = await listUnattachedImages(db);
  const otherImages = images.filter((image) => image.scanImagePath !== scanImagePath);
  await setLocalValue(db, UNATTACHED_KEY, otherImages);
}

/**
 * Call it in the transaction that saves the purchase.
 * @param {ScanImage} scanImage
 */
export async function enqueueImageUpload(db, { scanImagePath, scanPageCount }) {
  const otherUploads = await listOtherImageUploads(db, scanImagePath);
  await setLocalValue(db, QUEUE_KEY, [...otherUploads, { scanImagePath, scanPageCount }]);
  await unmarkImageUnattached(db, { scanImagePath });
}

export async function dequeueImageUpload(db, { scanImagePath }) {
  await setLocalValue(db, QUEUE_KEY, await listOtherImageUploads(db, scanImagePath));
}

/** Queues the image of every purchase, including a deleted one, which can be restored. */
export async function enqueueAllImageUploads(db) {
  const uploads = await db.getAll(
    `SELECT DISTINCT scan_image_path AS scanImagePath, scan_page_count AS scanPageCount
     FROM purchases WHERE scan_image_path IS NOT NULL`,
  );
  await setLocalValue(db, QUEUE_KEY, uploads);
}

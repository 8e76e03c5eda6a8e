import {
  dequeueImageUpload,
  listImageUploads,
  listUnattachedImages,
  markImageUnattached,
  unmarkImageUnattached,
} from '../db/imageUploadRepository';
import { AppError } from '../domain/AppError';

/** @typedef {import('../db/imageUploadRepository').ScanImage} ScanImage */

const MEDIA_PATH_PATTERN = /^\/media\/([0-9a-f-]{36})$/;
// These concern one image. Any other failure would hit the rest of the queue too.
const REFUSAL_CODES = [
  'invalid_request',
  'media_quota_exceeded',
  'payload_too_large',
  'unsupported_media_type',
];

/** One account's invoice images: kept on the device, uploaded from a queue, fetched on demand. */
export function createInvoiceImages({ accountId, store, apiClient, services }) {
  const { imageStore, createId } = services;

  // The id becomes a file name, and the path can come from another device.
  function parseImageId(scanImagePath) {
    return MEDIA_PATH_PATTERN.exec(scanImagePath)?.[1] ?? null;
  }

  async function uploadImage({ scanImagePath, scanPageCount }, signal) {
    const id = parseImageId(scanImagePath);
    for (let page = 1; id && page <= scanPageCount; page += 1) {
      const file = await imageStore.getFormPart({ accountId, imageId: id, page });
      // After a restore the queue also names pages that only another device holds.
      if (file) await apiClient.uploadMedia({ id, page, file }, signal);
    }
  }

  return {
    /**
     * Stores a reduced copy of each of `sourceUris` under a new image id.
     * @returns {Promise<ScanImage>} For the purchase and for `enqueueImageUpload`.
     */
    async savePages(sourceUris) {
      const imageId = createId();
      const scanImage = { scanImagePath: `/media/${imageId}`, scanPageCount: sourceUris.length };
      await store.write((db) => markImageUnattached(db, scanImage));
      for (const [index, sourceUri] of sourceUris.entries()) {
        await imageStore.saveReducedCopy({ accountId, imageId, page: index + 1 }, sourceUri);
      }
      return scanImage;
    },

    /** Removes the pages of abandoned scans. Call it only while no purchase form can be open. */
    async removeUnattachedImages() {
      for (const scanImage of await store.read(listUnattachedImages)) {
        const imageId = parseImageId(scanImage.scanImagePath);
        for (let page = 1; page <= scanImage.scanPageCount; page += 1) {
          await imageStore.removePage({ accountId, imageId, page });
        }
        await store.write((db) => unmarkImageUnattached(db, scanImage));
      }
    },

    /**
     * Returns a URI for `<Image>`, after downloading the page if the device lacks it. Rejects with
     * `not_found` while the device that scanned it has not uploaded it.
     * @param {number} page From 1.
     */
    async getPageUri(scanImagePath, page) {
      const imageId = parseImageId(scanImagePath);
      if (!imageId) throw new AppError('not_found', 'scanImagePath does not match /media/{id}');
      const pageKey = { accountId, imageId, page };
      const storedUri = await imageStore.getUri(pageKey);
      if (storedUri) return storedUri;
      await imageStore.saveBytes(pageKey, await apiClient.downloadMedia({ id: imageId, page }));
      return imageStore.getUri(pageKey);
    },

    /** A refused image stays queued and blocks no other; its error is thrown at the end. */
    async uploadQueuedImages(signal) {
      let refusal = null;
      for (const upload of await store.read(listImageUploads)) {
        try {
          await uploadImage(upload, signal);
          await store.write((db) => dequeueImageUpload(db, upload));
        } catch (error) {
          if (!REFUSAL_CODES.includes(error.code)) throw error;
          refusal = error;
        }
      }
      if (refusal) throw refusal;
    },
  };
}

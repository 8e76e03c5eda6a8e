import { reduceImage } from '../src/services/reduceImage';

const getCacheName = (accountId) => `invoices-${accountId}`;
const getPagePath = ({ imageId, page }) => `/${imageId}/${page}`;

async function saveResponse(pageKey, response) {
  const cache = await caches.open(getCacheName(pageKey.accountId));
  await cache.put(getPagePath(pageKey), response);
}

async function readBlob(pageKey) {
  const cacheName = getCacheName(pageKey.accountId);
  const response = await caches.match(getPagePath(pageKey), { cacheName });
  return response ? response.blob() : null;
}

/** The interface of src/services/imageStore.js over the browser's Cache Storage. */
export const browserImageStore = {
  async saveReducedCopy(pageKey, sourceUri) {
    const reducedImage = await fetch(await reduceImage(sourceUri));
    await saveResponse(pageKey, new Response(await reducedImage.blob()));
  },
  saveBytes: (pageKey, bytes) =>
    saveResponse(pageKey, new Response(new Blob([bytes], { type: 'image/jpeg' }))),
  async getUri(pageKey) {
    const blob = await readBlob(pageKey);
    return blob && URL.createObjectURL(blob);
  },
  getFormPart: readBlob,
  async removePage(pageKey) {
    const cache = await caches.open(getCacheName(pageKey.accountId));
    await cache.delete(getPagePath(pageKey));
  },
  async removeAccountImages(accountId) {
    await caches.delete(getCacheName(accountId));
  },
};

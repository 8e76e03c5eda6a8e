import { reduceImage } from '../../src/services/reduceImage';

const getCacheName = (accountId) => `invoices-${accountId}`;
const getPagePath = ({ imageId, page }) => `/${imageId}/${page}`;

async function saveBytes(pageKey, bytes) {
  const cache = await caches.open(getCacheName(pageKey.accountId));
  const response = new Response(bytes, { headers: { 'Content-Type': 'image/jpeg' } });
  await cache.put(getPagePath(pageKey), response);
}

async function getBlob(pageKey) {
  const cache = await caches.open(getCacheName(pageKey.accountId));
  const response = await cache.match(getPagePath(pageKey));
  return response ? response.blob() : null;
}

/** The interface of src/services/imageStore.js over the Cache API, which needs localhost or HTTPS. */
export const imageStore = {
  saveBytes,
  async saveReducedCopy(pageKey, sourceUri) {
    const response = await fetch(await reduceImage(sourceUri));
    await saveBytes(pageKey, await response.arrayBuffer());
  },
  async getUri(pageKey) {
    const blob = await getBlob(pageKey);
    return blob && URL.createObjectURL(blob);
  },
  getFormPart: getBlob,
  removeAccountImages: (accountId) => caches.delete(getCacheName(accountId)),
};

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

/** Returns bytes that a server recognises as a JPEG, and that differ for each `label`. */
export function createJpegBytes(label) {
  return Buffer.concat([JPEG_SIGNATURE, Buffer.from(label)]);
}

/** The interface of src/services/imageStore.js in memory. A URI is a data URI of the page. */
export function createFakeImageStore() {
  const pages = new Map();
  const serializeKey = ({ accountId, imageId, page }) => `${accountId}/${imageId}/${page}`;

  async function saveBytes(pageKey, bytes) {
    pages.set(serializeKey(pageKey), Buffer.from(bytes));
  }

  return {
    saveBytes,
    saveReducedCopy: (pageKey, sourceUri) => saveBytes(pageKey, createJpegBytes(sourceUri)),
    async getUri(pageKey) {
      const bytes = pages.get(serializeKey(pageKey));
      return bytes ? `data:image/jpeg;base64,${bytes.toString('base64')}` : null;
    },
    async getFormPart(pageKey) {
      const bytes = pages.get(serializeKey(pageKey));
      return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
    },
    async removePage(pageKey) {
      pages.delete(serializeKey(pageKey));
    },
    async removeAccountImages(accountId) {
      for (const key of pages.keys()) if (key.startsWith(`${accountId}/`)) pages.delete(key);
    },
    countPages: () => pages.size,
  };
}

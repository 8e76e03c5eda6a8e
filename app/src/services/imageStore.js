import { Directory, File, Paths } from 'expo-file-system';
import { reduceImage } from './reduceImage';

/** @typedef {{accountId: string, imageId: string, page: number}} PageKey */

// The path of the document directory changes with an iOS update, so no URI is ever stored.
function getAccountDirectory(accountId) {
  return new Directory(Paths.document, 'invoices', accountId);
}

function getPageFile({ accountId, imageId, page }) {
  return new File(getAccountDirectory(accountId), `${imageId}-${page}.jpg`);
}

async function moveIntoStore(file, pageKey) {
  getAccountDirectory(pageKey.accountId).create({ intermediates: true, idempotent: true });
  await file.move(getPageFile(pageKey), { overwrite: true });
}

/** Invoice pages on disk, in one directory for each account. */
export const imageStore = {
  /** @param {PageKey} pageKey */
  async saveReducedCopy(pageKey, sourceUri) {
    await moveIntoStore(new File(await reduceImage(sourceUri)), pageKey);
  },

  /** Writes through a temporary file, so that an interruption leaves no truncated page. */
  async saveBytes(pageKey, bytes) {
    const temporaryFile = new File(Paths.cache, getPageFile(pageKey).name);
    temporaryFile.create({ overwrite: true });
    await temporaryFile.write(bytes);
    await moveIntoStore(temporaryFile, pageKey);
  },

  /** Returns null if the page is not stored. */
  async getUri(pageKey) {
    const file = getPageFile(pageKey);
    return file.exists ? file.uri : null;
  },

  /** Returns the page as React Native's FormData takes a file, or null if it is not stored. */
  async getFormPart(pageKey) {
    const file = getPageFile(pageKey);
    return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
  },

  async removePage(pageKey) {
    const file = getPageFile(pageKey);
    if (file.exists) file.delete();
  },

  async removeAccountImages(accountId) {
    const directory = getAccountDirectory(accountId);
    if (directory.exists) directory.delete();
  },
};

import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { RECORD_TYPES } from '../recordStore/recordTypes';
import { listRecordPage } from './listRecordPage';

export const RECORDS_PER_PAGE = 500;

// Compression runs on the JavaScript thread, and higher levels gain little on JSON.
const COMPRESSION = { level: 1 };

/** A Zip whose output is held until `flush` passes it to `appendBytes`. */
function createArchive(appendBytes) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function flush() {
    for (const chunk of chunks.splice(0)) await appendBytes(chunk);
  }

  return { zip, flush };
}

/** Writes a JSON array with one record per line. */
async function writeRecordFile(archive, store, type) {
  const entry = new ZipDeflate(`records/${type}.json`, COMPRESSION);
  archive.zip.add(entry);
  entry.push(strToU8('['));
  let afterId = '';
  for (;;) {
    const page = await store.read((db) =>
      listRecordPage(db, { type, afterId, limit: RECORDS_PER_PAGE }),
    );
    if (page.lastId === null) break;
    const lines = page.records.map((record) => JSON.stringify(record));
    entry.push(strToU8(`${afterId ? ',' : ''}\n${lines.join(',\n')}`));
    await archive.flush();
    afterId = page.lastId;
  }
  entry.push(strToU8('\n]\n'), true);
}

async function writeFile(archive, path, bytes) {
  const entry = new ZipPassThrough(path);
  archive.zip.add(entry);
  entry.push(bytes, true);
  await archive.flush();
}

function listScannedPurchases(db) {
  return db.getAll(
    `SELECT id, date, scan_image_path AS scanImagePath, scan_page_count AS scanPageCount
     FROM purchases WHERE NOT deleted AND scan_image_path IS NOT NULL ORDER BY date`,
  );
}

/** Returns the number of pages that `readImagePage` could not supply. */
async function writeInvoiceImages(archive, store, readImagePage) {
  let missingImageCount = 0;
  for (const { id, date, scanImagePath, scanPageCount } of await store.read(listScannedPurchases)) {
    for (let page = 1; page <= scanPageCount; page += 1) {
      const bytes = await readImagePage(scanImagePath, page).catch(() => null);
      if (bytes) await writeFile(archive, `invoices/${date}_${id}_${page}.jpg`, bytes);
      else missingImageCount += 1;
    }
  }
  return missingImageCount;
}

/**
 * Writes a zip of `account`, every record and the invoice images, holding one page of records or
 * one image in memory at a time.
 * @param {object} options
 * @param {(scanImagePath: string, page: number) => Promise<Uint8Array>} options.readImagePage
 * @param {(bytes: Uint8Array) => Promise<void>} options.appendBytes Receives the zip in order.
 * @returns {Promise<{missingImageCount: number}>}
 */
export async function writeDataArchive({ store, account, readImagePage, appendBytes }) {
  const archive = createArchive(appendBytes);
  await writeFile(archive, 'account.json', strToU8(JSON.stringify(account, null, 2)));
  for (const type of Object.keys(RECORD_TYPES)) await writeRecordFile(archive, store, type);
  const missingImageCount = await writeInvoiceImages(archive, store, readImagePage);
  archive.zip.end();
  await archive.flush();
  return { missingImageCount };
}

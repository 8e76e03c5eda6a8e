import { listPendingRecords } from '../db/syncRepository';

// In UTF-16 code units of at most 3 bytes each: well under the server's 8 MiB, and small enough to
// finish within the request timeout on a slow network.
export const MAX_BATCH_LENGTH = 1_000_000;

/** Splits `records` by JSON length. A record over the limit gets a batch of its own. */
function splitIntoBatches(records) {
  const batches = [];
  let batchLength = Infinity;
  for (const record of records) {
    const recordLength = JSON.stringify(record).length;
    if (batchLength + recordLength > MAX_BATCH_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1).push(record);
    batchLength += recordLength;
  }
  return batches;
}

/** Returns a function that resolves with the next batch of pending records, or null at the end. */
export function createBatchReader(store, maxRecordCount) {
  let batches = [];
  let lastRecord;
  return async function readNextBatch() {
    if (batches.length === 0) {
      const records = await store.read((db) => listPendingRecords(db, maxRecordCount, lastRecord));
      lastRecord = records.at(-1);
      batches = splitIntoBatches(records);
    }
    return batches.shift() ?? null;
  };
}

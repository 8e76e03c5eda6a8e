import { listPendingRecords, markRecordRejected } from '../db/syncRepository';
import { repairTimestamps } from './repairTimestamps';
import { savePushReply } from './savePushReply';
import { detectRestore, requestAndCorrectClock } from './serverReply';
import { splitIntoBatches } from './splitIntoBatches';

const MAX_BATCH_RECORD_COUNT = 2000;

async function pushBatch({ store, apiClient, signal }, batch) {
  let reply;
  try {
    reply = await requestAndCorrectClock(store.clock, () => apiClient.pushRecords(batch, signal));
  } catch (error) {
    if (error.code !== 'payload_too_large' || batch.length > 1) throw error;
    await store.write((db) => markRecordRejected(db, batch[0], error.message));
    return 'completed';
  }
  return store.write(async (db) => {
    if (await detectRestore(db, reply.generationId)) return 'restored';
    await savePushReply(db, batch, reply);
    if (!reply.results.some((result) => result.status === 'clock_skew')) return 'completed';
    await repairTimestamps(db, store.clock);
    return 'repaired';
  });
}

/**
 * Sends each pending record once.
 * @param {import('./syncRecords').SyncContext} context
 * @returns {Promise<import('./syncRecords').SyncOutcome>}
 */
export async function pushPendingRecords(context) {
  const { store, onProgress } = context;
  const readRecordsAfter = (key) =>
    store.read((db) => listPendingRecords(db, MAX_BATCH_RECORD_COUNT, key));

  let records = await readRecordsAfter();
  while (records.length > 0) {
    for (const batch of splitIntoBatches(records)) {
      const outcome = await pushBatch(context, batch);
      if (outcome !== 'completed') return outcome;
      await onProgress(0);
    }
    records = await readRecordsAfter(records.at(-1));
  }
  return 'completed';
}

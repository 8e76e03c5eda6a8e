import { markRecordRejected } from '../db/syncRepository';
import { createBatchReader } from './createBatchReader';
import { repairTimestamps } from './repairTimestamps';
import { savePushReply } from './savePushReply';
import { detectRestore, requestAndCorrectClock } from './serverReply';
import { waitForAll } from './waitForAll';

const MAX_BATCH_RECORD_COUNT = 2000;

const hasClockSkew = (reply) => reply.results.some((result) => result.status === 'clock_skew');

/** Returns the reply, or null if the server or a proxy finds the batch too large. */
async function sendBatch({ store, apiClient, signal }, batch) {
  try {
    return await requestAndCorrectClock(store.clock, () => apiClient.pushRecords(batch, signal));
  } catch (error) {
    if (error.code === 'payload_too_large') return null;
    throw error;
  }
}

async function applyReply({ store, onProgress }, batch, reply) {
  const outcome = await store.write(async (db) => {
    if (await detectRestore(db, reply.generationId)) return 'restored';
    await savePushReply(db, batch, reply);
    if (!hasClockSkew(reply)) return 'completed';
    await repairTimestamps(db, store.clock);
    return 'repaired';
  });
  await onProgress(0);
  return outcome;
}

async function pushAfterOversizedBatch(context, batch) {
  if (batch.length > 1) return pushPendingRecords(context, Math.ceil(batch.length / 2));
  await context.store.write((db) => markRecordRejected(db, batch[0], 'record is too large'));
  return pushPendingRecords(context);
}

/**
 * Sends each pending record once. While a request is in flight, the previous reply is saved and the
 * next batch is read.
 * @param {import('./syncRecords').SyncContext} context
 * @returns {Promise<import('./syncRecords').SyncOutcome>}
 */
export async function pushPendingRecords(context, maxRecordCount = MAX_BATCH_RECORD_COUNT) {
  const readNextBatch = createBatchReader(context.store, maxRecordCount);
  let outcomePromise = Promise.resolve('completed');
  let batch = await readNextBatch();
  while (batch) {
    const [outcome, reply, nextBatch] = await waitForAll([
      outcomePromise,
      sendBatch(context, batch),
      readNextBatch(),
    ]);
    if (outcome !== 'completed') return outcome;
    if (!reply) return pushAfterOversizedBatch(context, batch);
    outcomePromise = applyReply(context, batch, reply);
    // The repair changes the timestamps of the batch that was read ahead.
    batch = hasClockSkew(reply) ? null : nextBatch;
  }
  return outcomePromise;
}

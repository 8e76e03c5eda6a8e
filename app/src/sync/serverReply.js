import { enqueueAllImageUploads } from '../db/imageUploadRepository';
import { getSyncState, markAllRecordsPending, updateSyncState } from '../db/syncRepository';

/**
 * Returns the reply of `sendRequest` after correcting `clock` with its `serverTime`.
 * The server read that time at an unknown moment of the round trip, so its time is now between
 * `serverTime` and `serverTime` plus the round trip. A clock within these bounds is left alone,
 * which makes a delayed reply harmless.
 */
export async function requestAndCorrectClock(clock, sendRequest) {
  const sentAt = clock.getTime();
  const reply = await sendRequest();
  const receivedAt = clock.getTime();
  const latestServerTime = reply.serverTime + (receivedAt - sentAt);
  clock.setServerTime(Math.max(reply.serverTime, Math.min(receivedAt, latestServerTime)));
  return reply;
}

/**
 * Stores the generation id of a reply. A new id means that the server was restored from a backup:
 * everything is then queued again, and the next pull starts from the beginning.
 * @returns {Promise<boolean>} Whether the server was restored, which voids the reply.
 */
export async function detectRestore(db, generationId) {
  const { generationId: knownId } = await getSyncState(db);
  if (knownId === generationId) return false;
  await updateSyncState(db, { generationId, cursor: 0 });
  if (knownId === null) return false;
  await markAllRecordsPending(db);
  await enqueueAllImageUploads(db);
  return true;
}

export function getLatestTimestamp(records, initialTimestamp) {
  return records.reduce((latest, record) => Math.max(latest, record.updatedAt), initialTimestamp);
}

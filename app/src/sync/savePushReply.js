import { RECORD_TYPES } from '../db/recordStore/recordTypes';
import { writeRecords } from '../db/recordStore/writeRecords';
import {
  clearPendingFlags,
  excludePendingRecords,
  getSyncState,
  markRecordRejected,
  updateSyncState,
} from '../db/syncRepository';
import { getLatestTimestamp } from './serverReply';

/** Field order differs between SQLite and the server, so this lists the values in column order. */
function serializeVersion({ type, updatedAt, deleted, data }) {
  const table = RECORD_TYPES[type];
  const childRows = table.children.map((child) => data[child.field].map(child.table.encodeRow));
  return JSON.stringify([updatedAt, deleted, table.encodeRow(data), childRows]);
}

/**
 * Applies the result of each record of `batch`. A record edited since it was sent stays pending.
 * @param {import('../api/schema').components['schemas']['PushResponse']} reply
 */
export async function savePushReply(db, batch, reply) {
  const settledRecords = [];
  const winningRecords = [];
  for (const [index, result] of reply.results.entries()) {
    const sentRecord = batch[index];
    if (result.status === 'accepted' || result.status === 'stale') settledRecords.push(sentRecord);
    if (result.status === 'rejected') await markRecordRejected(db, sentRecord, result.reason);
    // A record sent again after a lost reply is stale against itself, and needs no rewrite.
    if (
      result.status === 'stale' &&
      serializeVersion(result.record) !== serializeVersion(sentRecord)
    ) {
      winningRecords.push(result.record);
    }
  }
  await clearPendingFlags(db, settledRecords);
  await writeRecords(db, await excludePendingRecords(db, winningRecords));

  const { cursor, latestSyncedTimestamp } = await getSyncState(db);
  await updateSyncState(db, {
    // When no other device wrote since the cursor, the new versions are this batch's own.
    cursor: cursor === reply.previousVersion ? reply.version : cursor,
    latestSyncedTimestamp: getLatestTimestamp(
      [...settledRecords, ...winningRecords],
      latestSyncedTimestamp,
    ),
  });
}

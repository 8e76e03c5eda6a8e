import { groupBy } from '../domain/collections';
import { getLocalValue, setLocalValue } from './localValues';
import { readRecords } from './recordStore/readRecords';
import { RECORD_TYPES } from './recordStore/recordTypes';
import { JSON_LIST } from './recordStore/sql';
import { writeRecords } from './recordStore/writeRecords';

/** @typedef {import('../api/schema').components['schemas']['Record']} SyncRecord */

const SYNC_STATE_KEY = 'sync';

const INITIAL_SYNC_STATE = {
  /** The `since` of the next pull. */
  cursor: 0,
  generationId: null,
  /** The greatest `updatedAt` that the server is known to hold. */
  latestSyncedTimestamp: 0,
  /** When a pull last reached the final page. */
  lastSyncedAt: null,
};

const groupByType = (records) => groupBy(records, (record) => record.type);
const getIds = (records) => records.map((record) => record.id);

/** @returns {Promise<typeof INITIAL_SYNC_STATE>} */
export async function getSyncState(db) {
  return { ...INITIAL_SYNC_STATE, ...(await getLocalValue(db, SYNC_STATE_KEY)) };
}

export async function updateSyncState(db, changes) {
  await setLocalValue(db, SYNC_STATE_KEY, { ...(await getSyncState(db)), ...changes });
}

/** @returns {Promise<{pendingCount: number, rejectedCount: number}>} Disjoint counts. */
export function countPendingRecords(db) {
  return db.getFirst(
    `SELECT count(*) - count(rejection_reason) AS pendingCount,
       count(rejection_reason) AS rejectedCount
     FROM pending_records`,
  );
}

/** Returns the records that `keys` name, in the same order. */
async function readRecordsByKey(db, keys) {
  const recordsByType = new Map();
  for (const [type, keysOfType] of groupByType(keys)) {
    const records = await readRecords(db, type, getIds(keysOfType));
    recordsByType.set(type, new Map(records.map((record) => [record.id, record])));
  }
  return keys.map(({ type, id }) => recordsByType.get(type).get(id));
}

/**
 * Returns up to `limit` records that wait for a push, ordered by type and id.
 * @param {{type: string, id: string}} [afterKey] The last record of the previous call.
 * @returns {Promise<SyncRecord[]>}
 */
export async function listPendingRecords(db, limit, afterKey = { type: '', id: '' }) {
  const keys = await db.getAll(
    `SELECT type, id FROM pending_records
     WHERE (type, id) > (?, ?) AND rejection_reason IS NULL ORDER BY type, id LIMIT ?`,
    [afterKey.type, afterKey.id, limit],
  );
  return readRecordsByKey(db, keys);
}

/** Returns the pending and rejected records whose `updatedAt` is later than `timestamp`. */
export async function listPendingRecordsAfter(db, timestamp) {
  const keys = await db.getAll('SELECT type, id FROM pending_records WHERE updated_at > ?', [
    timestamp,
  ]);
  return readRecordsByKey(db, keys);
}

/** Clears the pending flag of each of `sentRecords` that was not edited since it was read. */
export async function clearPendingFlags(db, sentRecords) {
  for (const [type, records] of groupByType(sentRecords)) {
    await db.run(
      `DELETE FROM pending_records
       WHERE type = ? AND (id, updated_at) IN (SELECT key, value FROM json_each(?))`,
      [type, serializeTimestamps(records)],
    );
  }
}

/** Returns a JSON object from id to `updatedAt`, which `json_each` reads as `key` and `value`. */
function serializeTimestamps(records) {
  return `{${records.map(({ id, updatedAt }) => `${JSON.stringify(id)}:${updatedAt}`)}}`;
}

/** Returns those of `records` whose id is not in the rows that `selectIds` finds for a type. */
async function excludeRecords(records, selectIds) {
  const remainingGroups = [];
  for (const [type, recordsOfType] of groupByType(records)) {
    const excludedIds = new Set(getIds(await selectIds(type, recordsOfType)));
    remainingGroups.push(recordsOfType.filter((record) => !excludedIds.has(record.id)));
  }
  return remainingGroups.flat();
}

export function excludePendingRecords(db, records) {
  return excludeRecords(records, (type, recordsOfType) =>
    db.getAll(`SELECT id FROM pending_records WHERE type = ? AND id IN ${JSON_LIST}`, [
      type,
      JSON.stringify(getIds(recordsOfType)),
    ]),
  );
}

/** Drops those of `records` that are already stored with the same `updatedAt`. */
export function excludeStoredVersions(db, records) {
  return excludeRecords(records, (type, recordsOfType) =>
    db.getAll(
      `SELECT stored.id FROM json_each(?) AS version
       CROSS JOIN ${RECORD_TYPES[type].name} AS stored
         ON stored.id = version.key AND stored.updated_at = version.value`,
      [serializeTimestamps(recordsOfType)],
    ),
  );
}

/** Queues every stored record, deleted ones included. A rejected record stays rejected. */
export async function markAllRecordsPending(db) {
  for (const [type, table] of Object.entries(RECORD_TYPES)) {
    await db.run(
      `INSERT OR IGNORE INTO pending_records (type, id, updated_at)
       SELECT ?, id, updated_at FROM ${table.name} WHERE id IS NOT NULL`,
      [type],
    );
  }
}

/** Keeps `sentRecord` out of later pushes, unless it was edited since it was read. */
export async function markRecordRejected(db, sentRecord, reason) {
  await db.run(
    'UPDATE pending_records SET rejection_reason = ? WHERE type = ? AND id = ? AND updated_at = ?',
    [reason, sentRecord.type, sentRecord.id, sentRecord.updatedAt],
  );
}

/** @returns {Promise<(SyncRecord & {reason: string})[]>} Newest first. `reason` is technical. */
export async function listRejectedRecords(db) {
  const keys = await db.getAll(
    `SELECT type, id, rejection_reason FROM pending_records
     WHERE rejection_reason IS NOT NULL ORDER BY updated_at DESC, id`,
  );
  const records = await readRecordsByKey(db, keys);
  return records.map((record, index) => ({ ...record, reason: keys[index].rejection_reason }));
}

export async function clearRejection(db, { type, id }) {
  await db.run('UPDATE pending_records SET rejection_reason = NULL WHERE type = ? AND id = ?', [
    type,
    id,
  ]);
}

/**
 * Replaces a rejected record with `serverRecord`, or erases it when that is null. Does nothing if
 * the record was edited since its rejection.
 */
export async function revertRejectedRecord(db, { type, id }, serverRecord) {
  const { changes: rowCount } = await db.run(
    'DELETE FROM pending_records WHERE type = ? AND id = ? AND rejection_reason IS NOT NULL',
    [type, id],
  );
  if (rowCount === 0) return;
  if (serverRecord) await writeRecords(db, [serverRecord]);
  else await eraseRecord(db, type, id);
}

async function eraseRecord(db, type, id) {
  const { name, children } = RECORD_TYPES[type];
  await db.run(`DELETE FROM ${name} WHERE id = ?`, [id]);
  for (const { table } of children) {
    await db.run(`DELETE FROM ${table.name} WHERE ref_id = ?`, [id]);
  }
  db.changes.types.add(type);
}

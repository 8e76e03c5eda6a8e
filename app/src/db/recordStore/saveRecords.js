import { getEntities } from './readRecords';
import { RECORD_TYPES } from './recordTypes';
import { JSON_LIST } from './sql';
import { writePendingRecords } from './writeRecords';

async function getStoredTimestamps(db, type, entities) {
  const rows = await db.getAll(
    `SELECT id, updated_at FROM ${RECORD_TYPES[type].name} WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(entities.map((entity) => entity.id))],
  );
  return new Map(rows.map((row) => [row.id, row.updated_at]));
}

/**
 * Saves local changes and queues them for sync.
 * @param {import('../openStore').Db} db
 * @param {object[]} entities Each is `{id, deleted?, ...data}`. Unknown properties are ignored, and
 *   a missing nullable field is saved as null.
 * @param {{isAutomatic?: boolean}} [options] An automatic write takes the oldest timestamp that it
 *   can, so that it never beats a user's edit on another device.
 */
export async function saveRecords(db, type, entities, { isAutomatic = false } = {}) {
  if (entities.length === 0) return;
  const storedTimestamps = await getStoredTimestamps(db, type, entities);
  const records = entities.map((entity) => {
    const oldestTimestamp = (storedTimestamps.get(entity.id) ?? -1) + 1;
    const updatedAt = isAutomatic ? oldestTimestamp : Math.max(db.now, oldestTimestamp);
    return { type, id: entity.id, updatedAt, deleted: entity.deleted ?? false, data: entity };
  });
  await writePendingRecords(db, records);
  db.changes.hasPending = true;
}

/** Saves one entity, under a new id if it has none, and returns it. */
export async function saveRecord(db, type, entity) {
  const savedEntity = { ...entity, id: entity.id ?? db.createId() };
  await saveRecords(db, type, [savedEntity]);
  return savedEntity;
}

/** Overwrites the fields in `changes` on each stored record among `ids`. */
export async function updateRecords(db, type, ids, changes) {
  const entities = await getEntities(db, type, ids);
  const updatedEntities = entities.map((entity) => ({ ...entity, ...changes }));
  await saveRecords(db, type, updatedEntities);
}

/** A deleted record keeps its data, so `restoreRecords` undoes this. */
export function deleteRecords(db, type, ids) {
  return updateRecords(db, type, ids, { deleted: true });
}

export function restoreRecords(db, type, ids) {
  return updateRecords(db, type, ids, { deleted: false });
}

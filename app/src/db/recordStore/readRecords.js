import { indexById } from '../../domain/collections';
import { RECORD_TYPES } from './recordTypes';
import { JSON_LIST } from './sql';

async function attachChildRows(db, { field, table }, records) {
  const recordsById = indexById(records);
  for (const record of records) record.data[field] = [];
  const rows = await db.getAll(
    `SELECT ref_id, ${table.columns} FROM ${table.name}
     WHERE ref_id IN ${JSON_LIST} ORDER BY ref_id, line_index`,
    [JSON.stringify([...recordsById.keys()])],
  );
  for (const row of rows) recordsById.get(row.ref_id).data[field].push(table.decodeRow(row));
}

async function selectRecords(db, type, clause, parameters) {
  const table = RECORD_TYPES[type];
  const rows = await db.getAll(
    `SELECT id, updated_at, deleted, ${table.columns} FROM ${table.name} ${clause}`,
    parameters,
  );
  const records = rows.map((row) => ({
    type,
    id: row.id,
    updatedAt: row.updated_at,
    deleted: Boolean(row.deleted),
    data: table.decodeRow(row),
  }));
  for (const child of table.children) await attachChildRows(db, child, records);
  return records;
}

/** Returns the stored records among `ids` as sync sends them, in no particular order. */
export function readRecords(db, type, ids) {
  return selectRecords(db, type, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/**
 * Returns entities: records flattened to `{id, deleted, ...data}`, which `saveRecords` takes back.
 * @param {string} [clause] SQL that follows the table name, with `?` for every value. Deleted
 *   records are included unless it excludes them.
 */
export async function selectEntities(db, type, clause = '', parameters = []) {
  const records = await selectRecords(db, type, clause, parameters);
  return records.map(({ id, deleted, data }) => Object.assign(data, { id, deleted }));
}

export function getEntities(db, type, ids) {
  return selectEntities(db, type, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/** Returns the entity, deleted or not, or null for an unknown `id`. */
export async function getEntity(db, type, id) {
  const [entity] = await selectEntities(db, type, 'WHERE id = ?', [id]);
  return entity ?? null;
}

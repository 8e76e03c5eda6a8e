import { groupBy } from '../../domain/collections';
import { RECORD_TYPES } from './recordTypes';
import { insertRows, JSON_LIST, replaceRows } from './sql';

async function replaceChildRows(db, { field, table }, records) {
  await db.run(`DELETE FROM ${table.name} WHERE ref_id IN ${JSON_LIST}`, [
    JSON.stringify(records.map((record) => record.id)),
  ]);
  const rows = records.flatMap(({ id, deleted, data }) =>
    data[field].map((child, index) => [id, index, Number(deleted), ...table.encodeRow(child)]),
  );
  await insertRows(db, table.name, ['ref_id', 'line_index', 'deleted', ...table.columns], rows);
}

/**
 * Stores records as they are, with their child rows. Every write, local or pulled, ends here.
 * @param {import('../openStore').Db} db
 * @param {{type: string, id: string, updatedAt: number, deleted: boolean, data: object}[]} records
 *   No two may share a type and an id.
 */
export async function writeRecords(db, records) {
  for (const [type, recordsOfType] of groupBy(records, (record) => record.type)) {
    const table = RECORD_TYPES[type];
    const rows = recordsOfType.map(({ id, updatedAt, deleted, data }) => [
      id,
      updatedAt,
      Number(deleted),
      ...table.encodeRow(data),
    ]);
    await replaceRows(db, table.name, ['id', 'updated_at', 'deleted', ...table.columns], rows);
    for (const child of table.children) await replaceChildRows(db, child, recordsOfType);
    db.changes.types.add(type);
  }
}

/** Stores `records` with their own timestamps and queues them for sync. */
export async function writePendingRecords(db, records) {
  await writeRecords(db, records);
  const rows = records.map(({ type, id, updatedAt }) => [type, id, updatedAt]);
  await replaceRows(db, 'pending_records', ['type', 'id', 'updated_at'], rows);
}

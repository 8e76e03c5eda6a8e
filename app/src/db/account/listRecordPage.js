import { readRecords } from '../recordStore/readRecords';
import { RECORD_TYPES } from '../recordStore/recordTypes';

/**
 * Returns up to `limit` records of `type`, deleted ones included, whose ids follow `afterId`.
 * @param {string} afterId The `lastId` of the previous page, or '' for the first.
 * @returns {Promise<{records: object[], lastId: string | null}>} `lastId` is null on an empty page.
 */
export async function listRecordPage(db, { type, afterId, limit }) {
  const rows = await db.getAll(
    `SELECT id FROM ${RECORD_TYPES[type].name} WHERE id > ? ORDER BY id LIMIT ?`,
    [afterId, limit],
  );
  const ids = rows.map((row) => row.id);
  return { records: await readRecords(db, type, ids), lastId: ids.at(-1) ?? null };
}

import { getLocalValue, setLocalValue } from '../localValues';
import { deleteRecords } from '../recordStore/saveRecords';
import { processInChunks } from './processInChunks';

// A batch is the sales that share an `importBatchId`. Only the importing device knows its details.
const getDetailsKey = (batchId) => `tillImport:${batchId}`;

const BATCH_TOTALS = `count(*) AS saleCount, min(date) AS start, max(date) AS end,
  total(total_ttc) AS totalTTC,
  count(*) FILTER (WHERE is_excluded = 0 AND material_cost_ht IS NULL) AS unlinkedCount
  FROM sales INDEXED BY sales_by_import_batch`;

/** @param {{fileName: string, importedAt: number}} details */
export function saveBatchDetails(db, batchId, details) {
  return setLocalValue(db, getDetailsKey(batchId), details);
}

export function getBatchTotals(db, batchId) {
  return db.getFirst(`SELECT ${BATCH_TOTALS} WHERE import_batch_id = ? AND deleted = 0`, [batchId]);
}

/** Returns the first `limit` batches that still hold sales, those with the latest sales first. */
export async function listImportBatches(db, limit) {
  const rows = await db.getAll(
    `SELECT import_batch_id AS id, ${BATCH_TOTALS}
     WHERE import_batch_id IS NOT NULL AND deleted = 0
     GROUP BY import_batch_id ORDER BY max(date) DESC, max(updated_at) DESC LIMIT ?`,
    [limit + 1],
  );
  const batches = [];
  for (const row of rows.slice(0, limit)) {
    batches.push({ ...row, ...(await getLocalValue(db, getDetailsKey(row.id))) });
  }
  return { batches, hasMore: rows.length > limit };
}

/** Deletes the batch's sales, and so their stock moves. Name mappings stay. */
export async function undoImport(db, batchId, onProgress) {
  const sales = await db.getAll(
    'SELECT id FROM sales INDEXED BY sales_by_import_batch WHERE import_batch_id = ? AND deleted = 0',
    [batchId],
  );
  const ids = sales.map((sale) => sale.id);
  await processInChunks(ids, (chunk) => deleteRecords(db, 'sale', chunk), onProgress);
}

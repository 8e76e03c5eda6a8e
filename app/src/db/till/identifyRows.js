import { createSaleIdGenerator } from '../../domain/tillSales';
import { JSON_LIST } from '../recordStore/sql';
import { processInChunks } from './processInChunks';

/** Returns the rows of one file, each with the `id` of its sale. */
export async function identifyRows(rows, onProgress) {
  const getNextSaleId = createSaleIdGenerator();
  const identifiedRows = [];
  await processInChunks(
    rows,
    (chunk) => identifiedRows.push(...chunk.map((row) => ({ ...row, id: getNextSaleId(row) }))),
    onProgress,
  );
  return identifiedRows;
}

/** A row is a duplicate when a sale that is not deleted has its `id`. */
export async function separateDuplicates(db, rows) {
  const storedSales = await db.getAll(`SELECT id, deleted FROM sales WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(rows.map((row) => row.id)),
  ]);
  const usedIds = new Set(storedSales.filter((sale) => !sale.deleted).map((sale) => sale.id));
  return {
    newRows: rows.filter((row) => !usedIds.has(row.id)),
    duplicateRows: rows.filter((row) => usedIds.has(row.id)),
  };
}

/**
 * Gives each duplicate the first occurrence index that no sale has, so that a later file that
 * holds both sales adds neither again.
 */
export async function assignUnusedIds(db, rows) {
  const getNextSaleId = createSaleIdGenerator();
  const assignedRows = [];
  let pendingRows = rows;
  while (pendingRows.length > 0) {
    const candidates = pendingRows.map((row) => ({ ...row, id: getNextSaleId(row) }));
    const { newRows, duplicateRows } = await separateDuplicates(db, candidates);
    assignedRows.push(newRows);
    pendingRows = duplicateRows;
  }
  return assignedRows.flat();
}

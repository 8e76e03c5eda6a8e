import { getVatRate } from '../../domain/tax';
import { getRowTime } from '../../domain/tillSales';
import { saveRecords } from '../recordStore/saveRecords';
import { buildUnlinkedSale } from '../saleRepository';
import { getSettings } from '../settingsRepository';
import { assignUnusedIds, separateDuplicates } from './identifyRows';
import { saveBatchDetails } from './importBatches';
import { loadNameLinker } from './nameMappings';
import { processInChunks } from './processInChunks';

/** Returns `saveRows(chunk)`, which saves any of `rows` as linked and costed sales of the batch. */
async function loadRowSaver(db, rows, importBatchId) {
  const settings = await getSettings(db);
  const names = rows.map((row) => row.name);
  const { newMappings, applyMapping } = await loadNameLinker(db, names);
  await saveRecords(db, 'posNameMapping', newMappings, { isAutomatic: true });

  function buildSale(row) {
    const sale = buildUnlinkedSale(db, settings, {
      id: row.id,
      rawName: row.name,
      date: row.date,
      at: getRowTime(row, db.now),
      qty: row.qty,
      totalTTC: row.totalTTC,
      vatRate: getVatRate(settings, row.vatRate),
      hasOwnVatRate: row.vatRate !== undefined,
      source: 'import',
      importBatchId,
    });
    return applyMapping(sale);
  }

  return (chunk) => saveRecords(db, 'sale', chunk.map(buildSale));
}

/**
 * Saves the rows that are not duplicates as one batch of sales.
 * @param {{rows: object[], fileName: string}} file `rows` come from `identifyRows`.
 * @returns {Promise<{batchId: string, duplicateRows: object[]}>}
 */
export async function importRows(db, { rows, fileName }, onProgress) {
  const batchId = db.createId();
  const saveRows = await loadRowSaver(db, rows, batchId);
  const { newRows, duplicateRows } = await separateDuplicates(db, rows);
  await processInChunks(newRows, saveRows, onProgress);
  await saveBatchDetails(db, batchId, { fileName, importedAt: db.now });
  return { batchId, duplicateRows };
}

/** Adds rows that `importRows` skipped as duplicates to their batch, as further sales. */
export async function addDuplicateRows(db, { rows, batchId }, onProgress) {
  const saveRows = await loadRowSaver(db, rows, batchId);
  await processInChunks(await assignUnusedIds(db, rows), saveRows, onProgress);
}

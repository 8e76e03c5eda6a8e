import { sumBy } from '../../domain/collections';
import { getEntities } from '../recordStore/readRecords';
import { saveRecords } from '../recordStore/saveRecords';
import { JSON_LIST } from '../recordStore/sql';
import { loadNameLinker } from './nameMappings';
import { processInChunks } from './processInChunks';

const UNLINKED_SALES = `sales INDEXED BY sales_unlinked
  WHERE deleted = 0 AND is_excluded = 0 AND material_cost_ht IS NULL AND source = 'import'`;

/** Returns `{name, saleCount, totalTTC}` for each raw name of the imported sales with no link. */
export function listUnlinkedNames(db) {
  return db.getAll(
    `SELECT raw_name AS name, count(*) AS saleCount, total(total_ttc) AS totalTTC
     FROM ${UNLINKED_SALES} GROUP BY raw_name`,
  );
}

export async function countUnlinkedSales(db) {
  return sumBy(await listUnlinkedNames(db), (entry) => entry.saleCount);
}

export async function listUnlinkedSaleIds(db, names) {
  const rows = await db.getAll(`SELECT id FROM ${UNLINKED_SALES} AND raw_name IN ${JSON_LIST}`, [
    JSON.stringify(names),
  ]);
  return rows.map((row) => row.id);
}

async function loadUnlinkedNameLinker(db) {
  const names = (await listUnlinkedNames(db)).map((entry) => entry.name);
  return names.length > 0 ? loadNameLinker(db, names) : null;
}

export async function hasLinkableSales(db) {
  return (await loadUnlinkedNameLinker(db))?.linkedNames.length > 0;
}

/**
 * Applies the name mappings to the unlinked sales, and writes no record when none applies. The
 * writes are automatic, so that an edit or a deletion on another device always wins.
 */
export async function applyNameMappings(db) {
  const linker = await loadUnlinkedNameLinker(db);
  if (!linker) return;
  const { linkedNames, newMappings, applyMapping } = linker;
  await saveRecords(db, 'posNameMapping', newMappings, { isAutomatic: true });
  await processInChunks(await listUnlinkedSaleIds(db, linkedNames), async (ids) => {
    const sales = await getEntities(db, 'sale', ids);
    await saveRecords(db, 'sale', sales.map(applyMapping), { isAutomatic: true });
  });
}

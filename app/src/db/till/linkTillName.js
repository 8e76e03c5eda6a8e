import { AppError } from '../../domain/AppError';
import { indexById } from '../../domain/collections';
import { normalizeText } from '../../domain/searchText';
import { getEntities, getEntity } from '../recordStore/readRecords';
import { deleteRecords, saveRecord, saveRecords } from '../recordStore/saveRecords';
import { JSON_LIST } from '../recordStore/sql';
import { getSettings } from '../settingsRepository';
import { buildNameMapping, getNameMappingId, loadNameLinker } from './nameMappings';
import { listUnlinkedNames, listUnlinkedSaleIds } from './unlinkedSales';

const CONDITION_BY_KIND = {
  composition: 'is_excluded = 0',
  noMaterialCost: 'is_excluded = 0 AND material_cost_ht = 0',
  notASale: 'is_excluded = 1',
};

function listSpellings(entries, name) {
  const key = normalizeText(name);
  const names = new Set(entries.map((entry) => entry.name));
  return [...names].filter((spelling) => normalizeText(spelling) === key);
}

/** Returns the ids of the sales that follow `mapping`, so not those that the user relinked. */
async function listMappedSaleIds(db, { name, kind, compositionId }) {
  const sales = await db.getAll(
    `SELECT id, raw_name AS name FROM sales
     WHERE deleted = 0 AND ${CONDITION_BY_KIND[kind]} AND composition_id IS ? AND source = 'import'`,
    [compositionId],
  );
  const spellings = new Set(listSpellings(sales, name));
  return sales.filter((sale) => spellings.has(sale.name)).map((sale) => sale.id);
}

function unlinkSale(sale, settings) {
  const hasCompositionRate = sale.compositionId && !sale.hasOwnVatRate;
  return {
    ...sale,
    compositionId: null,
    vatRate: hasCompositionRate ? settings.vatRate : sale.vatRate,
    materialCostHT: null,
    isExcluded: false,
    stockMoves: [],
  };
}

function listTimestamps(db, ids) {
  return db.getAll(`SELECT id, updated_at AS updatedAt FROM sales WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
}

/**
 * Links a till name and its unlinked sales, or removes its link when `target` is null.
 * @param {object} link
 * @param {string} link.name Not blank.
 * @param {import('./nameMappings').LinkTarget | null} link.target
 * @param {boolean} [link.isRetroactive] Also changes the sales that follow the previous link.
 * @returns {Promise<object>} The change, for `undoLink`.
 * @throws {AppError} `composition_unavailable` if the target is deleted or in a cycle.
 */
export async function linkTillName(db, { name, target, isRetroactive = false }) {
  const mappingId = getNameMappingId(name);
  const previousMapping = await getEntity(db, 'posNameMapping', mappingId);
  const saleIds = [
    ...(await listUnlinkedSaleIds(db, listSpellings(await listUnlinkedNames(db), name))),
    ...(isRetroactive && previousMapping ? await listMappedSaleIds(db, previousMapping) : []),
  ];
  if (target) await saveRecord(db, 'posNameMapping', buildNameMapping(name, target));
  else await deleteRecords(db, 'posNameMapping', [mappingId]);

  const previousSales = await getEntities(db, 'sale', saleIds);
  const names = [name, ...previousSales.map((sale) => sale.rawName)];
  const { linkedNames, applyMapping } = await loadNameLinker(db, names);
  if (target && linkedNames.length === 0) {
    const message = `composition ${target.compositionId} is deleted or reaches a cycle`;
    throw new AppError('composition_unavailable', message);
  }
  const settings = await getSettings(db);
  const sales = previousSales.map((sale) => applyMapping(unlinkSale(sale, settings)));
  await saveRecords(db, 'sale', sales, { isAutomatic: true });
  return { mappingId, previousMapping, previousSales, versions: await listTimestamps(db, saleIds) };
}

/** Reverts a result of `linkTillName`, except on the sales that were changed since. */
export async function undoLink(db, { mappingId, previousMapping, previousSales, versions }) {
  if (previousMapping) await saveRecord(db, 'posNameMapping', previousMapping);
  else await deleteRecords(db, 'posNameMapping', [mappingId]);

  const linkedVersions = indexById(versions);
  const storedVersions = indexById(await listTimestamps(db, [...linkedVersions.keys()]));
  const unchangedSales = previousSales.filter(
    ({ id }) => storedVersions.get(id)?.updatedAt === linkedVersions.get(id).updatedAt,
  );
  await saveRecords(db, 'sale', unchangedSales, { isAutomatic: true });
}

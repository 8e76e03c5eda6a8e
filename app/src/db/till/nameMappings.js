import { groupBy, indexById } from '../../domain/collections';
import { deriveId } from '../../domain/deriveId';
import { normalizeText } from '../../domain/searchText';
import { getEntities, selectEntities } from '../recordStore/readRecords';
import { loadSaleCosting } from '../saleCosting';

/**
 * @typedef {object} LinkTarget
 * @property {'composition' | 'noMaterialCost' | 'notASale'} kind
 * @property {string | null} [compositionId]
 */

/** Names that differ only in case, accents or spacing share one mapping. */
export function getNameMappingId(name) {
  return deriveId('posNameMapping', normalizeText(name));
}

/** @param {LinkTarget} target */
export function buildNameMapping(name, { kind, compositionId = null }) {
  return { id: getNameMappingId(name), name, kind, compositionId };
}

export function listCompositionNames(db) {
  return db.getAll('SELECT id, name, kind FROM compositions WHERE deleted = 0 ORDER BY id');
}

/** A name whose mapping the user removed gets no new one, nor does a name that products share. */
async function findNameMappings(db, names) {
  const storedMappings = groupBy(await selectEntities(db, 'posNameMapping'), ({ name }) =>
    normalizeText(name),
  );
  const products = (await listCompositionNames(db)).filter(({ kind }) => kind === 'product');
  const productsByKey = groupBy(products, ({ name }) => normalizeText(name));

  function findMapping(key, name) {
    if (storedMappings.has(key)) return storedMappings.get(key)[0];
    const [product, otherProduct] = productsByKey.get(key) ?? [];
    if (!product || otherProduct) return null;
    const target = { kind: 'composition', compositionId: product.id };
    return { ...buildNameMapping(name, target), isNew: true };
  }

  return Array.from(groupBy(names, normalizeText), ([key, spellings]) => ({
    spellings,
    mapping: findMapping(key, spellings[0]),
  })).filter(({ mapping }) => mapping && !mapping.deleted);
}

/**
 * Loads what is needed to link sales whose raw names are among `names`. A mapping to a composition
 * that is deleted, unknown or in a cycle links nothing.
 * @returns {Promise<{linkedNames: string[], newMappings: object[],
 *   applyMapping: (unlinkedSale: object) => object}>} `newMappings` are unsaved, and link the
 *   names that equal a product's.
 */
export async function loadNameLinker(db, names) {
  const entries = await findNameMappings(db, [...new Set(names)]);
  const ids = entries.map(({ mapping }) => mapping.compositionId).filter(Boolean);
  const compositions = await getEntities(db, 'composition', ids);
  const { linkSale, canSell } = await loadSaleCosting(db, compositions);
  const sellableById = indexById(compositions.filter((entry) => !entry.deleted && canSell(entry)));
  const activeEntries = entries.filter(
    ({ mapping }) => mapping.kind !== 'composition' || sellableById.has(mapping.compositionId),
  );
  const mappingsByName = new Map(
    activeEntries.flatMap(({ spellings, mapping }) => spellings.map((name) => [name, mapping])),
  );

  function applyMapping(sale) {
    const mapping = mappingsByName.get(sale.rawName);
    if (!mapping) return sale;
    if (mapping.kind === 'notASale') return { ...sale, isExcluded: true };
    if (mapping.kind === 'noMaterialCost') return { ...sale, materialCostHT: 0 };
    return linkSale(sale, sellableById.get(mapping.compositionId));
  }

  return {
    linkedNames: [...mappingsByName.keys()],
    newMappings: activeEntries.map(({ mapping }) => mapping).filter((mapping) => mapping.isNew),
    applyMapping,
  };
}

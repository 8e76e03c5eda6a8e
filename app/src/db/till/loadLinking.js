import { groupBy, indexById, sumBy } from '../../domain/collections';
import { normalizeText, sortByName } from '../../domain/searchText';
import { createNameMatcher } from '../../importers/matching/createNameMatcher';
import { selectEntities } from '../recordStore/readRecords';
import { priceCompositions } from '../sales/priceCompositions';
import { listCompositionNames } from './nameMappings';
import { listUnlinkedNames } from './unlinkedSales';

function mergeSpellings(entries) {
  const groups = groupBy(entries, ({ name }) => normalizeText(name));
  return Array.from(groups, ([key, spellings]) => ({
    id: key,
    name: spellings[0].name,
    saleCount: sumBy(spellings, (entry) => entry.saleCount),
    totalTTC: sumBy(spellings, (entry) => entry.totalTTC),
  }));
}

async function getPricedCompositions(db, ids) {
  return indexById(await priceCompositions(db, [...new Set(ids.filter(Boolean))]));
}

async function addSuggestions(db, entries) {
  const matchName = createNameMatcher(await listCompositionNames(db));
  const ids = entries.map(({ name }) => matchName(name).matches[0]?.candidate.id);
  const compositionsById = await getPricedCompositions(db, ids);
  return entries.map((entry, index) => {
    const composition = compositionsById.get(ids[index]);
    return { ...entry, suggestion: composition?.pricing ? composition : null };
  });
}

/**
 * Returns the first `limit` unlinked till names, largest revenue first, each with the closest
 * composition as `suggestion`. Sales with a blank name cannot be linked, and are only counted.
 */
export async function loadUnlinkedNames(db, limit) {
  const entries = mergeSpellings(await listUnlinkedNames(db));
  const namedEntries = entries
    .filter((entry) => entry.id !== '')
    .sort((left, right) => right.totalTTC - left.totalTTC);
  return {
    entries: await addSuggestions(db, namedEntries.slice(0, limit)),
    hasMore: namedEntries.length > limit,
    namelessSaleCount: entries.find((entry) => entry.id === '')?.saleCount ?? 0,
  };
}

/** Returns the name mappings by name, each with its priced `composition`, or null. */
export async function listNameMappings(db) {
  const mappings = await selectEntities(db, 'posNameMapping', 'WHERE deleted = 0');
  const ids = mappings.map((mapping) => mapping.compositionId);
  const compositionsById = await getPricedCompositions(db, ids);
  return sortByName(mappings).map((mapping) => ({
    ...mapping,
    composition: compositionsById.get(mapping.compositionId) ?? null,
  }));
}

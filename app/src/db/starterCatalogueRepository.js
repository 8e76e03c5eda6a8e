import { indexById } from '../domain/collections';
import { deriveId } from '../domain/deriveId';
import { getEntities } from './recordStore/readRecords';
import { restoreRecords, saveRecords } from './recordStore/saveRecords';

/** Older than any real price, which therefore always replaces the estimate. */
const ESTIMATE_DATE = '1970-01-01';

export function getStarterItemId(catalogueKey) {
  return deriveId('item', catalogueKey);
}

function buildItem({ key, ...fields }) {
  return { ...fields, id: getStarterItemId(key), catalogueKey: key, threshold: 0, targetLevel: 0 };
}

function buildEstimate(item) {
  return {
    id: deriveId('estimate', item.catalogueKey),
    itemId: item.id,
    packPrice: item.packPrice,
    unitsPerPack: item.unitsPerPack,
    date: ESTIMATE_DATE,
    enteredAt: 0,
    source: 'estimate',
  };
}

/**
 * Adds starter items to the shop. An item that exists is never changed; a deleted one comes back as
 * the user left it. Returns the number of items added or restored.
 * @param {object[]} starterItems From `listStarterItems`.
 */
export async function importStarterItems(db, starterItems) {
  const items = starterItems.map(buildItem);
  const ids = items.map((item) => item.id);
  const storedItems = indexById(await getEntities(db, 'item', ids));
  const newItems = items.filter((item) => !storedItems.has(item.id));
  const deletedIds = ids.filter((id) => storedItems.get(id)?.deleted);
  const estimates = newItems.filter((item) => item.packPrice !== null).map(buildEstimate);

  await saveRecords(db, 'item', newItems, { isAutomatic: true });
  await saveRecords(db, 'priceHistory', estimates, { isAutomatic: true });
  await restoreRecords(db, 'item', deletedIds);
  return newItems.length + deletedIds.length;
}

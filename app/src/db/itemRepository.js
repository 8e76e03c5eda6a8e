import { hasRealPrice } from '../domain/itemDraft';
import { getUnitCost, getUsualPackPrice } from '../domain/prices';
import { removeNoise } from '../domain/rounding';
import { sortByName } from '../domain/searchText';
import { getLatestPrices, saveManualPrice } from './priceRepository';
import { getEntities, selectEntities } from './recordStore/readRecords';
import { saveRecord } from './recordStore/saveRecords';
import { getStockLevels, saveCounts } from './stockRepository';

/**
 * @typedef {import('../api/schema').components['schemas']['Item'] & {
 *   id: string,
 *   deleted: boolean,
 *   price: import('../domain/prices').PriceEntry | null,
 *   unitCost: number,
 * }} PricedItem
 */

/**
 * @param {string[]} [ids] All items by default. Deleted ones are included, for costing.
 * @returns {Promise<PricedItem[]>} In no particular order.
 */
export async function listPricedItems(db, ids) {
  const items = await (ids ? getEntities(db, 'item', ids) : selectEntities(db, 'item'));
  const prices = await getLatestPrices(db, { itemIds: ids });
  return items.map((item) => {
    const price = prices.get(item.id) ?? null;
    return Object.assign(item, { price, unitCost: getUnitCost(price, item.lossPct) });
  });
}

/** Like `listPricedItems`, with each item's `stockQty` and `countedAt`. */
async function listStockedItems(db, ids) {
  const items = await listPricedItems(db, ids);
  const levels = await getStockLevels(db, ids);
  return items.map((item) => Object.assign(item, levels.get(item.id)));
}

/** Returns the items that are not deleted, by name, with their price and stock. */
export async function listItems(db) {
  const items = await listStockedItems(db);
  return sortByName(items.filter((item) => !item.deleted));
}

/** Returns the item with its price and stock, deleted or not, or null for an unknown `id`. */
export async function getItem(db, id) {
  const [item] = await listStockedItems(db, [id]);
  return item ?? null;
}

/**
 * Creates an item, or changes the given fields of the item `id`.
 * @param {object} input Item fields, and:
 * @param {number | null} [input.packPrice] The price of the usual pack. Give it only when the user
 *   set or confirmed it: it becomes a manual price entry.
 * @param {number | null} [input.openingStock] Saved as a count.
 */
export async function saveItem(db, { packPrice = null, openingStock = null, ...changes }) {
  const [storedItem] = changes.id ? await listPricedItems(db, [changes.id]) : [];
  const item = await saveRecord(db, 'item', { ...storedItem, ...changes });

  // A new pack size alone keeps the price of the pack, so the price of a stem changes. An estimate
  // is left alone, since a manual entry would turn it into a price that the user never set.
  const isPackResized =
    storedItem && hasRealPrice(storedItem) && storedItem.unitsPerPack !== item.unitsPerPack;
  const newPackPrice =
    packPrice ?? (isPackResized ? removeNoise(getUsualPackPrice(storedItem)) : null);
  if (newPackPrice !== null) {
    const { id: itemId, unitsPerPack } = item;
    await saveManualPrice(db, { itemId, packPrice: newPackPrice, unitsPerPack });
  }
  if (openingStock !== null) await saveCounts(db, [{ itemId: item.id, countedQty: openingStock }]);
  return item;
}

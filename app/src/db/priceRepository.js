import { groupBy } from '../domain/collections';
import { saveRecord } from './recordStore/saveRecords';
import { JSON_LIST } from './recordStore/sql';

const PRICE_COLUMNS = `item_id AS itemId, pack_price AS packPrice,
  units_per_pack AS unitsPerPack, date, source, ref_id AS purchaseId`;

const toPricesByItemId = (rows) => new Map(rows.map((row) => [row.itemId, row]));

/**
 * Returns a Map from item id to the item's latest PriceEntry, by date and then entry time.
 * @param {object} [filter]
 * @param {string[]} [filter.itemIds] All items by default.
 * @param {string} [filter.maxDate] Leaves out the entries dated after it.
 * @param {string} [filter.excludedPurchaseId] Leaves out the entries of that purchase.
 */
export async function getLatestPrices(db, filter = {}) {
  const { itemIds, maxDate = '9999-12-31', excludedPurchaseId = '' } = filter;
  // The ids break ties in the same way on every device.
  const rows = await db.getAll(
    `SELECT ${PRICE_COLUMNS} FROM price_history WHERE rowid IN (
       SELECT (
         SELECT rowid FROM price_history
         WHERE item_id = items.id AND deleted = 0 AND date <= ? AND ref_id IS NOT ?
         ORDER BY date DESC, entered_at DESC, id DESC, ref_id DESC, line_index DESC LIMIT 1
       ) FROM items ${itemIds ? `WHERE items.id IN ${JSON_LIST}` : ''}
     )`,
    [maxDate, excludedPurchaseId, ...(itemIds ? [JSON.stringify(itemIds)] : [])],
  );
  return toPricesByItemId(rows);
}

/** Returns a Map from item id to all of the item's entries, oldest first. */
export async function getPriceHistories(db, itemIds) {
  const rows = await db.getAll(
    `SELECT ${PRICE_COLUMNS} FROM price_history WHERE item_id IN ${JSON_LIST} AND deleted = 0
     ORDER BY item_id, date, entered_at, id, ref_id, line_index`,
    [JSON.stringify(itemIds)],
  );
  return groupBy(rows, (row) => row.itemId);
}

export function saveManualPrice(db, { itemId, packPrice, unitsPerPack }) {
  return saveRecord(db, 'priceHistory', {
    itemId,
    packPrice,
    unitsPerPack,
    date: db.today,
    enteredAt: db.now,
    source: 'manual',
  });
}

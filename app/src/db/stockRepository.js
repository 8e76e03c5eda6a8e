import { removeNoise } from '../domain/rounding';
import { getCountDifference } from '../domain/stock';
import { deleteRecords, restoreRecords, saveRecord, saveRecords } from './recordStore/saveRecords';
import { JSON_LIST } from './recordStore/sql';

/**
 * Returns a Map from item id to `{stockQty, countedAt}`: the item's latest count plus the moves
 * dated after it, and the time of that count (null if it was never counted).
 * @param {string[]} [itemIds] All items by default.
 */
export async function getStockLevels(db, itemIds) {
  const rows = await db.getAll(
    `SELECT items.id, latest_count.at AS countedAt, ifnull(latest_count.counted_qty, 0) + (
       SELECT total(delta) FROM stock_moves
       WHERE item_id = items.id AND deleted = 0 AND at > ifnull(latest_count.at, -1)
     ) AS stockQty
     FROM items LEFT JOIN stock_moves AS latest_count ON latest_count.rowid = (
       SELECT rowid FROM stock_moves INDEXED BY stock_moves_counts
       WHERE item_id = items.id AND deleted = 0 AND counted_qty IS NOT NULL
       ORDER BY at DESC, id DESC LIMIT 1
     ) ${itemIds ? `WHERE items.id IN ${JSON_LIST}` : ''}`,
    itemIds ? [JSON.stringify(itemIds)] : [],
  );
  return new Map(
    rows.map(({ id, stockQty, countedAt }) => [id, { stockQty: removeNoise(stockQty), countedAt }]),
  );
}

/** @param {{itemId: string, delta: number, cause: string, note?: string | null}} adjustment */
export function saveAdjustment(db, adjustment) {
  return saveRecord(db, 'stockMove', { ...adjustment, reason: 'adjust', at: db.now });
}

/**
 * Saves counts and returns their ids. A count's `delta` records the difference that it found, for
 * the item's history only: stock restarts from `countedQty`.
 * @param {{itemId: string, countedQty: number, at?: number, expectedQty?: number}[]} counts A count
 *   made earlier than it is saved gives its time as `at`, and the stock then as `expectedQty`.
 */
export async function saveCounts(db, counts) {
  const itemIds = counts
    .filter((count) => count.expectedQty === undefined)
    .map((count) => count.itemId);
  const levels = await getStockLevels(db, itemIds);
  const moves = counts.map(({ itemId, countedQty, at = db.now, expectedQty }) => ({
    id: db.createId(),
    itemId,
    countedQty,
    delta: getCountDifference(countedQty, expectedQty ?? levels.get(itemId).stockQty),
    reason: 'count',
    at,
  }));
  await saveRecords(db, 'stockMove', moves);
  return moves.map((move) => move.id);
}

/** @param {string[]} ids Of adjustments and counts. Other moves belong to their sale or purchase. */
export function deleteMoves(db, ids) {
  return deleteRecords(db, 'stockMove', ids);
}

export function restoreMoves(db, ids) {
  return restoreRecords(db, 'stockMove', ids);
}

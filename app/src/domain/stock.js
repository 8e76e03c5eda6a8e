import { parseDate, toDateString } from './calendar';
import { removeNoise } from './rounding';

const NOON_HOUR = 12;

/** When a sale or a purchase with no time of its own moved stock, in epoch milliseconds. */
export function getMoveTime(date, now) {
  if (date === toDateString(now)) return now;
  return Math.min(parseDate(date, NOON_HOUR).getTime(), now);
}

/** @returns {'negative' | 'low' | 'ok'} */
export function getStockStatus({ stockQty, threshold }) {
  if (stockQty < 0) return 'negative';
  return stockQty < threshold ? 'low' : 'ok';
}

export function isLowStock(item) {
  return !item.deleted && item.stockQty < item.threshold;
}

function getUrgencyRank(item) {
  const isUnused = item.stockQty === 0 && item.targetLevel === 0;
  return isUnused ? 3 : ['negative', 'low', 'ok'].indexOf(getStockStatus(item));
}

function getThresholdShare(item) {
  return getStockStatus(item) === 'low' ? item.stockQty / item.threshold : 0;
}

/**
 * Returns a stable copy: negative stock, low stock from the lowest share of its threshold, the
 * rest, then items with no stock and no target.
 */
export function sortByUrgency(items) {
  return [...items].sort(
    (left, right) =>
      getUrgencyRank(left) - getUrgencyRank(right) ||
      getThresholdShare(left) - getThresholdShare(right),
  );
}

/** Returns the stock and the threshold as shares of the target level, or null with no target. */
export function getLevelRatios({ stockQty, threshold, targetLevel }) {
  if (targetLevel <= 0) return null;
  return { ratio: stockQty / targetLevel, markerRatio: threshold / targetLevel };
}

export const ADJUSTMENT_CAUSES = [
  'discarded',
  'damagedOnDelivery',
  'shortDelivery',
  'ownUse',
  'other',
];

/**
 * Returns the stock that an adjustment leaves.
 * @param {{mode: 'remove' | 'add' | 'count', qty: number}} adjustment
 */
export function getAdjustedQty(stockQty, { mode, qty }) {
  if (mode === 'count') return qty;
  return removeNoise(mode === 'add' ? stockQty + qty : stockQty - qty);
}

export function getCountDifference(countedQty, expectedQty) {
  return removeNoise(countedQty - expectedQty);
}

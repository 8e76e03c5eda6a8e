import { parseDate, toDateString } from './calendar';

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

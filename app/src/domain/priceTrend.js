import { shiftDate } from './calendar';
import { getChangePct, getUnitPrice } from './prices';
import { removeNoise } from './rounding';

const JUMP_FACTOR = 3;
const CHANGE_DAY_COUNT = 30;
const GRAPH_DAY_COUNT = 365;

/** Whether a unit price rose or fell more than threefold, which is usually a typing error. */
export function isPriceJump(previousUnitPrice, unitPrice) {
  if (!previousUnitPrice) return false;
  return (
    removeNoise(unitPrice - previousUnitPrice * JUMP_FACTOR) > 0 ||
    removeNoise(previousUnitPrice - unitPrice * JUMP_FACTOR) > 0
  );
}

/** The date whose price a change is measured against. */
export function getComparisonDate(today) {
  return shiftDate(today, -CHANGE_DAY_COUNT);
}

/** The change between two price entries, or null unless the earlier one is a real price. */
export function getPriceChangePct(earlierEntry, latestEntry) {
  if (!earlierEntry || earlierEntry.source === 'estimate') return null;
  return getChangePct(getUnitPrice(earlierEntry), getUnitPrice(latestEntry));
}

/**
 * Returns `points`, the last real unit price of each date for a year (two at least, if the item has
 * them), and `changePct` against the price in force 30 days earlier, or null if there was none.
 * @param {import('./prices').PriceEntry[]} entries One item's entries, oldest first.
 */
export function getPriceTrend(entries, today) {
  const realEntries = entries.filter((entry) => entry.source !== 'estimate');
  const pricesByDate = new Map(realEntries.map((entry) => [entry.date, getUnitPrice(entry)]));
  const allPoints = [...pricesByDate].map(([date, unitPrice]) => ({ date, unitPrice }));

  const graphStart = shiftDate(today, -GRAPH_DAY_COUNT);
  const recentPoints = allPoints.filter((point) => point.date >= graphStart);
  const comparisonDate = getComparisonDate(today);
  const earlierEntry = entries.findLast((entry) => entry.date <= comparisonDate);
  return {
    points: recentPoints.length >= 2 ? recentPoints : allPoints.slice(-2),
    changePct: getPriceChangePct(earlierEntry, entries.at(-1)),
  };
}

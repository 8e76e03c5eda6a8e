import { sumBy } from './collections';
import { roundTo } from './rounding';

/** Under this many stems or pieces sold and discarded, one bad bunch would decide the rate. */
export const MIN_SAMPLE_QTY = 50;

/** Unlinked sales deduct no stock, so above this share they overstate the measured loss. */
const MAX_UNLINKED_SHARE_PCT = 10;
const MAX_LOSS_PCT = 90;

export function hasTooManyUnlinkedSales(estimatedSharePct) {
  return estimatedSharePct > MAX_UNLINKED_SHARE_PCT;
}

/** The discarded share of what was sold or discarded, in whole percent, or null for too little. */
function measureLossPct(discardedQty, soldQty) {
  const sampleQty = discardedQty + soldQty;
  if (soldQty <= 0 || sampleQty < MIN_SAMPLE_QTY) return null;
  return roundTo((discardedQty / sampleQty) * 100);
}

/**
 * One item's waste. Each discard costs the purchase price in force on its date, before loss.
 * @param {object} input
 * @param {{qty: number, unitPrice: number}[]} input.discards
 * @param {boolean} input.isReliable False when `soldQty` misses many sales.
 */
export function summarizeWaste({ item, discards, soldQty, isReliable }) {
  const discardedQty = sumBy(discards, (discard) => discard.qty);
  const discardedCost = sumBy(discards, ({ qty, unitPrice }) => qty * unitPrice);
  const measuredLossPct = measureLossPct(discardedQty, soldQty);
  const isAdoptable = measuredLossPct !== null && measuredLossPct <= MAX_LOSS_PCT;
  return {
    item,
    discardedQty,
    discardedCost,
    measuredLossPct,
    canAdopt:
      isAdoptable && isReliable && !item.deleted && measuredLossPct !== roundTo(item.lossPct),
  };
}

import { roundUp } from './rounding';

/** The number of whole packs that hold at least `qty` stems or pieces. */
export function countWholePacks(qty, unitsPerPack) {
  return Math.max(0, roundUp(qty / unitsPerPack));
}

/** The packs that bring an item to its target level, given `orderedQty` already on the way. */
export function suggestPackCount(item, orderedQty = 0) {
  return countWholePacks(item.targetLevel - item.stockQty - orderedQty, item.unitsPerPack);
}

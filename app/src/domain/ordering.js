import { addToTotal, sumBy } from './collections';
import { getUnitPrice } from './prices';
import { roundUp } from './rounding';

/** The number of whole packs that hold at least `qty` stems or pieces. */
export function countWholePacks(qty, unitsPerPack) {
  return Math.max(0, roundUp(qty / unitsPerPack));
}

/** The packs that bring an item to its target level, given `orderedQty` already on the way. */
export function suggestPackCount(item, orderedQty = 0) {
  return countWholePacks(item.targetLevel - item.stockQty - orderedQty, item.unitsPerPack);
}

/** Returns one `{itemId, qty}` per item, without the items whose total is 0. */
export function mergeOrderLines(lines) {
  const qtyByItemId = new Map();
  for (const { itemId, qty } of lines) addToTotal(qtyByItemId, itemId, qty);
  return Array.from(qtyByItemId, ([itemId, qty]) => ({ itemId, qty })).filter(({ qty }) => qty > 0);
}

/**
 * Returns a Map from item id to the quantity on the way for the shop's own stock. The lines of an
 * event part are included in its supplier order but reserved for the event, so they are subtracted.
 */
export function getOrderedQuantities(sentOrders) {
  const lines = sentOrders.flatMap((order) =>
    order.lines.map(({ itemId, qty }) => ({ itemId, qty: order.eventId ? -qty : qty })),
  );
  return new Map(mergeOrderLines(lines).map(({ itemId, qty }) => [itemId, qty]));
}

/**
 * Returns the `amount` before tax at the latest prices, and the `unpricedCount` that it omits.
 * @param {{item: object, qty: number}[]} lines
 */
export function estimateOutlay(lines) {
  const pricedLines = lines.filter(({ item }) => item.price);
  return {
    amount: sumBy(pricedLines, ({ item, qty }) => qty * getUnitPrice(item.price)),
    unpricedCount: lines.length - pricedLines.length,
  };
}

/** Adds its `item` to each line, and omits the lines whose item has not been synced yet. */
export function attachItems(lines, itemsById) {
  return lines
    .filter((line) => itemsById.has(line.itemId))
    .map((line) => ({ ...line, item: itemsById.get(line.itemId) }));
}

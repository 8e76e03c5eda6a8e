import { addToTotal, sumBy } from './collections';
import { countWholePacks } from './ordering';
import { getUsualPackPrice } from './prices';
import { removeNoise, roundMoney, roundUp } from './rounding';
import { sortByName } from './searchText';

/**
 * @typedef {object} ShoppingLine Quantities count stems or pieces.
 * @property {object} item
 * @property {number} usedQty What the recipes use.
 * @property {number} requiredQty `usedQty` with the item's loss.
 * @property {number} packCount
 * @property {number} leftoverQty What the packs hold beyond `requiredQty`.
 * @property {number} outlayHT The price of the packs.
 * @property {number} costedHT The material cost that the compositions' prices allow for.
 */

/**
 * Adds up the recipes of `quoteLines`, through nested compositions.
 * @param {import('./quote').QuoteLine[]} quoteLines
 * @returns {{item: object, qty: number}[]} By name, without loss.
 */
export function listEventIngredients(quoteLines) {
  const quantitiesByItem = new Map();
  for (const line of quoteLines) {
    for (const { item, qty } of line.pricing?.ingredients ?? []) {
      addToTotal(quantitiesByItem, item, qty * line.qty);
    }
  }
  return sortByName([...quantitiesByItem.keys()]).map((item) => ({
    item,
    qty: removeNoise(quantitiesByItem.get(item)),
  }));
}

export function countStems(ingredients) {
  return sumBy(ingredients, ({ item, qty }) => (item.unit === 'stem' ? qty : 0));
}

/** @returns {ShoppingLine} */
function buildShoppingLine({ item, qty: usedQty }) {
  const requiredQty = roundUp(usedQty / (1 - item.lossPct / 100));
  const packCount = countWholePacks(requiredQty, item.unitsPerPack);
  return {
    item,
    usedQty,
    requiredQty,
    packCount,
    leftoverQty: packCount * item.unitsPerPack - requiredQty,
    outlayHT: roundMoney(packCount * (getUsualPackPrice(item) ?? 0)),
    costedHT: usedQty * item.unitCost,
  };
}

export function buildShoppingList(quoteLines) {
  const lines = listEventIngredients(quoteLines).map(buildShoppingLine);
  return {
    lines,
    outlayHT: sumBy(lines, (line) => line.outlayHT),
    costedHT: sumBy(lines, (line) => line.costedHT),
  };
}

/**
 * Returns the order line, in whole packs, that completes `orderedQty`, or null if none is needed.
 * A deleted item is never ordered.
 * @param {ShoppingLine} shoppingLine
 */
export function getMissingOrderLine({ item, requiredQty }, orderedQty = 0) {
  const packCount = countWholePacks(requiredQty - orderedQty, item.unitsPerPack);
  if (item.deleted || packCount === 0) return null;
  return { itemId: item.id, qty: packCount * item.unitsPerPack };
}

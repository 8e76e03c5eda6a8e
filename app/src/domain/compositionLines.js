import { hasRealPrice } from './itemDraft';

/**
 * @typedef {object} PricedLine
 * @property {string} id The id of the item or the sub-composition.
 * @property {number} qty
 * @property {object} [item] Both are undefined until sync delivers the record.
 * @property {object} [subComposition]
 * @property {import('./costing').Pricing | null} unitPricing One unit; null on a cycle.
 * @property {number | null} materialCost
 */

export function getLineId(line) {
  return line.itemId ?? line.subCompositionId;
}

/** @returns {PricedLine} `line` need not be among the lines of `composition`. */
export function priceLine(costing, composition, line) {
  const { id, vatRate } = composition;
  const unitPricing = costing.priceComposition({ id, vatRate, lines: [{ ...line, qty: 1 }] });
  return {
    id: getLineId(line),
    qty: line.qty,
    item: costing.itemsById.get(line.itemId),
    subComposition: costing.compositionsById.get(line.subCompositionId),
    unitPricing,
    materialCost: unitPricing && unitPricing.materialCost * line.qty,
  };
}

export function priceLines(costing, composition) {
  return composition.lines.map((line) => priceLine(costing, composition, line));
}

/** Returns the ingredients, at any depth, whose price is missing or only an estimate. */
export function listItemsToPrice(pricing) {
  return (pricing?.ingredients ?? []).map(({ item }) => item).filter((item) => !hasRealPrice(item));
}

/** Returns the compositions, other than deleted ones, that have a line of the composition `id`. */
export function listParentCompositions(compositions, id) {
  return compositions.filter(
    (composition) =>
      !composition.deleted && composition.lines.some((line) => line.subCompositionId === id),
  );
}

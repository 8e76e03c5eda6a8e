import { createCosting } from './costing';
import { getChangePct, getUnitCost } from './prices';
import { removeNoise, roundMoney, roundUp } from './rounding';
import { addTax, removeTax } from './tax';

const WHOLE_PRICE_MINIMUM = 100;

/** Rounds up to the next 0.50, or to a whole amount from WHOLE_PRICE_MINIMUM. */
function roundUpPrice(priceTTC) {
  const step = priceTTC < WHOLE_PRICE_MINIMUM ? 0.5 : 1;
  return roundUp(priceTTC / step) * step;
}

/** A margin from an incomplete cost is not worth restoring, so the pricing method applies then. */
function getRestoredPriceHT(before, after) {
  const isCostKnown = !before.hasMissingPrice && before.totalCost > 0;
  if (!isCostKnown) return Math.max(after.priceHT, after.computedPriceHT);
  return (before.priceHT * after.totalCost) / before.totalCost;
}

/** Returns the rounded price that restores the margin rate, or null if it is the current one. */
function suggestPrice(before, after) {
  const restoredPriceTTC = addTax(getRestoredPriceHT(before, after), after.vatRate);
  const priceTTC = roundUpPrice(restoredPriceTTC);
  const currentPriceTTC = roundMoney(after.priceTTC);
  const isUseful = roundMoney(restoredPriceTTC) > currentPriceTTC || priceTTC < currentPriceTTC;
  return isUseful ? { priceTTC, priceHT: removeTax(priceTTC, after.vatRate) } : null;
}

function getMarginChange({ before, after }) {
  return removeNoise((after.marginAfterLabourPct ?? 0) - (before.marginAfterLabourPct ?? 0));
}

function getCostChangePct({ before, after }) {
  return getChangePct(before.totalCost, after.totalCost) ?? 0;
}

function compareImpacts(left, right) {
  return (
    getMarginChange(left) - getMarginChange(right) ||
    getCostChangePct(right) - getCostChangePct(left)
  );
}

/**
 * Returns the products whose cost moved by a cent or more: the largest fall of margin rate first,
 * then the largest rise of cost. Only a product with a price override has a `suggestion`.
 * @param {ReturnType<typeof createCosting>} costing At the current prices.
 * @param {Record<string, import('./prices').PriceEntry | null>} previousPrices By item id, for the
 *   items whose price changed.
 * @returns {{composition: object, before: import('./costing').Pricing,
 *   after: import('./costing').Pricing, suggestion: {priceHT: number, priceTTC: number} | null}[]}
 */
export function listPriceImpacts(costing, previousPrices) {
  const previousItems = costing.items.map((item) => {
    const price = previousPrices[item.id];
    if (price === undefined) return item;
    return { ...item, price, unitCost: getUnitCost(price, item.lossPct) };
  });
  const previousCosting = createCosting({ ...costing, items: previousItems });

  return costing
    .priceAllCompositions()
    .filter(({ kind, pricing }) => kind === 'product' && pricing)
    .map(({ pricing: after, ...composition }) => {
      const before = previousCosting.priceComposition(composition);
      const suggestion = composition.priceOverrideHT === null ? null : suggestPrice(before, after);
      return { composition, before, after, suggestion };
    })
    .filter(({ before, after }) => roundMoney(before.totalCost) !== roundMoney(after.totalCost))
    .sort(compareImpacts);
}

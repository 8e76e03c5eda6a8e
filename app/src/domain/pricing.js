import { addTax, getVatRate } from './tax';

const PRICING_METHODS = {
  coefficient: { isValid: (value) => value >= 1, toCoefficient: (value) => value },
  markup: { isValid: (value) => value >= 0, toCoefficient: (value) => 1 + value / 100 },
  grossMargin: {
    isValid: (value) => value >= 0 && value < 100,
    toCoefficient: (value) => 1 / (1 - value / 100),
  },
};

export function isValidPricingValue(pricingMethod, pricingValue) {
  return PRICING_METHODS[pricingMethod].isValid(pricingValue);
}

/** The factor from cost to price HT under the shop's pricing method. */
export function getCoefficient({ pricingMethod, pricingValue }) {
  return PRICING_METHODS[pricingMethod].toCoefficient(pricingValue);
}

export function getCategoryCoefficient(settings, category) {
  return settings.categoryCoefficients?.[category] ?? getCoefficient(settings);
}

/** Returns `margin` as a percentage of `amountHT`, or null when that is not positive. */
export function getMarginPct(margin, amountHT) {
  return amountHT > 0 ? (margin / amountHT) * 100 : null;
}

/**
 * Prices a composition from its costs. Nothing is rounded.
 * @param {object} costs
 * @param {Record<string, number>} costs.materialCostByCategory
 * @param {number} costs.labourMinutes
 * @param {number | null} [costs.priceOverrideHT]
 * @param {number | null} [costs.vatRate]
 */
export function calculatePrice(costs, settings) {
  const labourCost = (costs.labourMinutes / 60) * settings.labourRatePerHour;
  let materialCost = 0;
  let markedUpCost = labourCost * getCoefficient(settings);
  for (const [category, cost] of Object.entries(costs.materialCostByCategory)) {
    materialCost += cost;
    markedUpCost += cost * getCategoryCoefficient(settings, category);
  }
  const totalCost = materialCost + labourCost;
  const designFee = (markedUpCost * settings.designFeePct) / 100;
  const computedPriceHT = markedUpCost + designFee;
  const priceHT = costs.priceOverrideHT ?? computedPriceHT;
  const vatRate = getVatRate(settings, costs.vatRate);
  return {
    materialCostByCategory: costs.materialCostByCategory,
    materialCost,
    labourCost,
    totalCost,
    designFee,
    computedPriceHT,
    priceHT,
    vatRate,
    priceTTC: addTax(priceHT, vatRate),
    margin: priceHT - materialCost,
    marginPct: getMarginPct(priceHT - materialCost, priceHT),
    marginAfterLabour: priceHT - totalCost,
    marginAfterLabourPct: getMarginPct(priceHT - totalCost, priceHT),
  };
}

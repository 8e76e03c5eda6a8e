import { ITEM_CATEGORIES } from './itemDraft';
import { getCategoryCoefficient, getCoefficient } from './pricing';
import { roundMoney } from './rounding';

/**
 * Splits the marked-up cost, before the design fee, into its non-zero parts. Materials form one
 * part unless the shop has category coefficients.
 * @param {import('./costing').Pricing} pricing
 * @returns {{key: string, cost: number, coefficient: number, amountHT: number}[]} `key` is a
 *   category, `materials` or `labour`.
 */
export function listPriceParts(pricing, settings) {
  const coefficient = getCoefficient(settings);
  const materialParts = settings.categoryCoefficients
    ? ITEM_CATEGORIES.map((category) => ({
        key: category,
        cost: pricing.materialCostByCategory[category],
        coefficient: getCategoryCoefficient(settings, category),
      }))
    : [{ key: 'materials', cost: pricing.materialCost, coefficient }];
  return [...materialParts, { key: 'labour', cost: pricing.labourCost, coefficient }]
    .filter((part) => part.cost > 0)
    .map((part) => ({ ...part, amountHT: part.cost * part.coefficient }));
}

/** The tax as the difference of the two rounded prices, so that the three amounts add up. */
export function getDisplayedTax({ priceHT, priceTTC }) {
  return roundMoney(roundMoney(priceTTC) - roundMoney(priceHT));
}

/** The factors from total cost to both prices, or null when nothing has a cost. */
export function getEffectiveCoefficients({ totalCost, priceHT, priceTTC }) {
  if (totalCost === 0) return null;
  return { coefficientHT: priceHT / totalCost, coefficientTTC: priceTTC / totalCost };
}

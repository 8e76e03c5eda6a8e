import { roundMoney, roundUp } from './rounding';
import { addTax } from './tax';

const HALF_CENT = 0.005;

/**
 * Compares a customer's budget with the calculated price. A price override is ignored, since it
 * would not move as stems are added.
 * @param {import('./costing').Pricing} pricing
 */
export function calculateBudget(pricing, budgetTTC) {
  const spentTTC = addTax(pricing.computedPriceHT, pricing.vatRate);
  const limitTTC = roundMoney(budgetTTC);

  /**
   * Returns how many more units keep the price, rounded to the cent, within the budget.
   * @param {import('./costing').Pricing} unitPricing One unit, at the composition's tax rate.
   * @returns {number | null} null for a unit that costs nothing.
   */
  function countFittingUnits(unitPricing) {
    if (unitPricing.priceTTC === 0) return null;
    const firstExcessCount = roundUp((limitTTC + HALF_CENT - spentTTC) / unitPricing.priceTTC);
    return Math.max(0, firstExcessCount - 1);
  }

  return {
    limitTTC,
    remainingTTC: roundMoney(limitTTC - roundMoney(spentTTC)),
    countFittingUnits,
  };
}

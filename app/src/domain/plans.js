import { roundDown } from './rounding';

const MONTH_COUNTS = { month: 1, year: 12 };

/** @param {import('../services/unavailableBilling').Plan} plan */
export function getMonthlyPrice(plan) {
  return plan.price / MONTH_COUNTS[plan.period];
}

/** The saving of `plan` over the dearest of `plans`, rounded down so that it is never overstated. */
export function getSavingPct(plan, plans) {
  const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  return roundDown((1 - getMonthlyPrice(plan) / highestMonthlyPrice) * 100);
}

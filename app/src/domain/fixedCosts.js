import { sumBy } from './collections';

const PERIODS_PER_YEAR = { week: 52, month: 12, quarter: 4, year: 1 };

/** Converts each line to a yearly amount, and returns the share of one period of `periodKind`. */
export function sumFixedCosts(fixedCosts, periodKind) {
  const yearlyTotal = sumBy(fixedCosts, (cost) => cost.amount * PERIODS_PER_YEAR[cost.frequency]);
  return yearlyTotal / PERIODS_PER_YEAR[periodKind];
}

import { sumBy } from './collections';
import { roundTo } from './rounding';

/** Rounds `amounts` so that each running total equals the exact running total, rounded. */
export function roundCumulatively(amounts, decimals = 2) {
  let runningTotal = 0;
  return amounts.map((amount) => {
    const previousTotal = roundTo(runningTotal, decimals);
    runningTotal += amount;
    return roundTo(roundTo(runningTotal, decimals) - previousTotal, decimals);
  });
}

/** Splits `amount` in proportion to `weights`, into rounded shares that add up to it exactly. */
export function allocateAmount(amount, weights, decimals = 2) {
  const totalWeight = sumBy(weights, (weight) => weight);
  if (amount === 0 || totalWeight === 0) return weights.map(() => 0);
  const exactShares = weights.map((weight) => (amount * weight) / totalWeight);
  return roundCumulatively(exactShares, decimals);
}

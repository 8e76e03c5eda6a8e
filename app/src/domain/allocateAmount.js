import { sumBy } from './collections';
import { roundMoney } from './rounding';

/** Splits `amount` in proportion to `weights`, into whole cents that add up to it exactly. */
export function allocateAmount(amount, weights) {
  const totalWeight = sumBy(weights, (weight) => weight);
  if (totalWeight === 0) return weights.map(() => 0);

  let cumulativeWeight = 0;
  let allocatedAmount = 0;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    const share = roundMoney(
      roundMoney((amount * cumulativeWeight) / totalWeight) - allocatedAmount,
    );
    allocatedAmount += share;
    return share;
  });
}

import { sumFixedCosts } from '../../domain/fixedCosts';
import { listFixedCosts } from '../fixedCostRepository';

/** Returns the lines, largest first and each with its `monthlyAmount`, and their `totals`. */
export async function loadFixedCosts(db) {
  const fixedCosts = await listFixedCosts(db);
  return {
    fixedCosts: fixedCosts
      .map((cost) => ({ ...cost, monthlyAmount: sumFixedCosts([cost], 'month') }))
      .sort((left, right) => right.monthlyAmount - left.monthlyAmount),
    totals: {
      week: sumFixedCosts(fixedCosts, 'week'),
      month: sumFixedCosts(fixedCosts, 'month'),
      year: sumFixedCosts(fixedCosts, 'year'),
    },
  };
}

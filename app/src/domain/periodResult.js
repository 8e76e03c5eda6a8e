import { sumFixedCosts } from './fixedCosts';
import { calculateGauge } from './gauge';
import { calculateNetInPocket } from './netInPocket';
import { summarizeSales } from './salesSummary';

/** Returns each line of the net in pocket, with the sales multiplied by `salesFactor`. */
function buildStatement({ sales, fixedCosts, salesFactor }, settings) {
  const salesHT = sales.salesHT * salesFactor;
  const margin = sales.margin * salesFactor;
  return {
    salesHT,
    materialCost: sales.materialCost * salesFactor,
    estimatedCost: sales.estimatedCost * salesFactor,
    margin,
    fixedCosts,
    ...calculateNetInPocket({ salesHT, margin, fixedCosts }, settings),
  };
}

/**
 * The gauge and the net in pocket of one period. `projectedStatement` is null without sales, and
 * from the period's last day on.
 * @param {object} input
 * @param {import('./salesSummary').SalesTotals[]} input.dailyTotals Each with its `date`.
 */
export function calculatePeriodResult({ period, today, dailyTotals, fixedCostLines, settings }) {
  const sales = summarizeSales(dailyTotals, settings);
  const fixedCosts = sumFixedCosts(fixedCostLines, period.kind);
  const gauge = calculateGauge({ period, today, days: sales.groups, fixedCosts });
  const salesFactor = gauge.dayCount / gauge.elapsedDayCount;
  const canProject = sales.saleCount > 0 && today < period.end;
  return {
    period,
    isPast: today > period.end,
    hasFixedCosts: fixedCosts > 0,
    estimatedSharePct: sales.estimatedSharePct,
    gauge,
    statement: buildStatement({ sales, fixedCosts, salesFactor: 1 }, settings),
    projectedStatement: canProject
      ? buildStatement({ sales, fixedCosts, salesFactor }, settings)
      : null,
  };
}

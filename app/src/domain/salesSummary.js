import { sumBy } from './collections';
import { getCoefficient } from './pricing';

/**
 * The totals of a group of sales, such as one day's.
 * @typedef {object} SalesTotals
 * @property {number} saleCount
 * @property {number} totalTTC
 * @property {number} salesHT
 * @property {number} materialCost Of the linked sales.
 * @property {number} costedSalesHT The part of `salesHT` that has a material cost above 0.
 * @property {number} unlinkedSalesHT The part whose cost is unknown. Refunds have no cost.
 */

function getCostRatio(groups, settings) {
  const costedSalesHT = sumBy(groups, (group) => group.costedSalesHT);
  if (costedSalesHT > 0) return sumBy(groups, (group) => group.materialCost) / costedSalesHT;
  return 1 / (getCoefficient(settings) * (1 + settings.designFeePct / 100));
}

/** The share of sales whose cost is estimated, in percent. */
export function getEstimatedSharePct({ salesHT, unlinkedSalesHT }) {
  return salesHT > 0 ? Math.min(100, (unlinkedSalesHT / salesHT) * 100) : 0;
}

/**
 * Adds up a period's sales. The cost of unlinked sales is estimated from the linked ones, or from
 * the pricing method when there are none.
 * @param {SalesTotals[]} groups Returned under `groups`, each with its `margin`.
 */
export function summarizeSales(groups, settings) {
  const costRatio = getCostRatio(groups, settings);
  const sumField = (field) => sumBy(groups, (group) => group[field]);
  const getMargin = (group) =>
    group.salesHT - group.materialCost - group.unlinkedSalesHT * costRatio;
  const salesHT = sumField('salesHT');
  const unlinkedSalesHT = sumField('unlinkedSalesHT');
  return {
    saleCount: sumField('saleCount'),
    totalTTC: sumField('totalTTC'),
    salesHT,
    materialCost: sumField('materialCost'),
    unlinkedSalesHT,
    estimatedCost: unlinkedSalesHT * costRatio,
    estimatedSharePct: getEstimatedSharePct({ salesHT, unlinkedSalesHT }),
    margin: sumBy(groups, getMargin),
    groups: groups.map((group) => ({ ...group, margin: getMargin(group) })),
  };
}

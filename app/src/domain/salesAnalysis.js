import { shiftDate } from './calendar';
import { addToTotal } from './collections';
import { getMarginPct } from './pricing';
import { removeNoise } from './rounding';
import { summarizeSales } from './salesSummary';

/** Splits the sales with no composition into those of unknown cost and the rest. */
function listUnrankedGroups(summary) {
  const group = summary.groups.find(({ compositionId }) => compositionId === null);
  if (!group) return [];
  const unlinkedMargin =
    group.margin - (group.salesHT - group.unlinkedSalesHT - group.materialCost);
  return [
    {
      kind: 'other',
      salesHT: group.salesHT - group.unlinkedSalesHT,
      margin: group.margin - unlinkedMargin,
    },
    { kind: 'unlinked', salesHT: group.unlinkedSalesHT, margin: unlinkedMargin },
  ].filter(({ salesHT, margin }) => removeNoise(salesHT) !== 0 || removeNoise(margin) !== 0);
}

/**
 * Ranks compositions by total margin. The margins of `ranking` and `unrankedGroups` add up to
 * `margin`, which is the gauge's.
 * @param {import('./salesSummary').SalesTotals[]} compositionTotals Each with its `compositionId`.
 */
export function rankCompositions(compositionTotals, settings) {
  const summary = summarizeSales(compositionTotals, settings);
  const { saleCount, salesHT, margin } = summary;
  const ranking = summary.groups
    .filter(({ compositionId }) => compositionId !== null)
    .map((group) => ({ ...group, marginPct: getMarginPct(group.margin, group.salesHT) }))
    .sort((first, second) => second.margin - first.margin);
  return {
    saleCount,
    salesHT,
    margin,
    marginPct: getMarginPct(margin, salesHT),
    ranking,
    unrankedGroups: listUnrankedGroups(summary),
  };
}

/** Returns `{date, margin}` for each day of `period`, or for each month of a year. */
export function buildMarginSeries(period, dailyTotals, settings) {
  const getBucketDate = (date) => (period.kind === 'year' ? `${date.slice(0, 7)}-01` : date);
  const margins = new Map();
  for (let date = period.start; date <= period.end; date = shiftDate(date, 1)) {
    margins.set(getBucketDate(date), 0);
  }
  for (const day of summarizeSales(dailyTotals, settings).groups) {
    addToTotal(margins, getBucketDate(day.date), day.margin);
  }
  return Array.from(margins, ([date, margin]) => ({ date, margin }));
}

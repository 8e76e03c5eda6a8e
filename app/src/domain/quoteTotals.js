import { getMoneyDecimals } from '../constants/currencies';
import { allocateAmount } from './allocateAmount';
import { groupBy, sumBy } from './collections';
import { roundMoney, roundTo } from './rounding';

/**
 * @typedef {object} TaxGroup The lines that share a tax rate.
 * @property {number} vatRate
 * @property {object[]} lines
 * @property {number} baseHT After the group's share of the discount.
 * @property {number} taxAmount
 */

function getSubtotalHT(lines) {
  return roundMoney(sumBy(lines, (line) => line.totalHT));
}

function getDiscountHT({ discountKind, discountValue }, subtotalHT, decimals) {
  const amount = discountKind === 'percent' ? (subtotalHT * discountValue) / 100 : discountValue;
  return Math.min(roundTo(amount, decimals), subtotalHT);
}

/** @returns {TaxGroup[]} Lowest rate first. */
function listTaxGroups(lines, discountHT, decimals) {
  const groups = [...groupBy(lines, (line) => line.vatRate)].sort(
    ([left], [right]) => left - right,
  );
  const subtotals = groups.map(([, groupLines]) => getSubtotalHT(groupLines));
  const discounts = allocateAmount(discountHT, subtotals, decimals);
  return groups.map(([vatRate, groupLines], index) => {
    const baseHT = roundTo(subtotals[index] - discounts[index], decimals);
    const taxAmount = roundTo((baseHT * vatRate) / 100, decimals);
    return { vatRate, lines: groupLines, baseHT, taxAmount };
  });
}

/**
 * Adds up a quote in the decimals that `currency` prints, so that its printed amounts add up too.
 * The result has the event's `lines`, each with its `totalHT`.
 * @param {object} event Each of its `lines` must have a `unitPriceHT` and a `vatRate`.
 */
export function calculateQuoteTotals(event, currency) {
  const decimals = getMoneyDecimals(currency);
  const lines = event.lines.map((line) => ({
    ...line,
    totalHT: roundTo(line.qty * line.unitPriceHT, decimals),
  }));
  const subtotalHT = getSubtotalHT(lines);
  const discountHT = getDiscountHT(event, subtotalHT, decimals);
  const totalHT = roundTo(subtotalHT - discountHT, decimals);
  const taxGroups = listTaxGroups(lines, discountHT, decimals);
  const totalTTC = roundTo(totalHT + sumBy(taxGroups, (group) => group.taxAmount), decimals);
  return { lines, subtotalHT, discountHT, totalHT, taxGroups, totalTTC };
}

/** Returns each line with `totalTTC`, its share of the quote's total after discount. */
export function allocateTotalToLines({ taxGroups }, currency) {
  return taxGroups.flatMap(({ lines, baseHT, taxAmount }) => {
    const weights = lines.map((line) => line.totalHT);
    const shares = allocateAmount(baseHT + taxAmount, weights, getMoneyDecimals(currency));
    return lines.map((line, index) => ({ ...line, totalTTC: shares[index] }));
  });
}

export function hasTax({ taxGroups }) {
  return taxGroups.some((group) => group.vatRate > 0);
}

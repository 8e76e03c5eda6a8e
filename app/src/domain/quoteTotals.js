import { allocateAmount } from './allocateAmount';
import { groupBy, sumBy } from './collections';
import { roundMoney } from './rounding';

/**
 * @typedef {object} TaxGroup The lines that share a tax rate.
 * @property {number} vatRate
 * @property {object[]} lines
 * @property {number} baseHT After the group's share of the discount.
 * @property {number} taxAmount
 */

export function getLineTotalHT({ qty, unitPriceHT }) {
  return roundMoney(qty * unitPriceHT);
}

function getSubtotalHT(lines) {
  return roundMoney(sumBy(lines, getLineTotalHT));
}

function getDiscountHT({ discountKind, discountValue }, subtotalHT) {
  const amount = discountKind === 'percent' ? (subtotalHT * discountValue) / 100 : discountValue;
  return Math.min(roundMoney(amount), subtotalHT);
}

/** @returns {TaxGroup[]} Lowest rate first. */
function listTaxGroups(lines, discountHT) {
  const groups = [...groupBy(lines, (line) => line.vatRate)].sort(
    ([left], [right]) => left - right,
  );
  const subtotals = groups.map(([, groupLines]) => getSubtotalHT(groupLines));
  const discounts = allocateAmount(discountHT, subtotals);
  return groups.map(([vatRate, groupLines], index) => {
    const baseHT = roundMoney(subtotals[index] - discounts[index]);
    return { vatRate, lines: groupLines, baseHT, taxAmount: roundMoney((baseHT * vatRate) / 100) };
  });
}

/**
 * Adds up a quote in whole cents, so that its printed amounts add up too.
 * @param {object} event Each of its `lines` must have a `unitPriceHT` and a `vatRate`.
 */
export function calculateQuoteTotals(event) {
  const subtotalHT = getSubtotalHT(event.lines);
  const discountHT = getDiscountHT(event, subtotalHT);
  const totalHT = roundMoney(subtotalHT - discountHT);
  const taxGroups = listTaxGroups(event.lines, discountHT);
  const totalTTC = roundMoney(totalHT + sumBy(taxGroups, (group) => group.taxAmount));
  return { subtotalHT, discountHT, totalHT, taxGroups, totalTTC };
}

/** Returns each line with `totalTTC`, its share of the quote's total after discount. */
export function allocateTotalToLines({ taxGroups }) {
  return taxGroups.flatMap(({ lines, baseHT, taxAmount }) => {
    const shares = allocateAmount(baseHT + taxAmount, lines.map(getLineTotalHT));
    return lines.map((line, index) => ({ ...line, totalTTC: shares[index] }));
  });
}

export function hasTax({ taxGroups }) {
  return taxGroups.some((group) => group.vatRate > 0);
}

import { roundMoney, roundTo } from '../../domain/rounding';
import { isIncludedTaxRow } from './fields/readTotals';
import { TAX_LABEL } from './vocabulary';

const MAXIMUM_RELATIVE_GAP = 0.25;

/**
 * Tells whether the printed amounts include tax: they add up to the total with tax or, should a
 * line be missing, exceed the total before tax of an invoice that says "of which VAT".
 */
export function isTaxIncluded(sum, { totalHT, taxAmount, totalTTC }, summaryRows) {
  const taxRows = summaryRows.filter(({ key }) => TAX_LABEL.test(key));
  if (!(taxAmount > 0) || taxRows.length === 0) return false;
  const saysIncluded = taxRows.some(isIncludedTaxRow);
  return (
    Math.abs(sum - totalTTC) < MAXIMUM_RELATIVE_GAP * taxAmount ||
    (saysIncluded && sum > totalHT + MAXIMUM_RELATIVE_GAP * taxAmount)
  );
}

/** Reads the rows of a tax summary, such as "A TVA 10 % 18,78". */
function listTaxRates(rows) {
  return rows.flatMap(({ tokens, key }) => {
    const rate = tokens.find((token) => token.number?.isPercent)?.number.value;
    const code = tokens.find((token) => /^[a-z\d]\W?$/.test(token.key))?.key[0];
    return rate !== undefined && (code || TAX_LABEL.test(key)) ? { code, rate } : [];
  });
}

/**
 * Converts tax-included lines or charges to amounts before tax. Each takes the rate of its own row
 * or of its tax code or, failing those, the invoice's average rate.
 */
export function removeIncludedTax(entries, totals, summaryRows) {
  const rates = listTaxRates(summaryRows);
  const averageRate = (100 * totals.taxAmount) / totals.totalHT;
  return entries.map((entry) => {
    const { rate, code } = entry.taxMark;
    const codeRate = code && rates.find((candidate) => candidate.code === code)?.rate;
    const divisor = 1 + (rate ?? codeRate ?? averageRate) / 100;
    const converted = { ...entry, totalHT: roundMoney(entry.totalHT / divisor) };
    if ('unitPriceHT' in entry) converted.unitPriceHT = roundTo(entry.unitPriceHT / divisor, 4);
    return converted;
  });
}

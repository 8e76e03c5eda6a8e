import { roundTo } from '../../../domain/rounding';
import { matchesTaxRate } from '../values/taxRates';

const RATE_STEPS = [1, 0.5, 0.25, 0.1, 0.125, 0.05, 0.01];
const MAX_REUSED_RATE_COUNT = 12;

function findSimplestRate(netAmount, tax) {
  const exactRate = (100 * tax) / netAmount;
  const rates = RATE_STEPS.map((step) => roundTo(roundTo(exactRate / step) * step, 3));
  return rates.find((rate) => matchesTaxRate(netAmount, tax, rate)) ?? roundTo(exactRate, 3);
}

/**
 * Derives a rate for each line that has a tax amount only. Rounding to the cent blurs the rate of
 * a small line, so the rates of larger lines are tried first.
 * @param {Array<{ total: number, tax?: number, vatRate?: number }>} pricedLines
 * @returns {Map<object, number>} The rate by element of `pricedLines`.
 */
export function deriveVatRates(pricedLines) {
  const taxedLines = pricedLines
    .filter(({ total, tax, vatRate }) => vatRate === undefined && total > 0 && tax <= total / 2)
    .sort((left, right) => right.total - left.total);
  const rateByLine = new Map();
  const fileRates = [];
  for (const pricedLine of taxedLines) {
    const { total, tax } = pricedLine;
    let rate = fileRates.find((candidate) => matchesTaxRate(total - tax, tax, candidate));
    if (rate === undefined) {
      rate = findSimplestRate(total - tax, tax);
      if (fileRates.length < MAX_REUSED_RATE_COUNT) fileRates.push(rate);
    }
    rateByLine.set(pricedLine, rate);
  }
  return rateByLine;
}

import { sumBy } from '../../../domain/collections';
import { getLineTotal } from '../../../domain/purchases';
import { removeNoise, roundMoney } from '../../../domain/rounding';

// A printed amount is rounded to the cent, and so may differ from ours by half of one.
const ROUNDING_ERROR = 0.005;

export function getEntryTotal({ line, printedLine }) {
  return roundMoney(line ? getLineTotal(line) : printedLine.totalHT);
}

function getStatus(review, difference, skippedTotal) {
  if (review.printedTotal === null) return 'unknown';
  const amountCount = review.entries.length + review.surcharges.length;
  const isNegligible = (amount) => removeNoise(Math.abs(amount)) <= amountCount * ROUNDING_ERROR;
  if (isNegligible(difference)) return 'matching';
  if (isNegligible(difference + skippedTotal)) return 'matchingWithSkipped';
  return difference < 0 ? 'under' : 'over';
}

/**
 * Compares the kept entries and the surcharges with the printed total.
 * @param {import('./review').Review} review
 * @returns {{subtotal: number, difference: number, taxAmount: number | null, priceFactor: number,
 *   total: number, status: 'matching' | 'matchingWithSkipped' | 'under' | 'over' | 'unknown'}}
 *   A purchase of only part of the invoice gets that share of `taxAmount`. `priceFactor` spreads it
 *   over the prices of a shop that is not registered for VAT, and is 1 otherwise.
 */
export function getReviewTotals(review) {
  const { entries, surcharges, printedTotal, isVatRegistered } = review;
  const keptTotal = sumBy(entries, (entry) => (entry.isSkipped ? 0 : getEntryTotal(entry)));
  const skippedTotal = sumBy(entries, getEntryTotal) - keptTotal;
  const subtotal = roundMoney(keptTotal + sumBy(surcharges, ({ amount }) => amount));
  const difference = roundMoney(subtotal - (printedTotal ?? subtotal));
  const status = getStatus(review, difference, skippedTotal);

  const isPartial = status !== 'matching' && difference < 0 && printedTotal > 0;
  const taxShare = isPartial ? Math.max(subtotal, 0) / printedTotal : 1;
  const taxAmount = review.taxAmount === null ? null : roundMoney(review.taxAmount * taxShare);
  const isTaxSpread = !isVatRegistered && taxAmount > 0 && subtotal > 0;
  const priceFactor = isTaxSpread ? 1 + taxAmount / subtotal : 1;
  const total = roundMoney(subtotal * priceFactor);
  return { subtotal, difference, status, taxAmount, priceFactor, total };
}

/** Makes a stored price (or null) comparable with the printed ones, which lack the spread tax. */
export function removeSpreadTax(price, { priceFactor }) {
  return price && { ...price, packPrice: price.packPrice / priceFactor };
}

import { listVatRates, matchesTaxRate } from '../values/taxRates';
import { getValue, sumValues } from './sampleLines';

/** @typedef {ReturnType<typeof createLineFormulas>} LineFormulas */

/** Gives a sample line's tax and discount, whether the file has them as amounts or as rates. */
export function createLineFormulas({ taxes, rate, discounts, discountPercent, country }) {
  function getTax(line, netAmount) {
    return taxes.length > 0 ? sumValues(line, taxes) : (netAmount * getValue(line, rate)) / 100;
  }

  function getDiscount(line, amount) {
    if (discounts.length > 0) return sumValues(line, discounts);
    return (amount * getValue(line, discountPercent)) / 100;
  }

  /** Whether the line's tax is its own rate, or one of the country's, applied to `netAmount`. */
  function fitsNetAmount(line, netAmount) {
    const rates = getValue(line, rate) > 0 ? [getValue(line, rate)] : listVatRates(country);
    return rates.some((value) => matchesTaxRate(netAmount, sumValues(line, taxes), value));
  }

  function fitsTax(line, amount) {
    return fitsNetAmount(line, amount) || fitsNetAmount(line, amount - sumValues(line, taxes));
  }

  return {
    getTax,
    getDiscount,
    fitsNetAmount,
    fitsTax,
    hasTaxAmount: taxes.length > 0,
    taxColumnIndex: taxes[0]?.index ?? Infinity,
    hasRate: Boolean(rate),
    hasTax: taxes.length > 0 || Boolean(rate),
  };
}

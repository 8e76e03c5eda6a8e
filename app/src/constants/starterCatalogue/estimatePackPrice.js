// Rough units per euro. They only give an estimate its order of magnitude, and are never shown.
// prettier-ignore
const UNITS_PER_EURO = {
  EUR: 1, USD: 1.15, GBP: 0.87, CHF: 0.95, CAD: 1.6, AUD: 1.7, NZD: 1.9, SEK: 11, NOK: 11.5,
  DKK: 7.5, ISK: 145, PLN: 4.3, CZK: 25, HUF: 390, RON: 5, MAD: 11, TND: 3.4, XOF: 656, XAF: 656,
  XPF: 119, MUR: 52, ZAR: 20, AED: 4.2, ILS: 3.8, INR: 100, SGD: 1.5, HKD: 9, JPY: 175, KRW: 1650,
  MXN: 21, BRL: 6.3,
};

const SIGNIFICANT_DIGITS = 3;

/** Converts `euroPrice` to `currency`, to 3 significant digits. Null with no rough rate. */
export function estimatePackPrice(euroPrice, currency) {
  const rate = UNITS_PER_EURO[currency];
  return rate ? Number((euroPrice * rate).toPrecision(SIGNIFICANT_DIGITS)) : null;
}

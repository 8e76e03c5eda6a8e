const RATES_BY_COUNTRY = {
  AT: [10, 13, 20],
  AU: [10],
  BE: [6, 12, 21],
  CH: [2.6, 3.8, 8.1],
  DE: [7, 19],
  DK: [25],
  ES: [4, 10, 21],
  FR: [2.1, 5.5, 8.5, 10, 20],
  GB: [5, 20],
  IE: [9, 13.5, 23],
  IT: [4, 5, 10, 22],
  LU: [3, 8, 14, 17],
  NL: [9, 21],
  NO: [12, 15, 25],
  NZ: [15],
  PT: [6, 13, 23],
  SE: [6, 12, 25],
};

export const KNOWN_VAT_RATES = [...new Set(Object.values(RATES_BY_COUNTRY).flat())];

/** Countries whose shelf prices exclude a tax that varies from place to place. */
export const SALES_TAX_COUNTRIES = ['US', 'CA'];

export function listVatRates(country) {
  return RATES_BY_COUNTRY[country] ?? KNOWN_VAT_RATES;
}

/** Whether `tax` is `rate` percent of `netAmount`, given that both were rounded to the cent. */
export function matchesTaxRate(netAmount, tax, rate) {
  return Math.abs((netAmount * rate) / 100 - tax) <= 0.0051 * (1 + rate / 100);
}

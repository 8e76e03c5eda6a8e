import { getCountry } from '../constants/countries';

// An invoice that rounds the tax of each line can be a few cents from the tax of its total.
const TAX_TOLERANCE = 0.05;

/** Returns the shop's or the country's rate that explains `tax`, or null for mixed rates. */
export function findPurchaseVatRate({ amountHT, tax }, settings) {
  if (tax === null) return null;
  const country = getCountry(settings.country);
  const rates = [0, settings.vatRate, country?.flowerVatRate, country?.standardVatRate];
  const explainsTax = (rate) => Math.abs((amountHT * rate) / 100 - tax) <= TAX_TOLERANCE;
  return rates.filter(Number.isFinite).find(explainsTax) ?? null;
}

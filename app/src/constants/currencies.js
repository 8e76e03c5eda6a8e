import { CURRENCY_ROWS } from './currencyData';

const ZERO_DECIMAL_CODES = new Set(
  CURRENCY_ROWS.filter(([, , , decimals]) => decimals === 0).map(([code]) => code),
);

/**
 * @param {'en' | 'fr'} language
 * @returns {{code: string, name: string}[]} Every currency, sorted by code.
 */
export function listCurrencies(language) {
  return CURRENCY_ROWS.map(([code, en, fr]) => ({ code, name: { en, fr }[language] }));
}

/** The number of decimals that amounts show: 0 for a currency without a minor unit, otherwise 2. */
export function getMoneyDecimals(currencyCode) {
  return ZERO_DECIMAL_CODES.has(currencyCode) ? 0 : 2;
}

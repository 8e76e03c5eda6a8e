import { COUNTRY_ROWS } from './countryData';

/**
 * @typedef {object} Country Editable suggestions. A rate is null where the user must be asked.
 * @property {string} code ISO 3166-1 alpha-2.
 * @property {string} currency ISO 4217.
 * @property {0 | 1 | 6} weekStartsOn Sunday, Monday or Saturday.
 * @property {number | null} flowerVatRate
 * @property {number | null} standardVatRate
 * @property {number | null} chargeRate Contributions in percent of profit, without income tax.
 * @property {number | null} turnoverChargeRate Rate of the optional regime that charges on
 *   turnover instead of profit (the French micro-entreprise).
 * @property {boolean} isSouthern
 */

const UNKNOWN_RATES = {
  flowerVatRate: null,
  standardVatRate: null,
  chargeRate: null,
  turnoverChargeRate: null,
};

// Compiled in January 2027 from secondary sources. US and Canadian rates depend on the region.
const RATES_BY_COUNTRY = {
  FR: { flowerVatRate: 10, standardVatRate: 20, chargeRate: 31, turnoverChargeRate: 12.3 },
  BE: { flowerVatRate: 6, standardVatRate: 21, chargeRate: 20.5 },
  CH: { flowerVatRate: 2.6, standardVatRate: 8.1, chargeRate: 10 },
  LU: { flowerVatRate: 8, standardVatRate: 17 },
  DE: { flowerVatRate: 7, standardVatRate: 19 },
  AT: { flowerVatRate: 13, standardVatRate: 20 },
  NL: { flowerVatRate: 9, standardVatRate: 21 },
  ES: { flowerVatRate: 10, standardVatRate: 21 },
  IT: { flowerVatRate: 10, standardVatRate: 22 },
  PT: { flowerVatRate: 6, standardVatRate: 23 },
  IE: { flowerVatRate: 13.5, standardVatRate: 23 },
  GB: { flowerVatRate: 20, standardVatRate: 20, chargeRate: 6 },
  US: { chargeRate: 14.13 },
  AU: { flowerVatRate: 10, standardVatRate: 10 },
  NZ: { flowerVatRate: 15, standardVatRate: 15 },
};

const VAT = { en: 'VAT', fr: 'TVA' };
const GST = { en: 'GST', fr: 'TPS' };
const TAX_NAMES_BY_COUNTRY = {
  US: { en: 'sales tax', fr: 'taxe de vente' },
  CA: { en: 'GST/HST', fr: 'TPS/TVH' },
  AU: GST,
  NZ: GST,
  IN: GST,
  SG: GST,
  JE: GST,
};

function createCountry([code, englishName, frenchName, currency, weekStartsOn, hemisphere]) {
  return {
    code,
    names: { en: englishName, fr: frenchName },
    currency,
    weekStartsOn,
    isSouthern: hemisphere === 'S',
    ...UNKNOWN_RATES,
    ...RATES_BY_COUNTRY[code],
  };
}

const COUNTRIES_BY_CODE = new Map(COUNTRY_ROWS.map((row) => [row[0], createCountry(row)]));

/**
 * @param {'en' | 'fr'} language
 * @returns {(Country & { name: string })[]} Every country, sorted by its name in `language`.
 */
export function listCountries(language) {
  const collator = new Intl.Collator(language);
  return [...COUNTRIES_BY_CODE.values()]
    .map((country) => ({ ...country, name: country.names[language] }))
    .sort((first, second) => collator.compare(first.name, second.name));
}

/** @returns {Country | null} Null for an unknown `code`. */
export function getCountry(code) {
  return COUNTRIES_BY_CODE.get(code) ?? null;
}

/** The name of the country's consumption tax, cased for the middle of a sentence. */
export function getTaxName(countryCode, language) {
  return (TAX_NAMES_BY_COUNTRY[countryCode] ?? VAT)[language];
}

/** Placeholder values for a text about tax. French says HT and TTC whatever the tax is called. */
export function getTaxTerms(countryCode, language) {
  const tax = getTaxName(countryCode, language);
  if (language === 'fr') return { tax, beforeTax: 'HT', withTax: 'TTC' };
  return { tax, beforeTax: `before ${tax}`, withTax: `with ${tax}` };
}

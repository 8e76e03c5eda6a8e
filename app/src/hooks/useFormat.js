import { useTranslation } from 'react-i18next';

import { getTaxName } from '../constants/countries';
import { useSettings } from '../context/SettingsContext';
import { roundTo } from '../domain/rounding';
import { createFormatter } from '../formatting/createFormatter';
import { getLocale } from '../formatting/getLocale';

const DEFAULT_CURRENCY = 'EUR';

/** Memoizes a pure function, so that every row of a list shares one set of Intl objects. */
const formatByKey = new Map();

function createShopFormat(i18n, language, country, currency) {
  const t = i18n.getFixedT(language, 'common');
  const formatter = createFormatter({ locale: getLocale(language, country), currency });

  function formatUnit(count, unit) {
    return t(`units.${unit}`, { count: Math.abs(roundTo(count, 2)) });
  }

  return {
    ...formatter,
    taxName: getTaxName(country, language),
    unit: formatUnit,
    quantity: (count, unit) => `${formatter.number(count)} ${formatUnit(count, unit)}`,
  };
}

/**
 * Returns createFormatter's functions for the current language and shop, with `taxName`,
 * `quantity(count, unit)` ("3 bunches") and `unit(count, unit)` ("bunches").
 *
 * @param {{ country: string, currency: string }} [shop] Replaces the saved settings, as in Setup.
 */
export function useFormat(shop) {
  const { i18n } = useTranslation();
  const settings = useSettings();
  const { country, currency = DEFAULT_CURRENCY } = shop ?? settings ?? {};
  return getShopFormat(i18n, i18n.resolvedLanguage, country, currency);
}

function getShopFormat(i18n, language, country, currency) {
  const key = `${language}/${country}/${currency}`;
  if (!formatByKey.has(key))
    formatByKey.set(key, createShopFormat(i18n, language, country, currency));
  return formatByKey.get(key);
}

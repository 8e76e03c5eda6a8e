import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getTaxName, getTaxTerms } from '../constants/countries';
import { useSettings } from '../context/SettingsContext';
import { roundTo } from '../domain/rounding';
import { createFormatter } from '../formatting/createFormatter';
import { getLocale } from '../formatting/getLocale';

const DEFAULT_CURRENCY = 'EUR';

function createShopFormat(t, language, country, currency) {
  const formatter = createFormatter({ locale: getLocale(language, country), currency });

  function formatUnit(count, unit) {
    return t(`units.${unit}`, { count: Math.abs(roundTo(count, 2)) });
  }

  return {
    ...formatter,
    taxName: getTaxName(country, language),
    taxTerms: getTaxTerms(country, language),
    unit: formatUnit,
    quantity: (count, unit) => `${formatter.number(count)} ${formatUnit(count, unit)}`,
  };
}

/**
 * Returns createFormatter's functions for the current language and shop, with `taxName`, `taxTerms`,
 * `quantity(count, unit)` ("3 bunches") and `unit(count, unit)` ("bunches").
 *
 * @param {{ country: string, currency: string }} [shop] Replaces the saved settings, as in Setup.
 */
export function useFormat(shop) {
  const { t, i18n } = useTranslation();
  const language = i18n.resolvedLanguage;
  const settings = useSettings();
  const { country, currency = DEFAULT_CURRENCY } = shop ?? settings ?? {};
  return useMemo(
    () => createShopFormat(t, language, country, currency),
    [t, language, country, currency],
  );
}

import { getCountry } from '../../constants/countries';

const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** One line of text for each key of SETTINGS_SECTIONS. `t` reads the `settings` namespace. */
export function summarizeSettings(settings, { t, format, language }) {
  const { pricingMethod, pricingValue, designFeePct, labourRatePerHour } = settings;
  const tax = format.taxName;
  const formatRate = (rate) => format.percent(rate, 3);
  const describeRate = (key, rate) => rate > 0 && t(`summary.${key}`, { rate: formatRate(rate) });

  return {
    tax: joinParts(
      getCountry(settings.country)?.names[language],
      settings.currency,
      settings.isVatRegistered
        ? t('summary.vatRate', { tax, rate: formatRate(settings.vatRate) })
        : t('summary.notRegistered', { tax }),
    ),
    pricing: t(`summary.${pricingMethod}`, {
      value:
        pricingMethod === 'coefficient' ? format.number(pricingValue) : formatRate(pricingValue),
    }),
    categoryPricing:
      joinParts(
        settings.categoryCoefficients && t('summary.byCategory'),
        describeRate('designFee', designFeePct),
      ) || t('summary.off'),
    labour:
      labourRatePerHour > 0
        ? t('summary.labour', { amount: format.money(labourRatePerHour) })
        : t('summary.notCounted'),
    contributions:
      joinParts(
        describeRate('turnoverChargeRate', settings.turnoverChargeRate),
        describeRate('chargeRate', settings.chargeRate),
      ) || t('summary.noContributions'),
    gauge: t(`periods.${settings.gaugePeriod}`),
  };
}

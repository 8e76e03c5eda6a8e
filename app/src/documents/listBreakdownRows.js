import { getDisplayedTax, listPriceParts } from '../domain/priceParts';
import { capitalize } from '../formatting/capitalize';

/**
 * The steps from cost to price, as the editor and the technical sheet show them.
 * @param {Pick<import('./renderDocument').DocumentContext, 't' | 'format'>} context
 * @returns {{label: string, value: string, isTotal?: boolean}[]}
 */
export function listBreakdownRows({ t, format }, { composition, pricing, settings }) {
  const taxValues = { ...format.taxTerms, rate: format.percent(pricing.vatRate, 3) };
  const hasOwnPrice = Number.isFinite(composition.priceOverrideHT);
  const context = settings.isVatRegistered ? undefined : 'untaxed';

  const partRows = listPriceParts(pricing, settings).map((part) => ({
    label: t('breakdown.part', {
      name: t([`figures.${part.key}`, `categories.${part.key}`]),
      cost: format.money(part.cost),
      coefficient: format.number(part.coefficient, 3),
    }),
    amount: part.amountHT,
  }));
  const rows = [
    ...partRows,
    settings.designFeePct > 0 && {
      label: t('breakdown.designFee', { rate: format.percent(settings.designFeePct, 2) }),
      amount: pricing.designFee,
    },
    hasOwnPrice && {
      label: t('breakdown.calculatedPrice', { ...taxValues, context }),
      amount: pricing.computedPriceHT,
    },
    settings.isVatRegistered && {
      label: t(hasOwnPrice ? 'breakdown.ownPriceHT' : 'breakdown.priceHT', taxValues),
      amount: pricing.priceHT,
    },
    settings.isVatRegistered && {
      label: capitalize(t('breakdown.tax', taxValues)),
      amount: getDisplayedTax(pricing),
    },
    {
      label: t('breakdown.priceTTC', { ...taxValues, context }),
      amount: pricing.priceTTC,
      isTotal: true,
    },
  ];
  return rows
    .filter(Boolean)
    .map(({ amount, ...row }) => ({ ...row, value: format.money(amount) }));
}

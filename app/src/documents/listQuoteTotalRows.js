import { hasTax } from '../domain/quoteTotals';
import { capitalize } from '../formatting/capitalize';

export function getQuoteTotalLabel({ t, format }, quote) {
  return t(hasTax(quote) ? 'totals.totalTTC' : 'totals.total', format.taxTerms);
}

/**
 * The steps from a quote's subtotal to its total, as the screens and the PDF show them.
 * @param {Pick<import('./renderDocument').DocumentContext, 't' | 'format'>} context
 * @returns {{label: string, value: string, isTotal?: boolean}[]}
 */
export function listQuoteTotalRows({ t, format }, { event, quote }) {
  const discountLabel =
    event.discountKind === 'percent'
      ? t('totals.discountPct', { rate: format.percent(event.discountValue, 2) })
      : t('totals.discount');
  const discountRows = [
    { label: t('totals.subtotal'), amount: quote.subtotalHT },
    { label: discountLabel, amount: -quote.discountHT },
  ];
  const taxRows = [
    { label: t('totals.totalHT', format.taxTerms), amount: quote.totalHT },
    ...quote.taxGroups.map(({ vatRate, baseHT, taxAmount }) => ({
      label: capitalize(
        t('totals.tax', {
          ...format.taxTerms,
          rate: format.percent(vatRate, 3),
          base: format.money(baseHT),
        }),
      ),
      amount: taxAmount,
    })),
  ];
  return [
    ...(quote.discountHT > 0 ? discountRows : []),
    ...(hasTax(quote) ? taxRows : []),
    { label: getQuoteTotalLabel({ t, format }, quote), amount: quote.totalTTC, isTotal: true },
  ].map(({ amount, ...row }) => ({ ...row, value: format.money(amount) }));
}

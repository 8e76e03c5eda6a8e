import { useTranslation } from 'react-i18next';

import { Card, Divider, ValueRow } from '../../components';
import { getSaleMargin } from '../../domain/saleKinds';
import { removeTax } from '../../domain/tax';
import { useFormat } from '../../hooks/useFormat';

/** The calculation of a stored sale's margin, when its cost is known. */
export function SaleMarginCard({ sale }) {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const margin = getSaleMargin(sale);
  if (margin === null) return null;

  const taxValues = { ...format.taxTerms, rate: format.number(sale.vatRate, 3) };
  return (
    <Card>
      <ValueRow
        label={sale.vatRate > 0 ? t('form.totalBeforeTax', taxValues) : t('form.total')}
        value={format.money(removeTax(sale.totalTTC, sale.vatRate))}
      />
      <ValueRow label={t('materialCost')} value={format.money(sale.materialCostHT ?? 0)} />
      <Divider />
      <ValueRow
        label={t('margin')}
        value={format.money(margin)}
        tone={margin < 0 ? 'error' : 'good'}
        isTotal
      />
    </Card>
  );
}

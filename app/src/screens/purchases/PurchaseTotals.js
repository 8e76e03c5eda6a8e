import { useTranslation } from 'react-i18next';

import { Card, ValueRow } from '../../components';
import { Spacing } from '../../constants/theme';
import { getPurchaseTotalTTC } from '../../domain/purchases';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';
import { useTotalLabel } from './useTotalLabel';

export function PurchaseTotals({ purchase }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const totalLabel = useTotalLabel();
  const hasTax = purchase.taxAmount !== null;

  return (
    <Card gap={Spacing.sm}>
      {purchase.surcharges.map((surcharge, index) => (
        <ValueRow key={index} label={surcharge.label} value={format.money(surcharge.amount)} />
      ))}
      <ValueRow label={totalLabel} value={format.money(purchase.totalHT)} isTotal={!hasTax} />
      {hasTax && (
        <>
          <ValueRow label={capitalize(format.taxName)} value={format.money(purchase.taxAmount)} />
          <ValueRow
            label={t('totalWithTax', format.taxTerms)}
            value={format.money(getPurchaseTotalTTC(purchase))}
            isTotal
          />
        </>
      )}
    </Card>
  );
}

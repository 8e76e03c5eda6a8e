import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyPicture } from '../../artwork/EmptyPicture';
import { Banner, Card, Columns, Divider, EmptyState, Stat, ValueRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function ExportTotals({ preview, hasEntries }) {
  const { t } = useTranslation('exports');
  const navigation = useNavigation();
  const { money, percent, taxTerms } = useFormat();
  const { sales, salesByRate, purchases, missingTaxCount } = preview;

  if (!hasEntries) {
    return <EmptyState picture={<EmptyPicture name="purchases" />} message={t('empty')} />;
  }

  return (
    <>
      <Card>
        <Columns>
          <Stat
            label={t('totals.sales', taxTerms)}
            value={money(sales.amountHT)}
            caption={t('totals.saleCount', { count: sales.count })}
          />
          <Stat
            label={t('totals.purchases', taxTerms)}
            value={money(purchases.amountHT)}
            caption={t('totals.purchaseCount', { count: purchases.count })}
          />
        </Columns>
        <Divider />
        {salesByRate.map(({ vatRate, tax }) => (
          <ValueRow
            key={vatRate}
            label={t('totals.outputTax', { ...taxTerms, rate: percent(vatRate, 3) })}
            value={money(tax)}
          />
        ))}
        <ValueRow label={t('totals.salesWithTax', taxTerms)} value={money(sales.amountTTC)} />
        <ValueRow label={t('totals.inputTax', taxTerms)} value={money(purchases.tax)} />
      </Card>
      {missingTaxCount > 0 && (
        <Banner
          tone="warning"
          message={t('missingTax', { ...taxTerms, count: missingTaxCount })}
          action={{ label: t('openPurchases'), onPress: () => navigation.navigate('Purchases') }}
        />
      )}
    </>
  );
}

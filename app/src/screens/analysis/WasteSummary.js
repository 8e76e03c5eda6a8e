import { useTranslation } from 'react-i18next';
import { Banner, Card, Stat } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useOpenUnlinkedSales } from '../dashboard/useOpenUnlinkedSales';

export function WasteSummary({ waste: { totalCost, shareOfSalesPct, isReliable } }) {
  const { t } = useTranslation('analysis');
  const openUnlinkedSales = useOpenUnlinkedSales();
  const format = useFormat();
  const share = format.percent(shareOfSalesPct, 1);

  return (
    <>
      <Card>
        <Stat
          size="large"
          label={t('waste.total')}
          value={format.money(totalCost)}
          caption={shareOfSalesPct === null ? undefined : t('waste.shareOfSales', { share })}
        />
      </Card>
      {!isReliable && (
        <Banner
          tone="warning"
          message={t('waste.unlinkedSales')}
          action={{
            label: t('dashboard:unlinked.action'),
            onPress: openUnlinkedSales,
          }}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Card, CardList, SectionHeader } from '../../components';
import { ProductTiles } from './ProductTiles';
import { SaleRow } from './SaleRow';
import { TodayTotalsCard } from './TodayTotalsCard';
import { useQuickSale } from './useQuickSale';
import { useSaleDeletion } from './useSaleDeletion';

export function TodaySales({ summary, sales, bestSellers, productCount, unlinkedSaleCount }) {
  const { t } = useTranslation('sales');
  const navigation = useNavigation();
  const { sellComposition, undoSale, lastSaleId } = useQuickSale();
  const { deleteRecord } = useSaleDeletion();

  // The banner is below the tiles, so that a sync that brings it does not move them.
  const header = (
    <>
      <TodayTotalsCard summary={summary} />
      <ProductTiles products={bestSellers} productCount={productCount} onSell={sellComposition} />
      {unlinkedSaleCount > 0 && (
        <Banner
          tone="warning"
          icon="link-outline"
          message={t('unlinked.message', { count: unlinkedSaleCount })}
          action={{
            label: t('unlinked.action'),
            onPress: () => navigation.navigate('TillLinking'),
          }}
        />
      )}
      <SectionHeader
        title={t('days.today')}
        action={{ label: t('history.open'), onPress: () => navigation.navigate('SalesHistory') }}
      />
    </>
  );

  return (
    <CardList
      items={sales}
      header={header}
      renderItem={(sale) => (
        <SaleRow
          sale={sale}
          figure="margin"
          onDelete={deleteRecord}
          onUndo={sale.id === lastSaleId ? undoSale : undefined}
        />
      )}
      empty={
        <Card>
          <AppText tone="secondary">{t('today.empty')}</AppText>
        </Card>
      }
    />
  );
}

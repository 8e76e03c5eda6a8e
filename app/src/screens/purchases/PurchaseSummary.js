import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Card, ListRow, RowCard } from '../../components';
import { Spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { InvoicePhotoRow } from './InvoicePhotoRow';

export function PurchaseSummary({ purchase, supplier }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const navigation = useNavigation();
  const { invoiceNumber, scanImagePath, scanPageCount, orderId } = purchase;
  const invoiceLabel = invoiceNumber && t('detail.invoice', { number: invoiceNumber });
  const hasReceivedOrder = orderId !== null && purchase.status === 'confirmed';
  const hasPhoto = scanPageCount > 0;

  return (
    <>
      <Card gap={Spacing.xs}>
        <AppText variant="bodyStrong">{supplier?.name ?? t('noSupplier')}</AppText>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {format.money(purchase.totalHT)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {[format.date(purchase.date), invoiceLabel].filter(Boolean).join(' · ')}
        </AppText>
      </Card>
      {(hasPhoto || hasReceivedOrder) && (
        <RowCard>
          {hasPhoto && (
            <InvoicePhotoRow scanImagePath={scanImagePath} scanPageCount={scanPageCount} />
          )}
          {hasReceivedOrder && (
            <ListRow
              icon="cart-outline"
              title={t('detail.order')}
              onPress={() => navigation.navigate('OrderDetail', { id: orderId })}
            />
          )}
        </RowCard>
      )}
    </>
  );
}

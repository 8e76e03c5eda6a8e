import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, ListRow, SwipeRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useDeletePurchase } from './useDeletePurchase';

/** `purchase` is a summary from `listPurchases`. */
export function PurchaseRow({ purchase }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const navigation = useNavigation();
  const deletePurchase = useDeletePurchase();
  const { id, date, lineCount, invoiceNumber } = purchase;
  const isDraft = purchase.status === 'draft';
  const title = purchase.supplierName ?? t('noSupplier');
  const invoiceLabel = invoiceNumber && (
    <AppText variant="micro" tone="muted" numberOfLines={1}>
      {invoiceNumber}
    </AppText>
  );
  const actions = [
    {
      label: t('actions.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('PurchaseForm', { id }),
    },
    {
      label: t('actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deletePurchase(id),
    },
  ];

  return (
    <SwipeRow itemId={id} title={title} actions={actions}>
      <ListRow
        icon={purchase.scanPageCount > 0 ? 'camera-outline' : 'receipt-outline'}
        iconTone={isDraft ? 'neutral' : 'primary'}
        title={title}
        subtitle={`${format.shortDate(date)} · ${t('itemCount', { count: lineCount })}`}
        value={format.money(purchase.totalHT)}
        trailing={isDraft ? <Badge tone="warning" label={t('draft')} /> : invoiceLabel}
        onPress={() => navigation.navigate('PurchaseDetail', { id })}
      />
    </SwipeRow>
  );
}

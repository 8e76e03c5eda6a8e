import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ItemPicture } from '../../artwork/ItemPicture';
import { IconTile, ListRow, TextLink } from '../../components';
import { toDateString } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';
import { OrderStatusBadge } from './OrderStatusBadge';

/** `order` comes from `attachOrderSummaries`. */
export function OrderRow({ order }) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const navigation = useNavigation();
  const { id, status, supplier, firstItem } = order;
  const name = supplier?.name ?? t('noSupplier');
  const isOpen = status === 'sent';
  const sentLabel = t('history.sentOn', { date: format.shortDate(toDateString(order.sentAt)) });
  const receiveOrder = () => navigation.navigate('PurchaseForm', { orderId: id });

  return (
    <ListRow
      leading={
        firstItem ? (
          <ItemPicture shape={firstItem.shape} color={firstItem.color} />
        ) : (
          <IconTile icon="cart-outline" />
        )
      }
      title={name}
      subtitle={`${sentLabel} · ${t('itemCount', { count: order.lines.length })}`}
      trailing={!isOpen && <OrderStatusBadge status={status} />}
      control={
        isOpen && (
          <TextLink
            label={t('receive')}
            accessibilityLabel={t('receiveLabel', { name })}
            onPress={receiveOrder}
          />
        )
      }
      onPress={() => navigation.navigate('OrderDetail', { id })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, CardList, Screen } from '../../components';
import { setOrderStatus } from '../../db/orderRepository';
import { toDateString } from '../../domain/calendar';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';
import { OrderedLineRow } from './OrderedLineRow';
import { OrderSummary } from './OrderSummary';
import { useShareOrder } from './useShareOrder';

/** The props are the result of `loadOrderDetail`. */
export function OrderDetail({ order, supplier, lines, eventShares, purchase, contactDetails }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const shareOrder = useShareOrder(contactDetails);
  const writeWithUndo = useUndoableWrite('orders');
  const isOpen = order.status === 'sent';

  const shareAction = {
    label: t('actions.share'),
    icon: 'share-outline',
    isIconOnly: true,
    onPress: () => shareOrder({ supplier, lines, date: toDateString(order.sentAt) }),
  };

  function receiveOrder() {
    navigation.navigate('PurchaseForm', { orderId: order.id });
  }

  function cancelOrder() {
    return writeWithUndo({
      write: (db) => setOrderStatus(db, order.id, 'cancelled'),
      undo: (db) => setOrderStatus(db, order.id, 'sent'),
      message: t('detail.cancelled'),
    });
  }

  return (
    <Screen
      title={t('detail.title')}
      action={shareAction}
      isScrollable={false}
      footer={isOpen && <Button label={t('receive')} onPress={receiveOrder} />}
    >
      <CardList
        sections={[{ title: t('detail.lines'), items: lines }]}
        getKey={(line) => line.itemId}
        header={
          <OrderSummary order={order} supplier={supplier} lines={lines} purchase={purchase} />
        }
        renderItem={(line) => <OrderedLineRow line={line} eventShares={eventShares} />}
        footer={
          isOpen && <Button variant="danger" label={t('detail.cancel')} onPress={cancelOrder} />
        }
      />
    </Screen>
  );
}

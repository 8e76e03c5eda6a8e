import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { CardList, EmptyState, QueryView, Screen } from '../../components';
import { listOrders } from '../../db/orders/listOrders';
import { toDateString } from '../../domain/calendar';
import { groupBy } from '../../domain/collections';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';
import { usePagedStoreQuery } from '../../hooks/usePagedStoreQuery';
import { OrderRow } from './OrderRow';

export function OrderHistoryScreen({ navigation }) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const { query, loadMore } = usePagedStoreQuery(['orders'], listOrders);

  function buildSections(orders) {
    const groups = groupBy(orders, ({ status, sentAt }) =>
      status === 'sent' ? t('status.sent') : capitalize(format.monthYear(toDateString(sentAt))),
    );
    return Array.from(groups, ([title, items]) => ({ title, items }));
  }

  return (
    <Screen title={t('history.title')} isScrollable={false}>
      <QueryView query={query}>
        {({ orders }) => (
          <CardList
            sections={buildSections(orders)}
            renderItem={(order) => <OrderRow order={order} />}
            onEndReached={loadMore}
            empty={
              <EmptyState
                picture={<EmptyPicture name="orders" />}
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
                action={{
                  label: t('history.emptyAction'),
                  onPress: () => navigation.popTo('OrderForm'),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

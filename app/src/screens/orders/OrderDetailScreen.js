import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { loadOrderDetail } from '../../db/orders/loadOrderDetail';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { OrderDetail } from './OrderDetail';

export function OrderDetailScreen({ route }) {
  const { t } = useTranslation('orders');
  const { id } = route.params;
  const query = useStoreQuery(['orderDetail', id], (db) => loadOrderDetail(db, id));
  return (
    <QueryView query={query} screenTitle={t('detail.title')}>
      {(detail) =>
        detail ? <OrderDetail {...detail} /> : <NotFoundScreen title={t('detail.title')} />
      }
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { loadPurchaseDetail } from '../../db/purchases/loadPurchaseDetail';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { PurchaseDetail } from './PurchaseDetail';

export function PurchaseDetailScreen({ route }) {
  const { t } = useTranslation('purchases');
  const { id } = route.params;
  const query = useStoreQuery(['purchaseDetail', id], (db) => loadPurchaseDetail(db, id));
  return (
    <QueryView query={query} screenTitle={t('detail.title')}>
      {(detail) =>
        detail ? <PurchaseDetail {...detail} /> : <NotFoundScreen title={t('detail.title')} />
      }
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { loadItemDetail } from '../../db/catalogue/loadItemDetail';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { ItemDetail } from './ItemDetail';

export function ItemDetailScreen({ route }) {
  const { t } = useTranslation('catalogue');
  const { id } = route.params;
  const query = useStoreQuery(['itemDetail', id], (db) => loadItemDetail(db, id));
  return (
    <QueryView query={query} screenTitle={t('detail.title')}>
      {(detail) =>
        detail ? <ItemDetail {...detail} /> : <NotFoundScreen title={t('detail.title')} />
      }
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { loadSupplierDetail } from '../../db/catalogue/supplierItems';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { SupplierForm } from './SupplierForm';

export function SupplierFormScreen({ route }) {
  const { t } = useTranslation('suppliers');
  const id = route.params?.id;
  const query = useStoreQuery(['supplierDetail', id], (db) => loadSupplierDetail(db, id), {
    enabled: Boolean(id),
  });

  if (!id) return <SupplierForm />;
  return (
    <QueryView query={query} screenTitle={t('supplier')}>
      {(detail) =>
        detail ? <SupplierForm key={id} {...detail} /> : <NotFoundScreen title={t('supplier')} />
      }
    </QueryView>
  );
}

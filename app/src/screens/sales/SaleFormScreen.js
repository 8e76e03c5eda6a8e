import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { loadSaleForm } from '../../db/sales/loadSaleForm';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { SaleForm } from './SaleForm';

/** Takes the `id` of the sale to edit, or the `compositionId` that a new sale starts with. */
export function SaleFormScreen({ route }) {
  const { t } = useTranslation('sales');
  const { id, compositionId } = route.params ?? {};
  const title = t(id ? 'form.editTitle' : 'form.newTitle');
  const query = useStoreQuery(['saleForm', id, compositionId], (db) =>
    loadSaleForm(db, { id, compositionId }),
  );

  return (
    <QueryView query={query} screenTitle={title}>
      {(data) =>
        data ? <SaleForm key={id} title={title} {...data} /> : <NotFoundScreen title={title} />
      }
    </QueryView>
  );
}

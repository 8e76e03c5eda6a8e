import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { loadPurchaseForm } from '../../db/purchases/loadPurchaseForm';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { PurchaseForm } from './PurchaseForm';

/** The route's params are those of `loadPurchaseForm`. */
export function PurchaseFormScreen({ route }) {
  const { t } = useTranslation('purchases');
  const params = route.params ?? {};
  const title = t(params.id ? 'form.editTitle' : 'new');
  const query = useStoreQuery(['purchaseForm', params], (db) => loadPurchaseForm(db, params));
  return (
    <QueryView query={query} screenTitle={title}>
      {(data) =>
        data.purchase ? <PurchaseForm title={title} {...data} /> : <NotFoundScreen title={title} />
      }
    </QueryView>
  );
}

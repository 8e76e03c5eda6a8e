import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { getFixedCost } from '../../db/fixedCostRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { FixedCostForm } from './FixedCostForm';

const NEW_FIXED_COST = { label: '', amount: null, frequency: 'month' };

export function FixedCostFormScreen({ route }) {
  const { t } = useTranslation('fixedCosts');
  const id = route.params?.id;
  const title = t(id ? 'form.editTitle' : 'form.newTitle');
  const query = useStoreQuery(['fixedCost', id], (db) =>
    id ? getFixedCost(db, id) : NEW_FIXED_COST,
  );

  return (
    <QueryView query={query} screenTitle={title}>
      {(fixedCost) =>
        fixedCost ? (
          <FixedCostForm key={id} title={title} fixedCost={fixedCost} />
        ) : (
          <NotFoundScreen title={title} />
        )
      }
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components';
import { loadRangePresets } from '../../db/sales/loadRecalculationRange';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { RecalculateCostsForm } from './RecalculateCostsForm';

export function RecalculateCostsScreen() {
  const { t } = useTranslation('sales');
  const query = useStoreQuery(['rangePresets'], loadRangePresets);

  return (
    <QueryView query={query} screenTitle={t('recalculate.title')}>
      {(data) => <RecalculateCostsForm {...data} />}
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components';
import { listFixedCosts } from '../../db/fixedCostRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { FixedCostAssistant } from './FixedCostAssistant';

export function FixedCostAssistantScreen() {
  const { t } = useTranslation('fixedCosts');
  const query = useStoreQuery(['fixedCosts'], listFixedCosts);

  return (
    <QueryView query={query} screenTitle={t('title')}>
      {(fixedCosts) => <FixedCostAssistant fixedCosts={fixedCosts} />}
    </QueryView>
  );
}

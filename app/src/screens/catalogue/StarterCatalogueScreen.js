import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components';
import { listImportedKeys } from '../../db/catalogue/listImportedKeys';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { StarterList } from './StarterList';

export function StarterCatalogueScreen() {
  const { t } = useTranslation('catalogue');
  const query = useStoreQuery(['importedCatalogueKeys'], listImportedKeys);
  return (
    <QueryView query={query} screenTitle={t('starter.title')}>
      {(keys) => <StarterList importedKeys={new Set(keys)} />}
    </QueryView>
  );
}

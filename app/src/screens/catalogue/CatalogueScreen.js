import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components';
import { listItems } from '../../db/itemRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { CatalogueList } from './CatalogueList';
import { EmptyCatalogue } from './EmptyCatalogue';

export function CatalogueScreen() {
  const { t } = useTranslation('catalogue');
  const query = useStoreQuery(['items'], listItems);
  return (
    <QueryView query={query} screenTitle={t('title')}>
      {(items) => (items.length > 0 ? <CatalogueList items={items} /> : <EmptyCatalogue />)}
    </QueryView>
  );
}

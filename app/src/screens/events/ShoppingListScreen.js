import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { loadShoppingList } from '../../db/events/eventShoppingList';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { ShoppingList } from './ShoppingList';

export function ShoppingListScreen({ route: { params } }) {
  const { t } = useTranslation('events');
  const title = t('shopping.title');
  const query = useStoreQuery(['shoppingList', params.id], (db) => loadShoppingList(db, params.id));

  return (
    <QueryView query={query} namespace="events" screenTitle={title}>
      {(shoppingList) =>
        shoppingList ? <ShoppingList {...shoppingList} /> : <NotFoundScreen title={title} />
      }
    </QueryView>
  );
}

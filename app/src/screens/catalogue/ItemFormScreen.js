import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { getItem } from '../../db/itemRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { ItemForm } from './ItemForm';

/** Route params: the `id` of the item to edit, or the `initialValues` of a new one. */
export function ItemFormScreen({ route }) {
  const { t } = useTranslation('catalogue');
  const { id, initialValues } = route.params ?? {};
  const query = useStoreQuery(['itemForm', id], (db) => getItem(db, id), {
    enabled: Boolean(id),
  });

  if (!id) return <ItemForm initialValues={initialValues} />;
  return (
    <QueryView query={query} screenTitle={t('form.editTitle')}>
      {(item) =>
        item ? <ItemForm key={id} item={item} /> : <NotFoundScreen title={t('form.editTitle')} />
      }
    </QueryView>
  );
}

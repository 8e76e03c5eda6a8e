import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { CardList, EmptyState, ListRow, QueryView, Screen, SwipeRow } from '../../components';
import { listSuppliersWithItemCounts } from '../../db/catalogue/supplierItems';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useSupplierDeletion } from './useSupplierDeletion';

export function SuppliersScreen({ navigation }) {
  const { t } = useTranslation('suppliers');
  const query = useStoreQuery(['suppliersWithItemCounts'], listSuppliersWithItemCounts);
  const { deleteRecord } = useSupplierDeletion();
  const addAction = { label: t('add'), onPress: () => navigation.navigate('SupplierForm') };

  function renderSupplier(supplier) {
    const details = [
      t('itemCount', { count: supplier.itemCount }),
      supplier.contact ?? supplier.email,
    ];
    const deleteAction = {
      label: t('actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteRecord(supplier),
    };
    return (
      <SwipeRow itemId={supplier.id} title={supplier.name} actions={[deleteAction]}>
        <ListRow
          icon="storefront-outline"
          iconTone="primary"
          title={supplier.name}
          subtitle={details.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('SupplierForm', { id: supplier.id })}
        />
      </SwipeRow>
    );
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      addAction={query.data?.length > 0 ? addAction : undefined}
    >
      <QueryView query={query}>
        {(suppliers) => (
          <CardList
            items={suppliers}
            renderItem={renderSupplier}
            empty={
              <EmptyState
                picture={<EmptyPicture name="orders" />}
                title={t('empty.title')}
                message={t('empty.message')}
                action={addAction}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

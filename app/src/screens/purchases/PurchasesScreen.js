import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { Button, CardList, Columns, EmptyState, QueryView, Screen } from '../../components';
import { listPurchases } from '../../db/purchases/listPurchases';
import { groupBy } from '../../domain/collections';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';
import { usePagedStoreQuery } from '../../hooks/usePagedStoreQuery';
import { PurchaseRow } from './PurchaseRow';

export function PurchasesScreen({ navigation }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const { query, loadMore } = usePagedStoreQuery(['purchases'], listPurchases);
  const manualAction = { label: t('manual'), onPress: () => navigation.navigate('PurchaseForm') };
  const ordersAction = {
    label: t('orders:history.title'),
    onPress: () => navigation.navigate('OrderHistory'),
  };
  const scanAction = {
    label: t('scan'),
    icon: 'scan-outline',
    onPress: () => navigation.navigate('InvoiceScan'),
  };

  function groupIntoSections(purchases) {
    const groups = groupBy(purchases, ({ status, date }) =>
      status === 'draft' ? t('drafts') : capitalize(format.monthYear(date)),
    );
    return Array.from(groups, ([title, items]) => ({ title, items }));
  }

  const footer = query.data?.purchases.length > 0 && (
    <Columns>
      <Button variant="outline" {...manualAction} />
      <Button {...scanAction} />
    </Columns>
  );

  return (
    <Screen title={t('title')} action={ordersAction} isScrollable={false} footer={footer}>
      <QueryView query={query}>
        {({ purchases }) => (
          <CardList
            sections={groupIntoSections(purchases)}
            empty={
              <EmptyState
                picture={<EmptyPicture name="purchases" />}
                title={t('empty.title')}
                message={t('empty.message')}
                action={scanAction}
                secondaryAction={manualAction}
              />
            }
            renderItem={(purchase) => <PurchaseRow purchase={purchase} />}
            onEndReached={loadMore}
          />
        )}
      </QueryView>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, CardList, Screen } from '../../components';
import { PurchaseLineRow } from './PurchaseLineRow';
import { PurchaseSummary } from './PurchaseSummary';
import { PurchaseTotals } from './PurchaseTotals';
import { useDeletePurchase } from './useDeletePurchase';
import { useLineItems } from './useLineItems';

/** The props are the result of `loadPurchaseDetail`. */
export function PurchaseDetail({ purchase, supplier, itemsById, previousPrices }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const deletePurchase = useDeletePurchase();
  const getItem = useLineItems(itemsById);
  const isDraft = purchase.status === 'draft';
  const lines = purchase.lines.map((line, index) => ({ ...line, id: index }));

  const openForm = () => navigation.navigate('PurchaseForm', { id: purchase.id });
  const deleteAction = {
    label: t('detail.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: async () => {
      if (await deletePurchase(purchase.id)) navigation.goBack();
    },
  };

  return (
    <Screen
      title={t('detail.title')}
      isScrollable={false}
      action={{ label: t('actions.edit'), onPress: openForm }}
      menuActions={[deleteAction]}
      footer={isDraft && <Button label={t('detail.finishDraft')} onPress={openForm} />}
    >
      <CardList
        sections={[{ title: t('itemCount', { count: lines.length }), items: lines }]}
        header={
          <>
            {isDraft && <Banner tone="warning" message={t('detail.draftNotice')} />}
            <PurchaseSummary purchase={purchase} supplier={supplier} />
          </>
        }
        footer={<PurchaseTotals purchase={purchase} />}
        renderItem={(line) => (
          <PurchaseLineRow
            line={line}
            item={getItem(line.itemId)}
            previousPrice={previousPrices.get(line.itemId)}
            onPress={() => navigation.navigate('ItemDetail', { id: line.itemId })}
          />
        )}
      />
    </Screen>
  );
}

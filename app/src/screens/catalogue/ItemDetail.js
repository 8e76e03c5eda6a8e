import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, Card, CardList, Screen, SectionHeader } from '../../components';
import { hasRealPrice } from '../../domain/itemDraft';
import { PremiumGate } from '../premium/PremiumGate';
import { ItemStockCard } from '../stock/ItemStockCard';
import { ItemCostCard } from './ItemCostCard';
import { ItemFactsCard } from './ItemFactsCard';
import { PriceHistoryCard } from './PriceHistoryCard';
import { PricePrompt } from './PricePrompt';
import { UsageRow } from './UsageRow';
import { useItemDeletion } from './useItemDeletion';

/** Takes the result of `loadItemDetail`. */
export function ItemDetail({ item, supplier, isInSeason, priceTrend, usages }) {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();
  const { restoreRecord } = useItemDeletion();
  const editAction = {
    label: t('actions.edit'),
    onPress: () => navigation.navigate('ItemForm', { id: item.id }),
  };

  const header = (
    <>
      {item.deleted && (
        <Banner
          tone="warning"
          title={t('detail.deletedTitle')}
          message={t('detail.deletedMessage')}
        />
      )}
      <ItemCostCard item={item} />
      {!item.deleted && !hasRealPrice(item) && <PricePrompt item={item} />}
      <PremiumGate feature="priceHistory">
        <PriceHistoryCard unit={item.unit} {...priceTrend} />
      </PremiumGate>
      {!item.deleted && <ItemStockCard item={item} />}
      <ItemFactsCard item={item} supplier={supplier} isInSeason={isInSeason} />
      <SectionHeader title={t('detail.usedIn')} />
    </>
  );
  const unusedCard = (
    <Card>
      <AppText tone="secondary">{t('detail.unused')}</AppText>
      {!item.deleted && (
        <Button
          variant="outline"
          label={t('detail.createComposition')}
          onPress={() => navigation.navigate('CompositionEditor', { itemId: item.id })}
        />
      )}
    </Card>
  );

  return (
    <Screen
      title={item.deleted ? t('detail.title') : item.name}
      isScrollable={false}
      action={item.deleted ? undefined : editAction}
      footer={
        item.deleted && <Button label={t('detail.restore')} onPress={() => restoreRecord(item)} />
      }
    >
      {/* The key scrolls back to the banner when the item is deleted. */}
      <CardList
        key={String(item.deleted)}
        items={usages}
        header={header}
        empty={unusedCard}
        renderItem={(usage) => <UsageRow usage={usage} unit={item.unit} />}
      />
    </Screen>
  );
}

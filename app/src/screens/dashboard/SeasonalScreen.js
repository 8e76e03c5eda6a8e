import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyPicture } from '../../artwork/EmptyPicture';
import { ItemPicture } from '../../artwork/ItemPicture';
import { CardList, EmptyState, ListRow, QueryView, Screen } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { PromotionList } from './PromotionList';
import { SeasonalPriceBadge } from './SeasonalPriceBadge';
import { useShopOverview } from './useShopOverview';

const PROMOTION_COUNT = 5;

export function SeasonalScreen({ navigation }) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const query = useShopOverview();
  // Beside the badge, a name in large text would break mid-word.
  const isBadgeBelow = useWindowDimensions().fontScale > 1;

  function renderItem({ id, name, shape, color, unit, price, unitCost, changePct }) {
    const costText = t(`seasonal.unitCost.${unit}`, { cost: format.unitPrice(unitCost) });
    const badge = <SeasonalPriceBadge changePct={changePct} />;
    return (
      <ListRow
        leading={<ItemPicture shape={shape} color={color} />}
        title={name}
        subtitle={price && costText}
        trailing={!isBadgeBelow && badge}
        onPress={() => navigation.navigate('ItemDetail', { id })}
      >
        {isBadgeBelow && badge}
      </ListRow>
    );
  }

  return (
    <Screen title={t('seasonal.title')} isScrollable={false}>
      <QueryView query={query}>
        {({ seasonalItems, promotions }) => (
          <CardList
            sections={[{ title: t('seasonal.listTitle'), items: seasonalItems }]}
            renderItem={renderItem}
            header={
              promotions.length > 0 && (
                <PromotionList promotions={promotions.slice(0, PROMOTION_COUNT)} />
              )
            }
            empty={
              <EmptyState
                picture={<EmptyPicture name="catalogue" />}
                message={t('seasonal.empty')}
                action={{
                  label: t('seasonal.openCatalogue'),
                  onPress: () => navigation.navigate('Catalogue'),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

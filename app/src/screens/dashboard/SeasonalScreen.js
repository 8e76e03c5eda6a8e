import { useTranslation } from 'react-i18next';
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

  function renderItem({ id, name, shape, color, unit, price, unitCost, changePct }) {
    const costText = t(`seasonal.unitCost.${unit}`, { cost: format.unitPrice(unitCost) });
    return (
      <ListRow
        leading={<ItemPicture shape={shape} color={color} />}
        title={name}
        subtitle={price && costText}
        trailing={<SeasonalPriceBadge changePct={changePct} />}
        onPress={() => navigation.navigate('ItemDetail', { id })}
      />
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

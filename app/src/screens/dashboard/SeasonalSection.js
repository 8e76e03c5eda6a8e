import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ItemPicture } from '../../artwork/ItemPicture';
import { AppText, Card, Columns, SectionHeader } from '../../components';
import { PromotionList } from './PromotionList';
import { SeasonalPriceBadge } from './SeasonalPriceBadge';

const ITEM_COUNT = 2;
const PROMOTION_COUNT = 2;

export function SeasonalSection({ items, promotions }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  if (items.length === 0) return null;

  const hasMore = items.length > ITEM_COUNT || promotions.length > PROMOTION_COUNT;
  const action = { label: t('actions.seeAll'), onPress: () => navigation.navigate('Seasonal') };

  return (
    <>
      <SectionHeader title={t('seasonal.title')} action={hasMore ? action : undefined} />
      <Columns count={ITEM_COUNT}>
        {items.slice(0, ITEM_COUNT).map((item) => (
          <Card
            key={item.id}
            gap={6}
            onPress={() => navigation.navigate('ItemDetail', { id: item.id })}
          >
            <ItemPicture shape={item.shape} color={item.color} />
            <AppText variant="bodyStrong" numberOfLines={2}>
              {item.name}
            </AppText>
            <SeasonalPriceBadge changePct={item.changePct} />
          </Card>
        ))}
      </Columns>
      <PromotionList promotions={promotions.slice(0, PROMOTION_COUNT)} />
    </>
  );
}

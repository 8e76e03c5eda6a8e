import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { ListRow, RowCard } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function PromotionList({ promotions }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const format = useFormat();
  if (promotions.length === 0) return null;

  return (
    <RowCard>
      {promotions.map(({ id, name, pricing, seasonalItem }) => (
        <ListRow
          key={id}
          leading={<CompositionPicture items={listPictureItems(pricing)} />}
          title={t('seasonal.promote', { name })}
          subtitle={t('seasonal.reason', {
            item: seasonalItem.name,
            margin: format.money(pricing.margin),
          })}
          onPress={() => navigation.navigate('CompositionEditor', { id })}
        />
      ))}
    </RowCard>
  );
}

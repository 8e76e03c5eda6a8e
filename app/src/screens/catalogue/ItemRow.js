import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ItemPicture } from '../../artwork/ItemPicture';
import { AppText, Badge, ListRow } from '../../components';
import { hasEstimatedPrice, hasRealPrice } from '../../domain/itemDraft';
import { getUsualPackPrice } from '../../domain/prices';
import { useFormat } from '../../hooks/useFormat';
import { usePackDescription } from './usePackDescription';

/** A priced item with its cost per stem or piece. It opens the item. */
export function ItemRow({ item }) {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();
  const format = useFormat();
  const describePack = usePackDescription();
  const unitLabel = hasRealPrice(item) && (
    <AppText variant="micro" tone="muted">
      {t(`per.${item.unit}`)}
    </AppText>
  );

  return (
    <ListRow
      leading={<ItemPicture shape={item.shape} color={item.color} />}
      title={item.name}
      subtitle={describePack({
        packPrice: getUsualPackPrice(item),
        unitsPerPack: item.unitsPerPack,
      })}
      subtitleTone={item.price ? 'muted' : 'warning'}
      value={item.price && format.unitPrice(item.unitCost)}
      trailing={
        hasEstimatedPrice(item) ? <Badge label={t('estimate')} tone="neutral" /> : unitLabel
      }
      onPress={() => navigation.navigate('ItemDetail', { id: item.id })}
    />
  );
}

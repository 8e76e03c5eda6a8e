import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { ListRow, MarginBadge } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** A composition that uses an item, from the `usages` of `loadItemDetail`. */
export function UsageRow({ usage, unit }) {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();
  const format = useFormat();
  const { pricing } = usage;
  const isProduct = usage.kind === 'product';

  function describeUsage() {
    if (!pricing) return t('compositions:errors.composition_cycle');
    const quantity = format.quantity(usage.qty, unit);
    return [
      usage.isDirect ? quantity : t('detail.throughBase', { quantity }),
      isProduct ? format.money(pricing.priceTTC) : t('detail.base'),
    ].join(' · ');
  }

  return (
    <ListRow
      leading={<CompositionPicture items={listPictureItems(pricing)} />}
      title={usage.name}
      subtitle={describeUsage()}
      subtitleTone={pricing ? 'muted' : 'error'}
      trailing={pricing && isProduct && <MarginBadge marginPct={pricing.marginPct} />}
      onPress={() => navigation.navigate('CompositionEditor', { id: usage.id })}
    />
  );
}

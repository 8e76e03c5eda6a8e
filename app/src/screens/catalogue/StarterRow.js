import { useTranslation } from 'react-i18next';

import { ItemPicture } from '../../artwork/ItemPicture';
import { Badge, Icon, ListRow } from '../../components';
import { usePackDescription } from './usePackDescription';

/** A starter item to tick, or one that is already in the shop. */
export function StarterRow({ item, isImported, isSelected, onToggle }) {
  const { t } = useTranslation('catalogue');
  const describePack = usePackDescription();
  const picture = <ItemPicture shape={item.shape} color={item.color} />;

  if (isImported) {
    return (
      <ListRow
        leading={picture}
        title={item.name}
        titleTone="secondary"
        trailing={<Badge label={t('starter.inShop')} tone="good" icon="checkmark" />}
      />
    );
  }
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={picture}
      title={item.name}
      subtitle={describePack(item)}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={isSelected ? 'primary' : 'muted'}
        />
      }
      onPress={onToggle}
    />
  );
}

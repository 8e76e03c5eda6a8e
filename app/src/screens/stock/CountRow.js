import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ItemPicture } from '../../artwork/ItemPicture';
import { AppText, Badge, ListRow, Row } from '../../components';
import { Colors, Spacing } from '../../constants/theme';
import { getCountDifference } from '../../domain/stock';
import { useFormat } from '../../hooks/useFormat';

/** `entry` is the item's row of the CountDraft, if it was typed. */
export function CountRow({ item, entry, isSelected, onPress }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const expectedQty = entry?.expectedQty ?? item.stockQty;

  function renderCount() {
    const { countedQty } = entry;
    if (countedQty === null) return <Badge tone="error" label={t('count.invalid')} />;
    const difference = getCountDifference(countedQty, expectedQty);
    return (
      <Row gap={Spacing.sm}>
        {difference !== 0 && <Badge tone="warning" label={format.signedNumber(difference)} />}
        <AppText variant="figureSmall">{format.number(countedQty)}</AppText>
      </Row>
    );
  }

  return (
    <ListRow
      leading={<ItemPicture shape={item.shape} color={item.color} />}
      title={item.name}
      titleTone={isSelected ? 'primary' : 'default'}
      subtitle={t('count.expected', { quantity: format.quantity(expectedQty, item.unit) })}
      subtitleTone={isSelected ? 'secondary' : 'muted'}
      trailing={entry && renderCount()}
      hasChevron={false}
      aria-selected={isSelected}
      onPress={onPress}
      style={isSelected && styles.selected}
    />
  );
}

const styles = StyleSheet.create({
  selected: { backgroundColor: Colors.primaryTint },
});

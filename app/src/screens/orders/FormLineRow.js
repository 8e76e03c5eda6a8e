import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ItemPicture } from '../../artwork/ItemPicture';
import { Badge, ListRow, Stepper } from '../../components';
import { useFormat } from '../../hooks/useFormat';

const MAXIMUM_PACK_COUNT = 9999;

/** A suggested line is skipped at 0. An added or event line is removed instead. */
export function FormLineRow({ line, onChange, onRemove }) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const navigation = useNavigation();
  const { item, qty, orderedQty } = line;
  const event = line.draft?.event;
  const isRemovable = line.isAdded || Boolean(event);

  const quantity = qty > 0 ? format.quantity(qty, item.unit) : t('line.skipped');

  return (
    <ListRow
      leading={<ItemPicture shape={item.shape} color={item.color} />}
      title={item.name}
      titleTone={qty > 0 ? 'default' : 'muted'}
      subtitle={t('line.summary', { quantity, stock: format.number(item.stockQty) })}
      onPress={() => navigation.navigate('ItemDetail', { id: item.id })}
      control={
        <Stepper
          key={line.key}
          label={t(event ? 'line.eventQuantity' : 'line.quantity', {
            name: item.name,
            eventName: event?.name,
          })}
          value={line.packCount}
          minimum={isRemovable ? 1 : 0}
          maximum={MAXIMUM_PACK_COUNT}
          onChange={(packCount) => onChange(line, packCount)}
          onRemove={isRemovable ? () => onRemove(line) : undefined}
        />
      }
    >
      {orderedQty > 0 && (
        <Badge
          tone="good"
          label={t('line.alreadyOrdered', { qty: format.number(orderedQty) })}
          style={styles.badge}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { marginVertical: 2 },
});

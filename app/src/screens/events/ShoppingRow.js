import { useTranslation } from 'react-i18next';

import { ItemPicture } from '../../artwork/ItemPicture';
import { AppText, ListRow } from '../../components';
import { getPackUnit } from '../../domain/purchases';
import { useFormat } from '../../hooks/useFormat';

/** With `hasOrderStatus`, the row says what has been ordered and what is still missing. */
export function ShoppingRow({ line, hasOrderStatus }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { item, usedQty, requiredQty, leftoverQty, stockQty, missingLine, draftQty } = line;
  const needs = [
    format.quantity(usedQty, item.unit),
    item.lossPct > 0 && t('shopping.withLoss', { quantity: format.number(requiredQty) }),
  ];
  // Stems in stock will not last until the event, but containers and supplies will.
  const surpluses = [
    leftoverQty > 0 && t('shopping.leftover', { quantity: format.number(leftoverQty) }),
    item.unit === 'piece' &&
      stockQty > 0 &&
      t('shopping.inStock', { quantity: format.number(stockQty) }),
  ];
  const details = [needs, surpluses].map((texts) => texts.filter(Boolean).join(' · '));

  function describeOrderStatus() {
    if (item.deleted) return { subtitle: t('shopping.deletedItem'), subtitleTone: 'warning' };
    if (!hasOrderStatus) return null;
    if (!missingLine) return { subtitle: t('shopping.ordered'), subtitleTone: 'good' };
    if (draftQty >= missingLine.qty) return null;
    const quantity = format.quantity(missingLine.qty - draftQty, item.unit);
    return { subtitle: t('shopping.missing', { quantity }), subtitleTone: 'warning' };
  }

  return (
    <ListRow
      title={item.name}
      isStruckThrough={item.deleted}
      leading={<ItemPicture shape={item.shape} color={item.color} />}
      value={format.quantity(line.packCount, item.unitsPerPack > 1 ? getPackUnit(item) : item.unit)}
      trailing={
        <AppText variant="caption" tone={item.price ? 'muted' : 'warning'}>
          {item.price ? format.money(line.outlayHT) : t('shopping.noPrice')}
        </AppText>
      }
      {...describeOrderStatus()}
    >
      <AppText variant="caption" tone="muted">
        {details.filter(Boolean).join('\n')}
      </AppText>
    </ListRow>
  );
}

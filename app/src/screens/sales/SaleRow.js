import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, SwipeRow, TextLink } from '../../components';
import { getSaleMargin, hasOwnTime, isEventSale } from '../../domain/saleKinds';
import { useFormat } from '../../hooks/useFormat';
import { SaleTags } from './SaleTags';

function getFigures(sale, figure, { t, format }) {
  const margin = getSaleMargin(sale);
  const total = format.money(sale.totalTTC);
  if (figure === 'margin') {
    return {
      detail: total,
      value: margin === null ? undefined : format.signedMoney(margin),
      valueTone: margin < 0 ? 'error' : 'good',
    };
  }
  return {
    detail: margin !== null && t('row.margin', { margin: format.money(margin) }),
    value: total,
    valueTone: sale.isExcluded ? 'muted' : 'default',
  };
}

/**
 * @param {object} props
 * @param {'margin' | 'total'} props.figure The amount on the right; the other is in the subtitle.
 * @param {(sale: object) => unknown} [props.onUndo] Shows Undo in place of that amount.
 */
export function SaleRow({ sale, figure, onDelete, onUndo }) {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const navigation = useNavigation();
  const name = sale.name || t('row.unnamed');
  const qty = Math.abs(sale.qty);
  const { detail, value, valueTone } = getFigures(sale, figure, { t, format });
  const undoLink = onUndo && (
    <TextLink
      icon="arrow-undo"
      label={t('actions.undo')}
      accessibilityLabel={t('row.undo', { name })}
      onPress={() => onUndo(sale)}
    />
  );

  function openSale() {
    if (isEventSale(sale)) navigation.navigate('EventDetail', { id: sale.eventId });
    else navigation.navigate('SaleForm', { id: sale.id });
  }

  const row = (
    <ListRow
      title={qty === 1 ? name : `${format.number(qty)} × ${name}`}
      subtitle={[hasOwnTime(sale) && format.time(sale.at), detail].filter(Boolean).join(' · ')}
      value={onUndo ? undefined : value}
      valueTone={valueTone}
      control={undoLink}
      onPress={openSale}
    >
      <SaleTags sale={sale} />
    </ListRow>
  );
  if (isEventSale(sale)) return row;

  const deleteAction = {
    label: t('actions.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => onDelete(sale),
  };
  return (
    <SwipeRow itemId={sale.id} title={name} actions={[deleteAction]}>
      {row}
    </SwipeRow>
  );
}

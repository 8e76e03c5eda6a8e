import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow } from '../../components';
import { useDialog } from '../../context/DialogContext';
import { deleteMoves, restoreMoves } from '../../db/stockRepository';
import { useFormat } from '../../hooks/useFormat';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';
import { describeMove } from './describeMove';

const ROUTE_BY_REASON = { sale: 'SaleForm', purchase: 'PurchaseDetail' };

/** Opens the move's sale or purchase. A manual move offers its deletion instead. */
export function MoveRow({ move, unit }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const navigation = useNavigation();
  const { showActions } = useDialog();
  const writeWithUndo = useUndoableWrite('stock');
  const description = describeMove(move, unit, { t, format });
  const isCount = move.countedQty !== null;
  const deltaTone = move.delta > 0 && !isCount ? 'good' : 'default';

  const deleteAction = {
    label: t('history.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () =>
      writeWithUndo({
        write: (db) => deleteMoves(db, [move.id]),
        undo: (db) => restoreMoves(db, [move.id]),
        message: t('history.deleted'),
      }),
  };

  function openMove() {
    if (move.refId) navigation.navigate(ROUTE_BY_REASON[move.reason], { id: move.refId });
    else showActions({ title: description.title, actions: [deleteAction] });
  }

  return (
    <ListRow
      {...description}
      iconTone={move.isSuperseded ? 'neutral' : 'primary'}
      titleTone={move.isSuperseded ? 'muted' : 'default'}
      value={isCount ? `= ${format.number(move.countedQty)}` : format.signedNumber(move.delta)}
      valueTone={move.isSuperseded ? 'muted' : deltaTone}
      trailing={
        move.isSuperseded && (
          <AppText variant="micro" tone="muted">
            {t('history.replaced')}
          </AppText>
        )
      }
      onPress={openMove}
    />
  );
}

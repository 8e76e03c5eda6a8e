import { useTranslation } from 'react-i18next';

import { saveManualMove } from '../../db/stock/saveManualMove';
import { deleteMoves } from '../../db/stockRepository';
import { useFormat } from '../../hooks/useFormat';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';

/** Returns a function that saves a move of `item`, offers Undo and, on success, calls `onSaved`. */
export function useManualMove(item, onSaved) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const writeWithUndo = useUndoableWrite('stock');

  return async function saveMove(move) {
    const quantity = format.quantity(move.qty, item.unit);
    const isSaved = await writeWithUndo({
      write: (db) => saveManualMove(db, { ...move, itemId: item.id }),
      undo: deleteMoves,
      message: t(`adjust.saved.${move.mode}`, { name: item.name, quantity }),
    });
    if (isSaved) onSaved();
  };
}

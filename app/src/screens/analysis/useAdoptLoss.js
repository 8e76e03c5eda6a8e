import { useTranslation } from 'react-i18next';
import { saveItem } from '../../db/itemRepository';
import { useFormat } from '../../hooks/useFormat';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';

/** Returns `adoptLoss(entry)`, which saves the measured loss on the item and offers Undo. */
export function useAdoptLoss() {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const writeWithUndo = useUndoableWrite();

  return ({ item: { id, name, lossPct }, measuredLossPct }) =>
    writeWithUndo({
      write: (db) => saveItem(db, { id, lossPct: measuredLossPct }),
      undo: (db) => saveItem(db, { id, lossPct }),
      message: t('waste.adopted', { name, loss: format.percent(measuredLossPct) }),
    });
}

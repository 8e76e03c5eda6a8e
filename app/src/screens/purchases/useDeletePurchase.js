import { useTranslation } from 'react-i18next';

import { deletePurchase, restorePurchase } from '../../db/purchaseRepository';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';

/** Returns a function that deletes a purchase, offers Undo, and resolves to whether it succeeded. */
export function useDeletePurchase() {
  const { t } = useTranslation('purchases');
  const writeWithUndo = useUndoableWrite('purchases');
  return (id) =>
    writeWithUndo({
      write: (db) => deletePurchase(db, id),
      undo: (db) => restorePurchase(db, id),
      message: t('deleted'),
    });
}

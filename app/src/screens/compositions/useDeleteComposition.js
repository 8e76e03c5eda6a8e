import { useTranslation } from 'react-i18next';

import { deleteComposition, restoreComposition } from '../../db/compositions/deleteComposition';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';

/** Returns a function that deletes a composition, offers Undo, and resolves to whether it did. */
export function useDeleteComposition() {
  const { t } = useTranslation('compositions');
  const writeWithUndo = useUndoableWrite('compositions');

  function describeDeletion(name, [firstParent, ...otherParents]) {
    if (!firstParent) return t('deletion.done', { name });
    const key = otherParents.length === 0 ? 'deletion.usedInOne' : 'deletion.usedInSeveral';
    return t(key, { name, parent: firstParent, count: otherParents.length });
  }

  return function deleteWithUndo({ id, name }) {
    return writeWithUndo({
      write: (db) => deleteComposition(db, id),
      undo: (db) => restoreComposition(db, id),
      message: (parentNames) => describeDeletion(name, parentNames),
    });
  };
}

import { useTranslation } from 'react-i18next';

import { restoreRecords } from '../db/recordStore/saveRecords';
import { useErrorToast } from './useErrorToast';
import { useStoreMutation } from './useStoreMutation';
import { useUndoableWrite } from './useUndoableWrite';

/**
 * Returns `deleteRecord(record)`, which offers Undo and resolves to whether it succeeded, and
 * `restoreRecord(record)`. Both show their errors.
 * @param {object} options
 * @param {string} options.type The record type.
 * @param {string} options.namespace Holds the texts `deleted` and `deletedInUse`.
 * @param {(db: object, id: string) => Promise<number>} options.writeDeletion Resolves to the number
 *   of records that still refer to the deleted one.
 */
export function useUndoableDelete({ type, namespace, writeDeletion }) {
  const { t } = useTranslation(namespace);
  const showError = useErrorToast(namespace);
  const writeWithUndo = useUndoableWrite(namespace);
  const restoration = useStoreMutation((db, id) => restoreRecords(db, type, [id]));

  function restoreRecord({ id }) {
    return restoration.mutateAsync(id).catch(showError);
  }

  function deleteRecord({ id, name }) {
    return writeWithUndo({
      write: (db) => writeDeletion(db, id),
      undo: (db) => restoreRecords(db, type, [id]),
      message: (count) => t(count > 0 ? 'deletedInUse' : 'deleted', { name, count }),
    });
  }

  return { deleteRecord, restoreRecord };
}

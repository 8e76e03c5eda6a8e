import { useTranslation } from 'react-i18next';

import { restoreRecords } from '../../db/recordStore/saveRecords';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';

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
  const toast = useToast();
  const getErrorMessage = useErrorMessage(namespace);
  const deletion = useStoreMutation(writeDeletion);
  const restoration = useStoreMutation((db, id) => restoreRecords(db, type, [id]));

  function showError(error) {
    toast.error(getErrorMessage(error));
  }

  function restoreRecord(record) {
    return restoration.mutateAsync(record.id).catch(showError);
  }

  async function deleteRecord(record) {
    try {
      const count = await deletion.mutateAsync(record.id);
      toast.success(t(count > 0 ? 'deletedInUse' : 'deleted', { name: record.name, count }), {
        onUndo: () => restoreRecord(record),
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return { deleteRecord, restoreRecord };
}

import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useStore } from '../../context/StoreContext';
import { undoImport } from '../../db/till/importBatches';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useToast } from '../../hooks/useToast';

/**
 * Returns `confirmUndo({id, saleCount}, onUndone?)`, which asks before it deletes a batch.
 * @param {Function} runTask From useProgressTask.
 */
export function useUndoImport(runTask) {
  const { t } = useTranslation('till');
  const store = useStore();
  const toast = useToast();
  const { confirm } = useDialog();
  const showError = useErrorToast('till');

  return async function confirmUndo({ id, saleCount }, onUndone) {
    const isConfirmed = await confirm({
      title: t('undo.title'),
      message: t('undo.message', { count: saleCount }),
      confirmLabel: t('undo.confirm'),
      cancelLabel: t('undo.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runTask('undoing', async (reportProgress) => {
      await store.write((db) => undoImport(db, id, reportProgress));
      toast.success(t('undo.done'));
      onUndone?.();
    }).catch(showError);
  };
}

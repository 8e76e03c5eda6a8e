import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  assignSupplier,
  removeFormLines,
  restoreFormLines,
  restoreSuppliers,
} from '../../db/orders/formLines';
import { loadOrderForm } from '../../db/orders/loadOrderForm';
import { saveOrderEdits } from '../../db/orders/orderEdits';
import { markOrderSent, undoOrderSent } from '../../db/orders/sendOrder';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useToast } from '../../hooks/useToast';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';

const queryKey = ['orderForm'];

/** Returns the form's `query`, and the `actions` that write to it. */
export function useOrderForm() {
  const { t } = useTranslation('orders');
  const toast = useToast();
  const showError = useErrorToast('orders');
  const writeWithUndo = useUndoableWrite('orders');
  const queryClient = useQueryClient();
  const query = useStoreQuery(queryKey, loadOrderForm);

  // The update is optimistic, so that rapid taps on a stepper each start from the previous value.
  const editMutation = useStoreMutation((db, edit) => saveOrderEdits(db, [edit]), {
    async onMutate(edit) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (form) => ({
        ...form,
        edits: { ...form.edits, [edit.key]: edit },
      }));
    },
    onError: showError,
  });

  function setPackCount({ key, isAdded }, packCount) {
    editMutation.mutate({ key, isAdded, packCount });
  }

  function addItem(item) {
    editMutation.mutate(
      { key: item.id, isAdded: true, packCount: 1 },
      { onSuccess: () => toast.success(t('form.added', { name: item.name })) },
    );
  }

  function removeLine(line) {
    return writeWithUndo({
      write: (db) => removeFormLines(db, [line]),
      undo: (db) => restoreFormLines(db, [line]),
      message: t('form.removed', { name: line.item.name }),
    });
  }

  function setSupplier({ formLines }, supplier) {
    const count = new Set(formLines.map((line) => line.itemId)).size;
    return writeWithUndo({
      write: (db) => assignSupplier(db, formLines, supplier.id),
      undo: (db) => restoreSuppliers(db, formLines),
      message: t('form.supplierAssigned', { count, name: supplier.name }),
    });
  }

  function markSent(group) {
    return writeWithUndo({
      write: (db) => markOrderSent(db, group),
      undo: (db) => undoOrderSent(db, group),
      message: t('form.markedSent'),
    });
  }

  return { query, actions: { setPackCount, addItem, removeLine, setSupplier, markSent } };
}

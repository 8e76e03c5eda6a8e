import { useStore } from '../context/StoreContext';
import { useErrorToast } from './useErrorToast';
import { useToast } from './useToast';

/**
 * Returns `writeWithUndo({ write, undo, message })`. It runs `write(db)`, shows `message` in a toast
 * whose Undo runs `undo(db, result)`, and resolves to whether `write` succeeded. A failure of either
 * is shown with the error texts of `namespace`. `message` may be a function of `result`.
 */
export function useUndoableWrite(namespace) {
  const store = useStore();
  const toast = useToast();
  const showError = useErrorToast(namespace);

  return async function writeWithUndo({ write, undo, message }) {
    try {
      const result = await store.write(write);
      toast.success(typeof message === 'function' ? message(result) : message, {
        onUndo: () => store.write((db) => undo(db, result)).catch(showError),
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}

import { useErrorToast } from './useErrorToast';
import { useStoreMutation } from './useStoreMutation';
import { useToast } from './useToast';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * Guards an edit form, and returns `saveChanges(changes)`, which calls `write(db, changes)` and
 * goes back. Empty `changes` write nothing; a failure keeps the form open.
 */
export function useSaveChanges({ write, isDirty, successMessage }) {
  const toast = useToast();
  const showError = useErrorToast();
  const mutation = useStoreMutation(write);
  const leaveScreen = useUnsavedChangesGuard(isDirty);

  return async function saveChanges(changes) {
    try {
      if (Object.keys(changes).length > 0) await mutation.mutateAsync(changes);
      toast.success(successMessage);
      leaveScreen();
    } catch (error) {
      showError(error);
    }
  };
}

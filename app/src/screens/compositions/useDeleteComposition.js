import { useTranslation } from 'react-i18next';

import { deleteComposition, restoreComposition } from '../../db/compositions/deleteComposition';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';

/** Returns a function that deletes a composition, offers Undo, and resolves to whether it did. */
export function useDeleteComposition() {
  const { t } = useTranslation('compositions');
  const toast = useToast();
  const getErrorMessage = useErrorMessage('compositions');
  const showError = (error) => toast.error(getErrorMessage(error));
  const deletion = useStoreMutation(deleteComposition);
  const restoration = useStoreMutation(restoreComposition, { onError: showError });

  function describeDeletion(name, [firstParent, ...otherParents]) {
    if (!firstParent) return t('deletion.done', { name });
    const key = otherParents.length === 0 ? 'deletion.usedInOne' : 'deletion.usedInSeveral';
    return t(key, { name, parent: firstParent, count: otherParents.length });
  }

  return async function deleteWithUndo({ id, name }) {
    try {
      const parentNames = await deletion.mutateAsync(id);
      toast.success(describeDeletion(name, parentNames), { onUndo: () => restoration.mutate(id) });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}

import { useErrorMessage } from './useErrorMessage';
import { useToast } from './useToast';

/** Returns `showError(error)`, which shows the text of `useErrorMessage(namespace)` in a toast. */
export function useErrorToast(namespace) {
  const toast = useToast();
  const getErrorMessage = useErrorMessage(namespace);

  return function showError(error) {
    toast.error(getErrorMessage(error));
  };
}

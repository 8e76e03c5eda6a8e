import { useConfirmDiscard } from './useConfirmDiscard';

/** Returns a function that calls `onClose`, after asking if the sheet's form `isDirty`. */
export function useConfirmedClose(isDirty, onClose) {
  const confirmDiscard = useConfirmDiscard();

  return async function closeSheet() {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
}

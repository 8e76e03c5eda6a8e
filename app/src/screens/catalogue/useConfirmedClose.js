import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';

/** Returns a function that calls `onClose`, after asking if the sheet's form `isDirty`. */
export function useConfirmedClose(isDirty, onClose) {
  const { t } = useTranslation();
  const { confirm } = useDialog();

  return async function closeSheet() {
    const canClose =
      !isDirty ||
      (await confirm({
        title: t('unsavedChanges.title'),
        message: t('unsavedChanges.message'),
        confirmLabel: t('unsavedChanges.discard'),
        cancelLabel: t('unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  };
}

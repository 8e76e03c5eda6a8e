import { useTranslation } from 'react-i18next';

import { useDialog } from '../context/DialogContext';

/** Returns a function that asks whether to drop unsaved changes, and resolves to the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const { confirm } = useDialog();

  return function confirmDiscard() {
    return confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
  };
}

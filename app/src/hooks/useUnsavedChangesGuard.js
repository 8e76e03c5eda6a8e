import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../context/DialogContext';

/**
 * Asks before the screen is left while `isDirty`.
 *
 * @returns {(navigate?: () => void) => void} `leaveScreen`, which skips the question, for use after
 *   a save or a delete. It goes back, or calls `navigate` when given.
 */
export function useUnsavedChangesGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const isLeavingRef = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveScreen(navigate = () => navigation.goBack()) {
    isLeavingRef.current = true;
    navigate();
    isLeavingRef.current = false;
  };
}

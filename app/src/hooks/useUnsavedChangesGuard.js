import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before the screen is left while `isDirty`.
 *
 * @returns {(navigate?: () => void) => void} `leaveScreen`, which skips the question, for use after
 *   a save or a delete. It goes back, or calls `navigate` when given.
 */
export function useUnsavedChangesGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveScreen(navigate = () => navigation.goBack()) {
    isLeavingRef.current = true;
    navigate();
    isLeavingRef.current = false;
  };
}

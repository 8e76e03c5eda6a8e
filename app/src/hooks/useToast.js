import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/**
 * Returns `success(message, options)` and `error(message, options)`, where `options` may hold
 * `onUndo`, or another `action` as `{ label, onPress }`.
 */
export function useToast() {
  const { t } = useTranslation();

  return useMemo(() => {
    function showToast(type, message, { onUndo, action } = {}) {
      const toastAction = onUndo ? { label: t('actions.undo'), onPress: onUndo } : action;
      Toast.show({
        type,
        text1: message,
        props: { action: toastAction },
        visibilityTime: toastAction || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
      });
      AccessibilityInfo.announceForAccessibility(message);
    }

    return {
      success: (message, options) => showToast('success', message, options),
      error: (message, options) => showToast('error', message, options),
    };
  }, [t]);
}

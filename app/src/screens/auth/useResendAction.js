import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useToast } from '../../hooks/useToast';

/** The action that calls `requestCode` again, and reports the outcome. */
export function useResendAction(requestCode) {
  const { t } = useTranslation('auth');
  const toast = useToast();
  const showError = useErrorToast('auth');

  async function resendCode() {
    try {
      await requestCode();
      toast.success(t('resetPassword.resent'));
    } catch (error) {
      showError(error);
    }
  }

  return { label: t('resetPassword.resend'), onPress: resendCode };
}

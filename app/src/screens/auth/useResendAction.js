import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../hooks/useToast';

/** The action that calls `requestCode` again, and reports the outcome. */
export function useResendAction(requestCode) {
  const { t } = useTranslation('auth');
  const toast = useToast();
  const getErrorMessage = useErrorMessage('auth');

  async function resendCode() {
    try {
      await requestCode();
      toast.success(t('resetPassword.resent'));
    } catch (error) {
      toast.error(getErrorMessage(error));
    }
  }

  return { label: t('resetPassword.resend'), onPress: resendCode };
}

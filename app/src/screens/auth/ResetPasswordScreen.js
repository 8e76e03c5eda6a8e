import { useTranslation } from 'react-i18next';
import fieldLimits from '../../api/fieldLimits.json';
import { IconTile, TextField } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../hooks/useToast';
import { AuthStep } from './AuthStep';
import { NewPasswordField } from './NewPasswordField';
import { useAuthForm } from './useAuthForm';

const CODE_LENGTH = fieldLimits.ConfirmPasswordResetRequest.code.maxLength;

// A code pasted from an e-mail may bring spaces with it.
const extractDigits = (text) => text.replace(/\D/g, '');

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { apiClient, adoptSession } = useAuth();
  const toast = useToast();
  const getErrorMessage = useErrorMessage('auth');
  const form = useAuthForm({ code: '', newPassword: '' }, async ({ code, newPassword }) => {
    const request = { email, code: extractDigits(code), newPassword };
    await adoptSession(await apiClient.confirmPasswordReset(request));
  });

  function validateCode(code) {
    const isComplete = extractDigits(code).length === CODE_LENGTH;
    return isComplete || t('fields.codeFormat', { count: CODE_LENGTH });
  }

  async function resendCode() {
    try {
      await apiClient.requestPasswordReset({ email });
      toast.success(t('resetPassword.resent'));
    } catch (error) {
      toast.error(getErrorMessage(error));
    }
  }

  return (
    <AuthStep
      picture={<IconTile icon="mail-open" tone="primary" size={80} isRound />}
      heading={t('resetPassword.heading')}
      intro={t('resetPassword.intro', { email })}
      form={form}
      submitLabel={t('resetPassword.submit')}
      secondaryAction={{ label: t('resetPassword.resend'), onPress: resendCode }}
    >
      <TextField
        control={form.control}
        name="code"
        type="code"
        icon="keypad-outline"
        label={t('fields.code')}
        validate={validateCode}
        onNext={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        onSubmitEditing={form.submit}
      />
    </AuthStep>
  );
}

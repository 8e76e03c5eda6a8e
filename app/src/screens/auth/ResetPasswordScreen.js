import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { AuthStep } from './AuthStep';
import { CodeField, extractDigits } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { useAuthForm } from './useAuthForm';
import { useResendAction } from './useResendAction';

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { apiClient, adoptSession } = useAuth();
  const resendAction = useResendAction(() => apiClient.requestPasswordReset({ email }));
  const form = useAuthForm({ code: '', newPassword: '' }, async ({ code, newPassword }) => {
    const request = { email, code: extractDigits(code), newPassword };
    await adoptSession(await apiClient.confirmPasswordReset(request));
  });

  return (
    <AuthStep
      picture={<IconTile icon="mail-open" tone="primary" size={80} isRound />}
      heading={t('resetPassword.heading')}
      intro={t('resetPassword.intro', { email })}
      form={form}
      submitLabel={t('resetPassword.submit')}
      secondaryAction={resendAction}
    >
      <CodeField control={form.control} onNext={() => form.setFocus('newPassword')} />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        onSubmitEditing={form.submit}
      />
    </AuthStep>
  );
}

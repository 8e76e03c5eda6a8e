import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { AuthStep } from '../auth/AuthStep';
import { CodeField, extractDigits } from '../auth/CodeField';
import { useAuthForm } from '../auth/useAuthForm';
import { useResendAction } from '../auth/useResendAction';

export function ConfirmCodeStep() {
  const { t } = useTranslation('account');
  const { account, apiClient, updateAccount } = useAuth();
  const resendAction = useResendAction(apiClient.requestEmailVerification);
  const form = useAuthForm({ code: '' }, async ({ code }) => {
    await updateAccount(await apiClient.confirmEmailVerification({ code: extractDigits(code) }));
  });

  return (
    <AuthStep
      picture={<IconTile icon="mail-open" tone="primary" size={80} isRound />}
      heading={t('verifyEmail.codeHeading')}
      intro={t('verifyEmail.codeIntro', { email: account.email })}
      form={form}
      submitLabel={t('verifyEmail.submit')}
      secondaryAction={resendAction}
    >
      <CodeField control={form.control} onSubmitEditing={form.submit} />
    </AuthStep>
  );
}

import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { AuthStep } from '../auth/AuthStep';
import { useAuthForm } from '../auth/useAuthForm';

export function RequestCodeStep({ onSent }) {
  const { t } = useTranslation('account');
  const { account, apiClient } = useAuth();
  const form = useAuthForm({}, async () => {
    await apiClient.requestEmailVerification();
    onSent();
  });

  return (
    <AuthStep
      picture={<IconTile icon="mail" tone="primary" size={80} isRound />}
      heading={t('verifyEmail.heading')}
      intro={t('verifyEmail.intro', { email: account.email })}
      form={form}
      submitLabel={t('verifyEmail.send')}
    />
  );
}

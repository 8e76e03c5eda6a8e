import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { AuthStep } from './AuthStep';
import { EmailField } from './EmailField';
import { useAuthForm } from './useAuthForm';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { apiClient } = useAuth();
  const form = useAuthForm({ email: route.params.email }, async (values) => {
    const email = values.email.trim();
    await apiClient.requestPasswordReset({ email });
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <AuthStep
      picture={<IconTile icon="key" tone="primary" size={80} isRound />}
      heading={t('forgotPassword.heading')}
      intro={t('forgotPassword.intro')}
      form={form}
      submitLabel={t('forgotPassword.submit')}
    >
      <EmailField control={form.control} returnKeyType="send" onSubmitEditing={form.submit} />
    </AuthStep>
  );
}

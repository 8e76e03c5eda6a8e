import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useToast } from '../../hooks/useToast';
import { AuthStep } from '../auth/AuthStep';
import { NewPasswordField } from '../auth/NewPasswordField';
import { PasswordField } from '../auth/PasswordField';
import { useAuthForm } from '../auth/useAuthForm';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { changePassword } = useAuth();
  const toast = useToast();
  const form = useAuthForm({ currentPassword: '', newPassword: '' }, async (passwords) => {
    await changePassword(passwords);
    toast.success(t('changePassword.done'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <AuthStep
      picture={<IconTile icon="key" tone="primary" size={80} isRound />}
      heading={t('changePassword.heading')}
      intro={t('changePassword.intro')}
      form={form}
      submitLabel={t('changePassword.submit')}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('changePassword.current')}
        onNext={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth:fields.newPassword')}
        onSubmitEditing={form.submit}
      />
    </AuthStep>
  );
}

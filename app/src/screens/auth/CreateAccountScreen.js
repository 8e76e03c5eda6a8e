import { useTranslation } from 'react-i18next';
import { DaisyMark } from '../../artwork/DaisyMark';
import { useAuth } from '../../context/AuthContext';
import { useLanguage } from '../../hooks/useLanguage';
import { AuthStep } from './AuthStep';
import { EmailField } from './EmailField';
import { NewPasswordField } from './NewPasswordField';
import { useAuthForm } from './useAuthForm';

export function CreateAccountScreen({ route }) {
  const { t } = useTranslation('auth');
  const { signUp } = useAuth();
  const { language } = useLanguage();
  const form = useAuthForm({ email: route.params.email, password: '' }, ({ email, password }) =>
    signUp({ email: email.trim(), password, language }),
  );

  return (
    <AuthStep
      picture={<DaisyMark size={80} />}
      heading={t('createAccount.heading')}
      intro={t('createAccount.intro')}
      form={form}
      submitLabel={t('createAccount.submit')}
    >
      <EmailField control={form.control} onNext={() => form.setFocus('password')} />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={form.submit}
      />
    </AuthStep>
  );
}

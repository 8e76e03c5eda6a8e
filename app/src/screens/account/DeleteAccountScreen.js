import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useToast } from '../../hooks/useToast';
import { AuthStep } from '../auth/AuthStep';
import { PasswordField } from '../auth/PasswordField';
import { useAuthForm } from '../auth/useAuthForm';
import { ExportDataCard } from './ExportDataCard';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { deleteAccount } = useAuth();
  const toast = useToast();
  const form = useAuthForm({ password: '' }, async ({ password }) => {
    await deleteAccount(password);
    toast.success(t('deleteAccount.done'));
  });

  // The return key does not submit: deletion takes a deliberate press of the button.
  return (
    <AuthStep
      picture={<IconTile icon="trash" tone="error" size={80} isRound />}
      heading={t('deleteAccount.heading')}
      intro={t('deleteAccount.intro')}
      form={form}
      submitLabel={t('deleteAccount.submit')}
      submitVariant="danger"
    >
      <ExportDataCard />
      <PasswordField control={form.control} label={t('deleteAccount.password')} />
    </AuthStep>
  );
}

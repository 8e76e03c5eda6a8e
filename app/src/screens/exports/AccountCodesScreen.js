import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import fieldLimits from '../../api/fieldLimits.json';
import { AppText, Button, Screen, TextField } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { saveSettings } from '../../db/settingsRepository';
import { ACCOUNT_KEYS, getAccountCodes } from '../../domain/journal';
import { useFormat } from '../../hooks/useFormat';
import { useSaveChanges } from '../../hooks/useSaveChanges';

export function AccountCodesScreen() {
  const { t } = useTranslation('exports');
  const { taxTerms } = useFormat();
  const defaultValues = getAccountCodes(useSettings());
  const { control, formState, handleSubmit, setFocus } = useForm({ defaultValues });
  const saveChanges = useSaveChanges({
    write: saveSettings,
    isDirty: formState.isDirty,
    successMessage: t('codes.saved'),
  });

  const submitForm = handleSubmit((values) => {
    const accountCodes = Object.fromEntries(ACCOUNT_KEYS.map((key) => [key, values[key].trim()]));
    return saveChanges({ accountCodes });
  });

  return (
    <Screen
      title={t('codes.title')}
      footer={<Button label={t('actions.save')} onPress={submitForm} />}
    >
      <AppText tone="secondary">{t('codes.hint')}</AppText>
      {ACCOUNT_KEYS.map((key, index) => (
        <TextField
          key={key}
          control={control}
          name={key}
          label={t(`accounts.${key}`, taxTerms)}
          limits={fieldLimits.AccountCodes[key]}
          isRequired
          autoCapitalize="characters"
          autoCorrect={false}
          onNext={ACCOUNT_KEYS[index + 1] && (() => setFocus(ACCOUNT_KEYS[index + 1]))}
        />
      ))}
    </Screen>
  );
}

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import fieldLimits from '../../api/fieldLimits.json';
import { AppText, Button, Screen, TextField } from '../../components';
import { saveContactDetails } from '../../db/settingsRepository';
import { useSaveChanges } from '../../hooks/useSaveChanges';

const LIMITS = fieldLimits.ContactDetails;

export function ContactDetailsForm({ contactDetails }) {
  const { t } = useTranslation('account');
  const { control, formState, handleSubmit, setFocus } = useForm({ defaultValues: contactDetails });
  const { isDirty, dirtyFields } = formState;
  const saveChanges = useSaveChanges({
    write: saveContactDetails,
    isDirty,
    successMessage: t('contact.saved'),
  });

  const submitForm = handleSubmit((values) => {
    const changedNames = Object.keys(LIMITS).filter((name) => dirtyFields[name]);
    return saveChanges(Object.fromEntries(changedNames.map((name) => [name, values[name].trim()])));
  });

  return (
    <Screen
      title={t('contact.title')}
      footer={<Button label={t('actions.save')} onPress={submitForm} />}
    >
      <AppText tone="secondary">{t('contact.intro')}</AppText>
      <TextField
        control={control}
        name="shopName"
        label={t('contact.shopName')}
        autoCapitalize="words"
        limits={LIMITS.shopName}
        onNext={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        type="phone"
        label={t('contact.phone')}
        limits={LIMITS.phone}
        onNext={() => setFocus('address')}
      />
      <TextField
        control={control}
        name="address"
        label={t('contact.address')}
        autoComplete="street-address"
        limits={LIMITS.address}
        isMultiline
      />
    </Screen>
  );
}

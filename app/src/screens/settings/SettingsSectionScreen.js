import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Screen } from '../../components';
import { getCountry } from '../../constants/countries';
import { useSettings } from '../../context/SettingsContext';
import { saveSettings } from '../../db/settingsRepository';
import { getSettingsChanges, toSettingsDraft } from '../../domain/settingsDraft';
import { useFormat } from '../../hooks/useFormat';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { SettingsFormProvider } from '../setup/fields/SettingsFormProvider';
import { SETTINGS_SECTIONS } from './settingsSections';

/** `route.params.name` is a key of SETTINGS_SECTIONS. */
export function SettingsSectionScreen({ route }) {
  const { name } = route.params;
  const { Fields, fieldGroups } = SETTINGS_SECTIONS[name];
  const { t } = useTranslation('settings');
  const { taxName } = useFormat();
  const settings = useSettings();
  const [initialDraft] = useState(() => toSettingsDraft(settings, getCountry(settings.country)));
  const form = useForm({ defaultValues: initialDraft });
  const saveChanges = useSaveChanges({
    write: saveSettings,
    isDirty: form.formState.isDirty,
    successMessage: t('saved'),
  });
  const submitForm = form.handleSubmit((draft) =>
    saveChanges(getSettingsChanges(initialDraft, draft, fieldGroups)),
  );

  return (
    <Screen
      title={t(`sections.${name}.title`, { tax: taxName })}
      footer={<Button label={t('actions.save')} onPress={submitForm} />}
    >
      <AppText tone="secondary">{t(`sections.${name}.intro`)}</AppText>
      <SettingsFormProvider form={form}>
        <Fields />
      </SettingsFormProvider>
    </Screen>
  );
}

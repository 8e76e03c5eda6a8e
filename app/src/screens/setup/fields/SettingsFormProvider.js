import { useMemo } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { SettingsProvider } from '../../../context/SettingsContext';

/**
 * Gives the field groups their `form`, whose values are a SettingsDraft. Inside it, amounts and the
 * tax name follow the draft's country and currency instead of the saved ones.
 */
export function SettingsFormProvider({ form, children }) {
  const [country, currency] = useWatch({ control: form.control, name: ['country', 'currency'] });
  const settings = useMemo(
    () => (country && currency ? { country, currency } : null),
    [country, currency],
  );

  return (
    <FormProvider {...form}>
      <SettingsProvider settings={settings}>{children}</SettingsProvider>
    </FormProvider>
  );
}

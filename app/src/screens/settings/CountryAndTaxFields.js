import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, SectionHeader } from '../../components';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';
import { CountryFields } from '../setup/fields/CountryFields';
import { TaxFields } from '../setup/fields/TaxFields';

const EXAMPLE_AMOUNT = 10;

export function CountryAndTaxFields() {
  const { t } = useTranslation('settings');
  const { defaultValues } = useFormState();
  const currency = useWatch({ name: 'currency' });
  const format = useFormat();
  const savedFormat = useFormat(defaultValues);

  return (
    <>
      <CountryFields />
      {currency !== defaultValues.currency && (
        <Banner
          tone="warning"
          message={t('currencyWarning', {
            before: savedFormat.wholeMoney(EXAMPLE_AMOUNT),
            after: format.wholeMoney(EXAMPLE_AMOUNT),
          })}
        />
      )}
      <SectionHeader title={capitalize(format.taxName)} />
      <TaxFields />
    </>
  );
}

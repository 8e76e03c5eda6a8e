import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components';
import { getCountry, listCountries } from '../../../constants/countries';
import { getCountrySuggestions } from '../../../domain/settingsDraft';
import { useFormat } from '../../../hooks/useFormat';

const EXAMPLE_PRICE = 24.5;

function listOptions(language) {
  const countries = listCountries(language);
  const currencies = [...new Set(countries.map((country) => country.currency))].sort();
  return {
    countries: countries.map(({ code, name }) => ({ value: code, label: name })),
    currencies: currencies.map((currency) => ({ value: currency, label: currency })),
  };
}

export function CountryFields() {
  const { t, i18n } = useTranslation('setup');
  const format = useFormat();
  const { control, setValue } = useFormContext();
  const options = useMemo(() => listOptions(i18n.resolvedLanguage), [i18n.resolvedLanguage]);
  const currentCountryCode = useWatch({ name: 'country' });

  function applySuggestions(countryCode) {
    if (countryCode === currentCountryCode) return;
    for (const [name, value] of Object.entries(getCountrySuggestions(getCountry(countryCode)))) {
      setValue(name, value, { shouldDirty: true, shouldValidate: value !== null });
    }
  }

  return (
    <>
      <PickerField
        control={control}
        name="country"
        label={t('country.label')}
        options={options.countries}
        onValueChange={applySuggestions}
        isRequired
      />
      <PickerField
        control={control}
        name="currency"
        label={t('country.currency')}
        hint={t('country.currencyHint', { example: format.money(EXAMPLE_PRICE) })}
        options={options.currencies}
        isRequired
      />
    </>
  );
}

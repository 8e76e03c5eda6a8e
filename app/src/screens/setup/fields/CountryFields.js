import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components';
import { getCountry, listCountries } from '../../../constants/countries';
import { listCurrencies } from '../../../constants/currencies';
import { getCountrySuggestions } from '../../../domain/settingsDraft';
import { useFormat } from '../../../hooks/useFormat';

const EXAMPLE_PRICE = 24.5;

function listOptions(language) {
  return {
    countries: listCountries(language).map(({ code, name }) => ({ value: code, label: name })),
    currencies: listCurrencies(language).map(({ code, name }) => ({
      value: code,
      label: `${code} · ${name}`,
    })),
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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { ChipRow, FieldFrame, NumberField } from '../../components';
import { getCountry } from '../../constants/countries';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';

const OTHER_RATE = 'other';

/** Offers the shop's rate (stored as null), the country's standard rate, and a typed one. */
export function VatRateField({ editor: { form, values, costing } }) {
  const { t } = useTranslation('compositions');
  const format = useFormat();
  const { country, vatRate: shopRate } = costing.settings;
  const standardRate = getCountry(country)?.standardVatRate ?? shopRate;

  const presets = [
    { value: null, label: t('vat.usual', { rate: format.percent(shopRate, 3) }) },
    standardRate !== shopRate && { value: standardRate, label: format.percent(standardRate, 3) },
  ].filter(Boolean);
  const [isOtherRate, setIsOtherRate] = useState(
    presets.every((preset) => preset.value !== values.vatRate),
  );

  function selectOption(value) {
    setIsOtherRate(value === OTHER_RATE);
    if (value !== OTHER_RATE) form.setValue('vatRate', value);
  }

  return (
    <>
      <FieldFrame label={capitalize(t('vat.title', format.taxTerms))}>
        <ChipRow
          isWrapping
          options={[...presets, { value: OTHER_RATE, label: t('vat.other') }]}
          value={isOtherRate ? OTHER_RATE : values.vatRate}
          onChange={selectOption}
        />
      </FieldFrame>
      {isOtherRate && (
        <NumberField
          control={form.control}
          name="vatRate"
          label={t('vat.ownRate')}
          limits={fieldLimits.Composition.vatRate}
          suffix="%"
          isRequired
        />
      )}
    </>
  );
}

import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import fieldLimits from '../../../api/fieldLimits.json';
import { Banner, ChipRow, NumberField, OptionCard } from '../../../components';
import { getCountry } from '../../../constants/countries';
import { capitalize } from '../../../formatting/capitalize';
import { useFormat } from '../../../hooks/useFormat';

const RATE_DECIMALS = 3;

export function TaxFields() {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { control, setValue } = useFormContext();
  const [countryCode, isVatRegistered, vatRate] = useWatch({
    name: ['country', 'isVatRegistered', 'vatRate'],
  });
  const country = getCountry(countryCode);
  const tax = format.taxName;
  const hasReducedRate = country?.flowerVatRate !== country?.standardVatRate;

  function createRateOption(rateName) {
    const rate = format.percent(country[rateName], RATE_DECIMALS);
    return { value: country[rateName], label: t(`tax.${rateName}`, { rate }) };
  }

  return (
    <>
      <OptionCard
        title={t('tax.registered', { tax })}
        description={t('tax.registeredDescription', { tax })}
        isSelected={isVatRegistered}
        onPress={() => setValue('isVatRegistered', true, { shouldDirty: true })}
      />
      <OptionCard
        title={t('tax.notRegistered', { tax })}
        description={t('tax.notRegisteredDescription')}
        isSelected={!isVatRegistered}
        onPress={() => setValue('isVatRegistered', false, { shouldDirty: true })}
      />
      {isVatRegistered && (
        <>
          <NumberField
            control={control}
            name="vatRate"
            label={capitalize(t('tax.rate', { tax }))}
            suffix="%"
            limits={fieldLimits.Settings.vatRate}
            isRequired
          />
          {hasReducedRate && (
            <ChipRow
              options={['flowerVatRate', 'standardVatRate'].map(createRateOption)}
              value={vatRate}
              onChange={(rate) =>
                setValue('vatRate', rate, { shouldDirty: true, shouldValidate: true })
              }
              isWrapping
            />
          )}
          <Banner message={t(country?.flowerVatRate ? 'tax.checkRate' : 'tax.askRate')} />
        </>
      )}
    </>
  );
}

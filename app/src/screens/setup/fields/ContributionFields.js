import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import fieldLimits from '../../../api/fieldLimits.json';
import { Banner, NumberField, OptionCard } from '../../../components';
import { getCountry } from '../../../constants/countries';

const RATE_NAMES_BY_BASIS = { profit: 'chargeRate', turnover: 'turnoverChargeRate' };

export function ContributionFields() {
  const { t } = useTranslation('setup');
  const { control, setValue } = useFormContext();
  const [countryCode, chargeBasis] = useWatch({ name: ['country', 'chargeBasis'] });
  const rateName = RATE_NAMES_BY_BASIS[chargeBasis];
  const hasSuggestion = Boolean(getCountry(countryCode)?.[rateName]);

  return (
    <>
      {Object.keys(RATE_NAMES_BY_BASIS).map((basis) => (
        <OptionCard
          key={basis}
          title={t(`contributions.${basis}.title`)}
          description={t(`contributions.${basis}.description`, { context: countryCode })}
          isSelected={basis === chargeBasis}
          onPress={() => setValue('chargeBasis', basis, { shouldDirty: true })}
        />
      ))}
      <NumberField
        key={rateName}
        control={control}
        name={rateName}
        label={t(`contributions.${chargeBasis}.label`)}
        suffix="%"
        limits={fieldLimits.Settings[rateName]}
        isRequired
      />
      <Banner message={t(hasSuggestion ? 'contributions.checkRate' : 'contributions.askRate')} />
    </>
  );
}

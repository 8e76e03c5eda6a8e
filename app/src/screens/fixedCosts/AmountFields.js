import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { ChoiceField, NumberField } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { useFormat } from '../../hooks/useFormat';
import { FrequencyInput } from './FrequencyInput';

/** The fields `amount` and `frequency`, under `namePrefix`. Other props go to the amount. */
export function AmountFields({ control, namePrefix = '', ...amountProps }) {
  const { t } = useTranslation('fixedCosts');
  const { taxName } = useFormat();
  const { isVatRegistered } = useSettings();

  return (
    <>
      <NumberField
        control={control}
        name={`${namePrefix}amount`}
        label={t('form.amount')}
        hint={isVatRegistered ? t('form.amountHint', { tax: taxName }) : undefined}
        limits={fieldLimits.FixedCost.amount}
        isMoney
        {...amountProps}
      />
      <ChoiceField input={FrequencyInput} control={control} name={`${namePrefix}frequency`} />
    </>
  );
}

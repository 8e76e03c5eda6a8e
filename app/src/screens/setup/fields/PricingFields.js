import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import fieldLimits from '../../../api/fieldLimits.json';
import { AppText, NumberField } from '../../../components';
import { getCoefficient, isValidPricingValue } from '../../../domain/pricing';
import { toSettings } from '../../../domain/settingsDraft';
import { addTax } from '../../../domain/tax';
import { useFormat } from '../../../hooks/useFormat';
import { EXAMPLE_COST, PricingMethodCard } from './PricingMethodCard';

const PRICING_METHODS = ['coefficient', 'markup', 'grossMargin'];

export function PricingFields() {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { control, setValue } = useFormContext();
  const draft = useWatch();
  const settings = toSettings(draft);
  const { pricingMethod, pricingValue, vatRate } = settings;

  function describeTaxInclusivePrice() {
    if (!vatRate || pricingValue === null) return undefined;
    if (!isValidPricingValue(pricingMethod, pricingValue)) return undefined;
    const coefficientTTC = addTax(getCoefficient(settings), vatRate);
    return t('pricing.withTax', {
      tax: format.taxName,
      rate: format.percent(vatRate, 3),
      coefficient: format.number(coefficientTTC),
      price: format.money(EXAMPLE_COST * coefficientTTC),
    });
  }

  return (
    <>
      <AppText variant="label" tone="secondary">
        {t(vatRate ? 'pricing.exampleBeforeTax' : 'pricing.example', {
          cost: format.wholeMoney(EXAMPLE_COST),
          tax: format.taxName,
        })}
      </AppText>
      {PRICING_METHODS.map((method) => (
        <PricingMethodCard
          key={method}
          pricingMethod={method}
          pricingValue={draft.pricingValues[method]}
          isSelected={method === pricingMethod}
          onPress={() => setValue('pricingMethod', method, { shouldDirty: true })}
        />
      ))}
      <NumberField
        key={pricingMethod}
        control={control}
        name={`pricingValues.${pricingMethod}`}
        label={t(`pricing.${pricingMethod}.label`)}
        hint={describeTaxInclusivePrice()}
        {...(pricingMethod === 'coefficient' ? { prefix: '×' } : { suffix: '%' })}
        limits={fieldLimits.Settings.pricingValue}
        validate={(value) =>
          isValidPricingValue(pricingMethod, value) || t(`pricing.${pricingMethod}.invalid`)
        }
        isRequired
      />
    </>
  );
}

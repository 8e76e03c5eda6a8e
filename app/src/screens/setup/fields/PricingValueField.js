import { useTranslation } from 'react-i18next';
import fieldLimits from '../../../api/fieldLimits.json';
import { NumberField } from '../../../components';
import { getCoefficient, isValidPricingValue } from '../../../domain/pricing';
import { addTax } from '../../../domain/tax';
import { useFormat } from '../../../hooks/useFormat';
import { EXAMPLE_COST } from './PricingMethodCard';

/** The value of the pricing method of `settings`, with its tax-inclusive coefficient. */
export function PricingValueField({ control, settings }) {
  const { t } = useTranslation('setup');
  const format = useFormat();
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
    <NumberField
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
  );
}

import { Fragment } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components';
import { toSettings } from '../../../domain/settingsDraft';
import { useFormat } from '../../../hooks/useFormat';
import { EXAMPLE_COST, PricingMethodCard } from './PricingMethodCard';
import { PricingValueField } from './PricingValueField';

const PRICING_METHODS = ['coefficient', 'markup', 'grossMargin'];

/** The value's field follows its card, so that the example stays in view above the keyboard. */
export function PricingFields() {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { control, setValue } = useFormContext();
  const draft = useWatch();
  const settings = toSettings(draft);

  return (
    <>
      <AppText variant="label" tone="secondary">
        {t(settings.vatRate ? 'pricing.exampleBeforeTax' : 'pricing.example', {
          cost: format.wholeMoney(EXAMPLE_COST),
          ...format.taxTerms,
        })}
      </AppText>
      {PRICING_METHODS.map((method) => (
        <Fragment key={method}>
          <PricingMethodCard
            pricingMethod={method}
            pricingValue={draft.pricingValues[method]}
            isSelected={method === draft.pricingMethod}
            onPress={() => setValue('pricingMethod', method, { shouldDirty: true })}
          />
          {method === draft.pricingMethod && (
            <PricingValueField control={control} settings={settings} />
          )}
        </Fragment>
      ))}
    </>
  );
}

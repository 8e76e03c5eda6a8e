import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { ChoiceField, ListRow, RowCard, Stepper, SwitchRow } from '../../components';
import { removeNoise } from '../../domain/rounding';
import { addTax, getVatRate } from '../../domain/tax';
import { useFormat } from '../../hooks/useFormat';
import { OwnPriceFields } from './OwnPriceFields';

const LABOUR_STEP_MINUTES = 5;

/** Labour, and the florist's own price. */
export function PricingCard({ editor }) {
  const { form, values, pricing, costing } = editor;
  const { settings } = costing;
  const { t } = useTranslation('compositions');
  const navigation = useNavigation();
  const format = useFormat();
  const hasLabourRate = settings.labourRatePerHour > 0;

  function describeLabour() {
    if (!hasLabourRate) return t('labour.noRate');
    const baseMinutes = pricing && removeNoise(pricing.recipe.labourMinutes - values.labourMinutes);
    return t(baseMinutes > 0 ? 'labour.costWithBases' : 'labour.cost', {
      rate: format.money(settings.labourRatePerHour),
      cost: format.money(pricing?.labourCost),
      minutes: format.number(baseMinutes),
    });
  }

  function describePricingMethod() {
    if (settings.categoryCoefficients || settings.designFeePct > 0) return t('ownPrice.detailed');
    const vatRate = getVatRate(settings, values.vatRate);
    return t(`ownPrice.${settings.pricingMethod}`, {
      context: vatRate > 0 ? 'taxed' : undefined,
      ...format.taxTerms,
      coefficientTTC: format.number(addTax(settings.pricingValue, vatRate)),
      coefficient: format.number(settings.pricingValue, 3),
      rate: format.percent(settings.pricingValue, 2),
    });
  }

  function prefillOwnPrice(hasOwnPrice) {
    if (!hasOwnPrice || values[values.priceBasis] !== null || !pricing?.computedPriceHT) return;
    form.setValue('exactPriceHT', pricing.computedPriceHT);
    form.setValue('priceBasis', 'exactPriceHT');
  }

  return (
    <RowCard footer={values.hasOwnPrice && <OwnPriceFields editor={editor} />}>
      <ListRow
        icon="time-outline"
        iconTone="neutral"
        title={t('figures.labour')}
        subtitle={describeLabour()}
        subtitleTone={hasLabourRate ? 'muted' : 'primary'}
        onPress={hasLabourRate ? undefined : () => navigation.push('Settings')}
        control={
          <ChoiceField
            input={Stepper}
            control={form.control}
            name="labourMinutes"
            label={t('labour.minutes')}
            suffix={t('labour.unit')}
            step={LABOUR_STEP_MINUTES}
            maximum={fieldLimits.Composition.labourMinutes.maximum}
          />
        }
      />
      <ChoiceField
        input={SwitchRow}
        control={form.control}
        name="hasOwnPrice"
        title={t('ownPrice.title')}
        subtitle={describePricingMethod()}
        onValueChange={prefillOwnPrice}
      />
    </RowCard>
  );
}

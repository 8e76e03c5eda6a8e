import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { Columns, NumberField } from '../../components';
import { toOwnPrices } from '../../domain/compositionFormValues';
import { getVatRate } from '../../domain/tax';
import { useFormat } from '../../hooks/useFormat';

/** The own price with and before tax: typing either one fills in the other. */
export function OwnPriceFields({ editor: { form, values, composition, costing } }) {
  const { t } = useTranslation('compositions');
  const format = useFormat();
  const { settings } = costing;

  const { priceBasis } = values;
  const { priceOverrideHT } = composition;
  const vatRate = getVatRate(settings, composition.vatRate);

  useEffect(() => {
    for (const [name, price] of Object.entries(toOwnPrices(priceOverrideHT, vatRate))) {
      if (name === priceBasis) continue;
      form.setValue(name, price);
      form.clearErrors(name);
    }
  }, [form, priceBasis, priceOverrideHT, vatRate]);

  function renderField(name, label) {
    return (
      <NumberField
        control={form.control}
        name={name}
        label={label}
        limits={fieldLimits.Composition.priceOverrideHT}
        isRequired
        isMoney
        onValueChange={() => form.setValue('priceBasis', name)}
      />
    );
  }

  if (!settings.isVatRegistered) return renderField('ownPriceTTC', t('ownPrice.untaxed'));
  return (
    <Columns>
      {renderField('ownPriceTTC', t('ownPrice.withTax', format.taxTerms))}
      {renderField('ownPriceHT', t('ownPrice.beforeTax', format.taxTerms))}
    </Columns>
  );
}

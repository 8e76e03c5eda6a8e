import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { Columns, NumberField } from '../../components';
import { usePriceHint } from '../catalogue/usePriceHint';

const LIMITS = fieldLimits.PurchaseLine;

/** @param {{form: object, unit: 'stem' | 'piece'}} props `form` comes from `useLineForm`. */
export function PurchaseLineFields({ form, unit, autoFocus }) {
  const { t } = useTranslation('purchases');
  const priceHint = usePriceHint();
  const { control, setFocus, updateDerivedValues } = form;
  const getFieldProps = (name, basis) => ({
    control,
    name,
    label: t(`line.${name}.${unit}`),
    isRequired: true,
    onValueChange: () => updateDerivedValues(basis),
  });

  return (
    <>
      <Columns>
        <NumberField
          {...getFieldProps('packCount', { quantityBasis: 'pack' })}
          limits={LIMITS.qty}
          autoFocus={autoFocus}
          onNext={() => setFocus('packPrice')}
        />
        <NumberField
          {...getFieldProps('unitCount', { quantityBasis: 'unit' })}
          limits={LIMITS.qty}
          onNext={() => setFocus('unitPrice')}
        />
      </Columns>
      <Columns>
        <NumberField
          {...getFieldProps('packPrice', { priceBasis: 'pack' })}
          limits={LIMITS.unitPriceHT}
          hint={priceHint}
          isMoney
        />
        <NumberField
          {...getFieldProps('unitPrice', { priceBasis: 'unit' })}
          limits={LIMITS.unitPriceHT}
          isMoney
        />
      </Columns>
      <NumberField {...getFieldProps('unitsPerPack')} limits={LIMITS.unitsPerPack} />
    </>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { Columns, NumberField } from '../../components';
import { getUnitPrice } from '../../domain/prices';
import { roundMoney } from '../../domain/rounding';
import { useFormat } from '../../hooks/useFormat';
import { usePriceHint } from './usePriceHint';

/**
 * The pack size, pack price and loss of an item.
 * @param {object} props
 * @param {object} props.form From `useItemForm`.
 * @param {import('../../domain/prices').PriceEntry} [props.estimate] Applies while no price is typed.
 */
export function ItemPriceFields({ form, estimate, isPriceRequired = false }) {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const priceHint = usePriceHint();
  const { control, setFocus, markEdited } = form;
  const [unit, unitsPerPack] = useWatch({ control, name: ['unit', 'unitsPerPack'] });
  const estimatedPackPrice =
    estimate && unitsPerPack ? roundMoney(getUnitPrice(estimate) * unitsPerPack) : null;

  return (
    <>
      <Columns>
        <NumberField
          control={control}
          name="unitsPerPack"
          label={t(`form.unitsPerPack.${unit}`)}
          limits={fieldLimits.Item.unitsPerPack}
          isRequired
          onValueChange={() => markEdited('unitsPerPack')}
          onNext={() => setFocus('packPrice')}
        />
        <NumberField
          control={control}
          name="packPrice"
          label={t(`form.packPrice.${unit}`)}
          hint={estimate ? t('form.estimateHint') : priceHint}
          placeholder={format.moneyInput(estimatedPackPrice)}
          limits={fieldLimits.PriceHistory.packPrice}
          isRequired={isPriceRequired}
          isMoney
          onNext={() => setFocus('lossPct')}
        />
      </Columns>
      <NumberField
        control={control}
        name="lossPct"
        label={t('form.loss')}
        hint={t('form.lossHint')}
        placeholder="0"
        suffix="%"
        limits={fieldLimits.Item.lossPct}
        onValueChange={() => markEdited('lossPct')}
      />
    </>
  );
}

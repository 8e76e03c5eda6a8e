import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { Columns, NumberField } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { SupplierField } from '../suppliers/SupplierField';

/** The opening stock, threshold, target level and supplier of an item. */
export function ItemStockFields({ form, hasOpeningStock }) {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const { control, setFocus, trigger, getFieldState } = form;
  const threshold = useWatch({ control, name: 'threshold' });

  function validateTargetLevel(targetLevel, draft) {
    const isValid = targetLevel === null || targetLevel >= (draft.threshold ?? 0);
    return isValid || t('form.targetTooLow', { limit: format.number(draft.threshold) });
  }

  function recheckTargetLevel() {
    if (getFieldState('targetLevel').invalid) trigger('targetLevel');
  }

  return (
    <>
      {hasOpeningStock && (
        <NumberField
          control={control}
          name="openingStock"
          label={t('form.openingStock')}
          placeholder="0"
          limits={fieldLimits.StockMove.countedQty}
          onNext={() => setFocus('threshold')}
        />
      )}
      <Columns>
        <NumberField
          control={control}
          name="threshold"
          label={t('form.threshold')}
          placeholder="0"
          limits={fieldLimits.Item.threshold}
          onValueChange={recheckTargetLevel}
          onNext={() => setFocus('targetLevel')}
        />
        <NumberField
          control={control}
          name="targetLevel"
          label={t('form.targetLevel')}
          placeholder={format.input(threshold ?? 0)}
          limits={fieldLimits.Item.targetLevel}
          validate={validateTargetLevel}
        />
      </Columns>
      <SupplierField control={control} />
    </>
  );
}

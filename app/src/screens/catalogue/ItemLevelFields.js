import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { Columns, NumberField } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** The `threshold` and `targetLevel` fields of `form`. */
export function ItemLevelFields({ form, autoFocus }) {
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
    <Columns>
      <NumberField
        control={control}
        name="threshold"
        label={t('form.threshold')}
        placeholder="0"
        limits={fieldLimits.Item.threshold}
        autoFocus={autoFocus}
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
  );
}

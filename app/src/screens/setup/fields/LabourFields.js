import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import fieldLimits from '../../../api/fieldLimits.json';
import { NumberField } from '../../../components';
import { calculatePrice } from '../../../domain/pricing';
import { toSettings } from '../../../domain/settingsDraft';
import { useFormat } from '../../../hooks/useFormat';

const EXAMPLE_COSTS = { materialCostByCategory: {}, labourMinutes: 15 };

export function LabourFields() {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { control } = useFormContext();
  const { labourCost } = calculatePrice(EXAMPLE_COSTS, toSettings(useWatch()));

  return (
    <NumberField
      control={control}
      name="labourRatePerHour"
      label={t('labour.label')}
      placeholder={format.moneyInput(0)}
      hint={t(labourCost > 0 ? 'labour.example' : 'labour.hint', {
        minutes: EXAMPLE_COSTS.labourMinutes,
        cost: format.money(labourCost),
      })}
      limits={fieldLimits.Settings.labourRatePerHour}
      isMoney
    />
  );
}

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionCard } from '../../../components';

const GAUGE_PERIODS = ['week', 'month', 'year'];

export function GaugePeriodFields() {
  const { t } = useTranslation('setup');
  const { field } = useController({ name: 'gaugePeriod' });

  return GAUGE_PERIODS.map((period) => (
    <OptionCard
      key={period}
      title={t(`periods.${period}`)}
      description={t(`gauge.${period}`)}
      isSelected={period === field.value}
      onPress={() => field.onChange(period)}
    />
  ));
}

import { useTranslation } from 'react-i18next';

import { FieldFrame, SegmentedControl } from '../../components';

const FREQUENCIES = ['week', 'month', 'quarter', 'year'];

export function FrequencyInput({ value, onChange }) {
  const { t } = useTranslation('fixedCosts');
  const label = t('form.frequency');
  const options = FREQUENCIES.map((frequency) => ({
    value: frequency,
    label: t(`periods.${frequency}`),
  }));

  return (
    <FieldFrame label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

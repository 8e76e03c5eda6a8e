import { useTranslation } from 'react-i18next';

import { AppText, ChipRow } from '../../components';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** A chip for each month. `value` is an array of month numbers. */
export function SeasonInput({ value, onChange }) {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const options = MONTHS.map((month) => ({
    value: month,
    label: capitalize(format.monthName(month, 'short')),
  }));
  return (
    <>
      <AppText variant="caption" tone="muted">
        {t('form.seasonHint')}
      </AppText>
      <ChipRow options={options} value={value} onChange={onChange} isWrapping />
    </>
  );
}

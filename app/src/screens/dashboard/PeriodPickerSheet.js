import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../components';
import { getFirstActivityDate } from '../../db/dashboard/getFirstActivityDate';
import { listPeriods } from '../../domain/listPeriods';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { usePeriodLabel } from './usePeriodLabel';

/** Lists the periods since the shop's first activity. Mount it to show it. */
export function PeriodPickerSheet({ period, currentPeriod, onSelect, onClose }) {
  const { t } = useTranslation('dashboard');
  const getPeriodLabel = usePeriodLabel(currentPeriod);
  const { data: firstDate } = useStoreQuery(['firstActivityDate'], getFirstActivityDate);
  const periods = listPeriods(currentPeriod, firstDate ?? period.start);

  return (
    <PickerSheet
      isVisible
      title={t(`period.choose.${period.kind}`)}
      options={periods.map((entry) => ({ value: entry.start, label: getPeriodLabel(entry) }))}
      value={period.start}
      onSelect={(start) => onSelect(periods.find((entry) => entry.start === start))}
      onClose={onClose}
    />
  );
}

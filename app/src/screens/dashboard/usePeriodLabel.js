import { useTranslation } from 'react-i18next';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';

const getYear = (date) => date.slice(0, 4);

/** Returns `getPeriodLabel(period)`, which leaves out the year of `currentPeriod`. */
export function usePeriodLabel(currentPeriod) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();

  return function getPeriodLabel({ kind, start, end }) {
    const isCurrentYear = getYear(end) === getYear(currentPeriod.end);
    if (kind === 'year') return getYear(start);
    if (kind === 'month') {
      return capitalize(isCurrentYear ? format.month(start) : format.monthYear(start));
    }
    if (start === currentPeriod.start) return t('period.thisWeek');
    return `${format.shortDate(start)} – ${isCurrentYear ? format.shortDate(end) : format.date(end)}`;
  };
}

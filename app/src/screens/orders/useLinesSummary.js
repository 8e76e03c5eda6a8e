import { useTranslation } from 'react-i18next';

import { estimateOutlay } from '../../domain/ordering';
import { useFormat } from '../../hooks/useFormat';

/** Returns a text such as "2 items · about €138.60". */
export function useLinesSummary(lines) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const { amount, unpricedCount } = estimateOutlay(lines);
  const parts = [
    t('itemCount', { count: lines.length }),
    amount > 0 && t('outlay.about', { amount: format.money(amount) }),
    unpricedCount > 0 && t('outlay.unpriced', { count: unpricedCount }),
  ];
  return parts.filter(Boolean).join(' · ');
}

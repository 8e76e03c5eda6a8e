import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** @param {{budget: ReturnType<typeof import('../../domain/budget').calculateBudget>}} props */
export function BudgetBadge({ budget: { remainingTTC, limitTTC } }) {
  const { t } = useTranslation('compositions');
  const format = useFormat();
  const isOver = remainingTTC < 0;
  const label = t(isOver ? 'budget.over' : 'budget.left', {
    amount: format.money(Math.abs(remainingTTC)),
    budget: format.money(limitTTC),
  });
  return <Badge icon="wallet" tone={isOver ? 'error' : 'primary'} label={label} />;
}

import { useTranslation } from 'react-i18next';

import { Card, Columns, Divider, Stat } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function FixedCostTotalsCard({ totals }) {
  const { t } = useTranslation('fixedCosts');
  const format = useFormat();

  return (
    <Card>
      <Stat size="large" label={t('totals.month')} value={format.money(totals.month)} />
      <Divider />
      <Columns>
        <Stat size="small" label={t('totals.week')} value={format.money(totals.week)} />
        <Stat size="small" label={t('totals.year')} value={format.money(totals.year)} />
      </Columns>
    </Card>
  );
}

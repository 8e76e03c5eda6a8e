import { useTranslation } from 'react-i18next';

import { Card, Stat } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { formatDateRange } from './tillLabels';

export function PreviewTotals({ totals: { dates, saleCount, totalTTC } }) {
  const { t } = useTranslation('till');
  const format = useFormat();
  const dateRange = formatDateRange(format, dates[0], dates.at(-1));

  return (
    <Card>
      <Stat
        size="large"
        label={t('preview.total', format.taxTerms)}
        value={format.money(totalTTC)}
        caption={`${t('sales', { count: saleCount })} · ${dateRange}`}
      />
    </Card>
  );
}

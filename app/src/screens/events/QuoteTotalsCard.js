import { useTranslation } from 'react-i18next';

import { Card, ValueRow } from '../../components';
import { Spacing } from '../../constants/theme';
import { listQuoteTotalRows } from '../../documents/listQuoteTotalRows';
import { useFormat } from '../../hooks/useFormat';

export function QuoteTotalsCard({ event, quote }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  return (
    <Card gap={Spacing.sm}>
      {listQuoteTotalRows({ t, format }, { event, quote }).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

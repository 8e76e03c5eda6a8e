import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** A row of the file, as it was understood. */
export function TillRow({ row, position, control }) {
  const { t } = useTranslation('till');
  const format = useFormat();
  const details = [
    position,
    format.date(row.date),
    row.time,
    `× ${format.number(row.qty)}`,
    row.vatRate !== undefined && `${format.taxName} ${format.percent(row.vatRate, 3)}`,
  ];

  return (
    <ListRow
      title={row.name || t('rows.nameless')}
      subtitle={details.filter(Boolean).join(' · ')}
      value={format.money(row.totalTTC)}
      control={control}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { BottomSheet, CardList, ListRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { formatPosition, getPositionKey } from './tillLabels';

const MAX_VALUE_LENGTH = 80;

/** Lists rejected or skipped rows, each with its line and its reason. */
export function ReasonsSheet({ title, rows, onClose }) {
  const { t } = useTranslation('till');
  const format = useFormat();

  function formatValue({ reason, value }) {
    if (reason === 'future_date') return format.date(value);
    return value && t('rows.value', { value: String(value).slice(0, MAX_VALUE_LENGTH) });
  }

  return (
    <BottomSheet title={title} onClose={onClose} isScrollable={false}>
      <CardList
        items={rows}
        getKey={getPositionKey}
        renderItem={(row) => (
          <ListRow
            title={t(`reasons.${row.reason}`, format.taxTerms)}
            subtitle={[formatPosition(t, row), formatValue(row)].filter(Boolean).join(' · ')}
          />
        )}
      />
    </BottomSheet>
  );
}

import { useTranslation } from 'react-i18next';

import { RowCard, SectionHeader } from '../../components';
import { TillRow } from './TillRow';

const ROW_COUNT = 4;

export function FirstRows({ rows }) {
  const { t } = useTranslation('till');
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('preview.firstRows')} />
      <RowCard>
        {rows.slice(0, ROW_COUNT).map((row) => (
          <TillRow key={row.id} row={row} />
        ))}
      </RowCard>
    </>
  );
}

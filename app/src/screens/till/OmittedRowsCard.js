import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard } from '../../components';
import { DuplicatesSheet } from './DuplicatesSheet';
import { ReasonsSheet } from './ReasonsSheet';

/**
 * Counts the rows that an import leaves out, and opens the list of each kind.
 * @param {object} props `onAddDuplicates` and `progress` go to DuplicatesSheet.
 */
export function OmittedRowsCard({ file, duplicateRows, onAddDuplicates, progress }) {
  const { t } = useTranslation('till');
  const [openKind, setOpenKind] = useState(null);
  const groups = [
    { kind: 'duplicate', rows: duplicateRows, icon: 'copy-outline', tone: 'neutral' },
    { kind: 'rejected', rows: file.rejectedRows, icon: 'alert-circle-outline', tone: 'error' },
    { kind: 'skipped', rows: file.skippedRows, icon: 'remove-circle-outline', tone: 'neutral' },
  ].filter(({ rows }) => rows.length > 0);
  if (groups.length === 0) return null;

  const getTitle = ({ kind, rows }) => t(`omitted.${kind}`, { count: rows.length });

  function renderSheet(group) {
    const props = { title: getTitle(group), rows: group.rows, onClose: () => setOpenKind(null) };
    if (group.kind !== 'duplicate') return <ReasonsSheet {...props} />;
    return <DuplicatesSheet {...props} progress={progress} onAdd={onAddDuplicates} />;
  }

  const openGroup = groups.find(({ kind }) => kind === openKind);
  return (
    <>
      <RowCard>
        {groups.map((group) => (
          <ListRow
            key={group.kind}
            icon={group.icon}
            iconTone={group.tone}
            title={getTitle(group)}
            subtitle={t(`omitted.${group.kind}Hint`)}
            onPress={() => setOpenKind(group.kind)}
          />
        ))}
      </RowCard>
      {openGroup ? renderSheet(openGroup) : null}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { Card, SectionHeader, ValueRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { COLUMN_ROLES, listMissingRoles } from '../../importers/till';
import { getColumnLabel, getRoleLabel } from './tillLabels';

export function ColumnsSummary({ file: { table, mapping }, onEdit }) {
  const { t } = useTranslation('till');
  const format = useFormat();
  const missingRoles = listMissingRoles(mapping);

  function renderRole(role) {
    const isMissing = missingRoles.includes(role);
    const index = mapping.columns[role];
    if (index === null && !isMissing) return null;
    return (
      <ValueRow
        key={role}
        label={getRoleLabel(t, format, role)}
        value={isMissing ? t('columns.missing') : getColumnLabel(t, table, index)}
        tone={isMissing ? 'warning' : undefined}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('columns.title')}
        action={{ label: t('actions.change'), onPress: onEdit }}
      />
      <Card>
        {COLUMN_ROLES.map(renderRole)}
        {mapping.isTaxAdded && (
          <ValueRow label={t('formats.isTaxAdded', format.taxTerms)} value={t('actions.yes')} />
        )}
      </Card>
    </>
  );
}

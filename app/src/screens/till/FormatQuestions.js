import { useTranslation } from 'react-i18next';

import { AppText, Card, FieldFrame, SegmentedControl } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { assignColumn } from '../../importers/till';
import { FormatChoice } from './FormatChoice';
import { TaxAddedSwitch } from './TaxAddedSwitch';
import { getColumnLabel } from './tillLabels';

const PRICE_ROLES = ['unitPrice', 'total'];

/** The choices that the file does not settle, if any. */
export function FormatQuestions({ file: { table, mapping }, onChange }) {
  const { t } = useTranslation('till');
  const { country } = useSettings();
  const { ambiguities, columns } = mapping;
  if (ambiguities.every((ambiguity) => ambiguity === 'columns')) return null;

  function renderPriceBasis() {
    const priceRoles = PRICE_ROLES.filter((role) => columns[role] !== null);
    if (priceRoles.length !== 1) return null;
    const columnIndex = columns[priceRoles[0]];
    const label = t('formats.priceBasis', { column: getColumnLabel(t, table, columnIndex) });
    return (
      <FieldFrame label={label}>
        <SegmentedControl
          label={label}
          options={PRICE_ROLES.map((role) => ({ value: role, label: t(`roles.${role}`) }))}
          value={priceRoles[0]}
          onChange={(role) =>
            onChange(assignColumn(table, mapping, { role, columnIndex, country }))
          }
        />
      </FieldFrame>
    );
  }

  return (
    <Card tone="warning">
      <AppText variant="bodyStrong">{t('formats.title')}</AppText>
      {['dateOrder', 'decimalMark']
        .filter((field) => ambiguities.includes(field))
        .map((field) => (
          <FormatChoice key={field} field={field} mapping={mapping} onChange={onChange} />
        ))}
      {ambiguities.includes('priceBasis') && renderPriceBasis()}
      {ambiguities.includes('isTaxAdded') && (
        <TaxAddedSwitch mapping={mapping} onChange={onChange} />
      )}
    </Card>
  );
}

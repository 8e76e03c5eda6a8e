import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, PickerInput, SectionHeader } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { useFormat } from '../../hooks/useFormat';
import { assignColumn, COLUMN_ROLES, listMissingRoles } from '../../importers/till';
import { FormatChoice } from './FormatChoice';
import { TaxAddedSwitch } from './TaxAddedSwitch';
import { getColumnLabel, getRoleLabel } from './tillLabels';

const MAIN_ROLES = ['date', 'name', 'qty', 'total'];
const OTHER_ROLES = COLUMN_ROLES.filter((role) => !MAIN_ROLES.includes(role));
const SAMPLE_ROW_COUNT = 20;
const SAMPLE_VALUE_COUNT = 2;
const MAX_SAMPLE_LENGTH = 40;

function formatSample(table, index) {
  const values = table.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => String(cells[index] ?? '').slice(0, MAX_SAMPLE_LENGTH));
  return [...new Set(values.filter(Boolean))].slice(0, SAMPLE_VALUE_COUNT).join(' · ');
}

/** Edits a column mapping. However the sheet is closed, `onClose` receives the result. */
export function ColumnsSheet({ file: { table, mapping: initialMapping }, onClose }) {
  const { t } = useTranslation('till');
  const format = useFormat();
  const { country } = useSettings();
  const [mapping, setMapping] = useState(initialMapping);
  const missingRoles = listMissingRoles(mapping);
  const options = table.header.map((_label, index) => ({
    value: index,
    label: getColumnLabel(t, table, index),
    description: formatSample(table, index),
  }));
  const closeSheet = () => onClose(mapping);

  function renderRole(role) {
    return (
      <PickerInput
        key={role}
        label={getRoleLabel(t, format, role)}
        options={options}
        value={mapping.columns[role]}
        placeholder={t('columns.none')}
        hint={options[mapping.columns[role]]?.description}
        error={missingRoles.includes(role) ? t('columns.required') : undefined}
        isClearable
        onChange={(columnIndex) =>
          setMapping(assignColumn(table, mapping, { role, columnIndex, country }))
        }
      />
    );
  }

  return (
    <BottomSheet
      title={t('columns.title')}
      onClose={closeSheet}
      footer={<Button label={t('actions.done')} onPress={closeSheet} />}
    >
      {MAIN_ROLES.map(renderRole)}
      <TaxAddedSwitch mapping={mapping} onChange={setMapping} />
      <FormatChoice field="dateOrder" mapping={mapping} onChange={setMapping} />
      <FormatChoice field="decimalMark" mapping={mapping} onChange={setMapping} />
      <SectionHeader title={t('columns.optional')} />
      {OTHER_ROLES.map(renderRole)}
    </BottomSheet>
  );
}

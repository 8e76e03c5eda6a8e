import { useTranslation } from 'react-i18next';

import { FieldFrame, SegmentedControl } from '../../components';

const VALUES_BY_FIELD = {
  dateOrder: { dayFirst: 'dayFirst', monthFirst: 'monthFirst', yearFirst: 'yearFirst' },
  decimalMark: { comma: ',', point: '.' },
};

/** Sets the `dateOrder` or the `decimalMark` of a column mapping. */
export function FormatChoice({ field, mapping, onChange }) {
  const { t } = useTranslation('till');
  const label = t(`formats.${field}`);
  const options = Object.entries(VALUES_BY_FIELD[field]).map(([key, value]) => ({
    value,
    label: t(`formats.${key}`),
  }));

  return (
    <FieldFrame label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={mapping[field]}
        onChange={(value) => onChange({ ...mapping, [field]: value })}
      />
    </FieldFrame>
  );
}

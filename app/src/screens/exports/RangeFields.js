import { useTranslation } from 'react-i18next';
import { ChipRow, Columns, DateInput } from '../../components';

/** Moving one end of the range past the other takes that end along. */
export function RangeFields({ presets, range, onChange }) {
  const { t } = useTranslation('exports');
  const { start, end } = range;
  const selectedPreset = presets.find((preset) => preset.start === start && preset.end === end);

  return (
    <>
      <ChipRow
        options={presets.map(({ key }) => ({ value: key, label: t(`presets.${key}`) }))}
        value={selectedPreset?.key}
        onChange={(key) => onChange(presets.find((preset) => preset.key === key))}
      />
      <Columns>
        <DateInput
          label={t('start')}
          value={start}
          onChange={(date) => onChange({ start: date, end: date > end ? date : end })}
        />
        <DateInput
          label={t('end')}
          value={end}
          onChange={(date) => onChange({ start: date < start ? date : start, end: date })}
        />
      </Columns>
    </>
  );
}

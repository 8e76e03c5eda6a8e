import { format, parse } from 'date-fns';
import { useRef } from 'react';
import { Spacing } from '../../src/constants/theme';
import { DatePickerSheet } from '../../src/services/datePicker/DatePickerSheet';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserPicker({ mode, value, minimumDate, maximumDate, onChange, onDismiss }) {
  const inputRef = useRef(null);
  const formatDate = (date) => date && format(date, INPUT_FORMATS[mode]);

  function handleConfirm() {
    const input = inputRef.current;
    if (input.reportValidity()) onChange(parse(input.value, INPUT_FORMATS[mode], value));
  }

  return (
    <DatePickerSheet onConfirm={handleConfirm} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={`Pick a ${mode}`}
        defaultValue={formatDate(value)}
        min={formatDate(minimumDate)}
        max={formatDate(maximumDate)}
        style={{ fontSize: 20, padding: Spacing.md, margin: Spacing.lg }}
      />
    </DatePickerSheet>
  );
}

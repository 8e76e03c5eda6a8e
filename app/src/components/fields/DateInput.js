import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { parseDate, toDateString } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';
import { FieldButton } from './FieldButton';

/** `value`, `minimumDate` and `maximumDate` are `YYYY-MM-DD`; `value` may be null. */
export function DateInput({
  value,
  onChange,
  minimumDate,
  maximumDate,
  isClearable = false,
  ...fieldProps
}) {
  const { datePicker: DatePicker, clock } = useServices();
  const format = useFormat();
  const [initialDate, setInitialDate] = useState(null);

  function selectDate(date) {
    setInitialDate(null);
    onChange(toDateString(date));
  }

  return (
    <FieldButton
      icon="calendar-outline"
      text={value && format.date(value)}
      onPress={() => setInitialDate(value ? parseDate(value) : new Date(clock.now()))}
      onClear={isClearable ? () => onChange(null) : undefined}
      {...fieldProps}
    >
      {initialDate && (
        <DatePicker
          mode="date"
          value={initialDate}
          minimumDate={minimumDate ? parseDate(minimumDate) : undefined}
          maximumDate={maximumDate ? parseDate(maximumDate, 23, 59, 59) : undefined}
          onChange={selectDate}
          onDismiss={() => setInitialDate(null)}
        />
      )}
    </FieldButton>
  );
}

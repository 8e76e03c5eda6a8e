import { lightFormat } from 'date-fns/lightFormat';
import { useMemo, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { parseDate } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';
import { FieldButton } from './FieldButton';

/** Any day without a daylight-saving change. */
const REFERENCE_DATE = '2024-01-15';

/** `value` is a time of day as `HH:mm`. */
export function TimeInput({ value, onChange, ...fieldProps }) {
  const { datePicker: DatePicker } = useServices();
  const format = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const time = useMemo(() => parseDate(REFERENCE_DATE, ...value.split(':').map(Number)), [value]);

  function selectTime(selectedTime) {
    setIsPicking(false);
    onChange(lightFormat(selectedTime, 'HH:mm'));
  }

  return (
    <FieldButton
      icon="time-outline"
      text={format.time(time.getTime())}
      onPress={() => setIsPicking(true)}
      {...fieldProps}
    >
      {isPicking && (
        <DatePicker
          mode="time"
          value={time}
          onChange={selectTime}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </FieldButton>
  );
}

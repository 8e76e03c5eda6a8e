import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Colors } from '../../constants/theme';
import { DatePickerSheet } from './DatePickerSheet';

/** The iOS picker is a plain view that reports every movement, so Done confirms the selection. */
export function IosPicker({ mode, value, minimumDate, maximumDate, onChange, onDismiss }) {
  const { i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <DatePickerSheet onConfirm={() => onChange(selectedDate)} onDismiss={onDismiss}>
      <DateTimePicker
        testID="ios-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={i18n.language}
        themeVariant="light"
        accentColor={Colors.primary}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </DatePickerSheet>
  );
}

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Opens the system dialog once: opening it again on a render would reset the user's selection. */
export function AndroidPicker({ mode, value, minimumDate, maximumDate, onChange, onDismiss }) {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const getDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      ...getDates(),
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

import { Platform } from 'react-native';
import { AndroidPicker } from './AndroidPicker';
import { IosPicker } from './IosPicker';

/**
 * Mount `<Picker mode value minimumDate maximumDate onChange onDismiss />` while the user picks.
 * `mode` is "date" or "time". It calls either `onChange(date)` or `onDismiss()`, once.
 */
export const datePicker = { Picker: Platform.select({ ios: IosPicker, android: AndroidPicker }) };

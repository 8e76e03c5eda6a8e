import { Platform } from 'react-native';
import { AndroidPicker } from './AndroidPicker';
import { IosPicker } from './IosPicker';

/**
 * A component. Mount `<Picker mode value minimumDate maximumDate onChange onDismiss />` while the user picks.
 * `mode` is "date" or "time". It calls either `onChange(date)` or `onDismiss()`, once.
 */
export const datePicker = Platform.select({ ios: IosPicker, android: AndroidPicker });

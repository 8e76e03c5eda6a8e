import Ionicons from '@expo/vector-icons/Ionicons';

import { TextTones } from '../constants/theme';

/** A decorative Ionicon: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, tone = 'default', color = TextTones[tone], style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}

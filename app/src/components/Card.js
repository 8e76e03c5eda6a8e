import { StyleSheet, View } from 'react-native';

import { Colors, Radius, Shadows, Spacing, StatusTones } from '../constants/theme';
import { Touchable } from './Touchable';

/** A padded white surface. `onPress` makes it a button, and `tone` outlines it. */
export function Card({ onPress, tone, gap = Spacing.md, style, ...viewProps }) {
  const cardStyle = [
    styles.card,
    { gap },
    tone && { borderWidth: 1.5, borderColor: StatusTones[tone].fill },
    style,
  ];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: Spacing.lg,
    borderRadius: Radius.card,
    backgroundColor: Colors.card,
    ...Shadows.card,
  },
});

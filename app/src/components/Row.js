import { StyleSheet, View } from 'react-native';

import { Spacing } from '../constants/theme';

/** Lays children out on one line, centred vertically. `isSpread` pushes them to both edges. */
export function Row({
  gap = Spacing.md,
  isSpread = false,
  isWrapping = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[styles.row, { gap }, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});

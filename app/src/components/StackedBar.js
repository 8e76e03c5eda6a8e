import { StyleSheet, View } from 'react-native';

import { Radius } from '../constants/theme';

/** A decorative bar split in proportion to `segments` (`{ value, color }`) above zero. */
export function StackedBar({ segments }) {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const total = visibleSegments.reduce((sum, { value }) => sum + value, 0);
  return (
    <View aria-hidden style={styles.bar}>
      {visibleSegments.map(({ value, color }, index) => (
        <View
          key={index}
          style={[styles.segment, { flexGrow: value / total, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 10, gap: 3 },
  segment: { minWidth: 4, borderRadius: Radius.pill },
});

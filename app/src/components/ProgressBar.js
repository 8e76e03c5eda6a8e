import { StyleSheet, View } from 'react-native';

import { Colors, Radius, StatusTones } from '../constants/theme';

function toPercentage(ratio) {
  return Math.min(Math.max(ratio || 0, 0), 1) * 100;
}

/**
 * `ratio` and `markerRatio` (a stock threshold, for example) run from 0 to 1 and are clamped.
 * Without a `label`, the bar is decorative and hidden from screen readers.
 */
export function ProgressBar({ ratio, markerRatio, tone = 'primary', label, style }) {
  const percentage = toPercentage(ratio);
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.trunc(percentage)}
      style={[styles.track, style]}
    >
      <View
        style={[styles.fill, { width: `${percentage}%`, backgroundColor: StatusTones[tone].fill }]}
      />
      {markerRatio > 0 && (
        <View style={[styles.marker, { left: `${toPercentage(markerRatio)}%` }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginVertical: 5, borderRadius: Radius.pill, backgroundColor: Colors.track },
  fill: { height: 6, borderRadius: Radius.pill },
  marker: {
    position: 'absolute',
    top: -2,
    width: 2,
    height: 10,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: Colors.marker,
  },
});

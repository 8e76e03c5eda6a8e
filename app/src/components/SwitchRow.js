import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Colors, Radius, Shadows } from '../constants/theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

/** A ListRow that is a switch as a whole, so that it can be toggled without aiming. */
export function SwitchRow({ title, value, onChange, ...rowProps }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessibilityLabel={title}
      accessibilityHint={rowProps.subtitle}
      title={title}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: Radius.pill, backgroundColor: Colors.border },
  activeTrack: { backgroundColor: Colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: Radius.pill,
    backgroundColor: Colors.card,
    ...Shadows.card,
  },
});

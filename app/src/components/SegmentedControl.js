import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Colors, Radius, Shadows, Spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: 7, bottom: 7 };

/** One choice among a few short `options` (`{ value, label }`). `label` names the group. */
export function SegmentedControl({ options, value, onChange, label, style }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" accessibilityLabel={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              fontScale > 1 && styles.narrowPadding,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="captionStrong"
              tone={isSelected ? 'primary' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: Radius.control,
    backgroundColor: Colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.control - 3,
  },
  // Large text needs this room, or words break in the middle.
  narrowPadding: { paddingHorizontal: Spacing.xs + 2 },
  selected: { backgroundColor: Colors.card, ...Shadows.card },
});

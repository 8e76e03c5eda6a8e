import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Colors, Spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The buttons behind a SwipeRow. `progress` is the shared value of the swipe, 0 when closed. */
export function SwipeActions({ actions, progress, onClose }) {
  // Behind a closed row, their colour would show along the card's rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));

  return (
    <Animated.View aria-hidden style={[styles.actions, visibilityStyle]}>
      {actions.map(({ label, icon, onPress, isDestructive }) => (
        <Pressable
          key={label}
          style={[styles.action, isDestructive && styles.destructive]}
          onPress={() => {
            onClose();
            onPress();
          }}
        >
          <Icon name={icon} tone="onPrimary" />
          <AppText variant="microStrong" tone="onPrimary">
            {label}
          </AppText>
        </Pressable>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: Spacing.md,
    backgroundColor: Colors.textSecondary,
  },
  destructive: { backgroundColor: Colors.error },
});

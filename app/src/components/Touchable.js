import { Pressable, StyleSheet } from 'react-native';

import { Opacity } from '../constants/theme';

/** A Pressable with the button role that dims while pressed or disabled. */
export function Touchable({ isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: Opacity.pressed },
  disabled: { opacity: Opacity.disabled },
});

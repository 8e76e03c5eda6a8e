import { StyleSheet } from 'react-native';

import { Colors, Radius, Shadows, Sizes, Spacing } from '../constants/theme';
import { IconButton } from './IconButton';

/** The floating add button, which Screen renders for its `addAction`. */
export function AddButton({ label, onPress, icon = 'add' }) {
  return (
    <IconButton
      icon={icon}
      label={label}
      onPress={onPress}
      tone="onPrimary"
      size={30}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: Spacing.lg,
    bottom: Spacing.lg,
    width: Sizes.addButton,
    height: Sizes.addButton,
    borderRadius: Radius.pill,
    backgroundColor: Colors.primary,
    ...Shadows.floating,
  },
});

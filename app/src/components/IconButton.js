import { StyleSheet } from 'react-native';

import { Sizes } from '../constants/theme';
import { useAsyncPress } from '../hooks/useAsyncPress';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is read by screen readers and is required. */
export function IconButton({ icon, label, onPress, tone, size = 24, style, ...touchableProps }) {
  const { handlePress } = useAsyncPress(onPress);
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={handlePress}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Sizes.touchTarget,
    height: Sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

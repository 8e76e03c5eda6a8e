import { StyleSheet } from 'react-native';

import { Spacing } from '../constants/theme';
import { useAsyncPress } from '../hooks/useAsyncPress';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: 14, bottom: 14, left: 12, right: 12 };

/** An inline action. It takes the height of its text, and its hit slop makes up the touch target. */
export function TextLink({
  label,
  onPress,
  icon,
  trailingIcon,
  tone = 'primary',
  variant = 'label',
  style,
  ...touchableProps
}) {
  const { handlePress } = useAsyncPress(onPress);
  return (
    <Touchable
      accessibilityLabel={label}
      hitSlop={HIT_SLOP}
      onPress={handlePress}
      style={[styles.link, style]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size={17} tone={tone} /> : null}
      <AppText variant={variant} tone={tone} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon ? <Icon name={trailingIcon} size={15} tone={tone} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: Spacing.xs },
  label: { flexShrink: 1 },
});

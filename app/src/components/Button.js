import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Colors, Radius, Sizes, Spacing, TextTones } from '../constants/theme';
import { useAsyncPress } from '../hooks/useAsyncPress';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONE_BY_VARIANT = {
  primary: 'onPrimary',
  outline: 'primary',
  text: 'primary',
  danger: 'error',
};

/** Shows a spinner and ignores presses while `isLoading`, or while an async `onPress` is pending. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const { handlePress, isPending } = useAsyncPress(onPress);
  const isBusy = isLoading || isPending;
  const tone = TONE_BY_VARIANT[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      onPress={isLoading ? undefined : handlePress}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon ? <Icon name={icon} tone={tone} /> : null}
        <AppText variant="bodyStrong" tone={tone} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={TextTones[tone]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: Sizes.control,
    justifyContent: 'center',
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.control,
  },
  primary: { backgroundColor: Colors.primary },
  outline: { backgroundColor: Colors.card, borderWidth: 1, borderColor: Colors.primaryBorder },
  text: { backgroundColor: Colors.transparent },
  danger: { backgroundColor: Colors.errorTint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

import { StyleSheet, View } from 'react-native';

import { Radius, Spacing, StatusTones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';

const ICON_BY_TONE = {
  neutral: 'information-circle',
  primary: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

/** A notice inside a screen. `action` is `{ label, onPress }`. */
export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = ICON_BY_TONE[tone],
  action,
  style,
}) {
  const { text: color, tint } = StatusTones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint }, style]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="label" style={{ color }}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="bodySmall" style={{ color }}>
          {message}
        </AppText>
        {action ? (
          <TextLink trailingIcon="arrow-forward" {...action} style={styles.action} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: Spacing.sm,
    padding: Spacing.md,
    borderRadius: Radius.control,
  },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: Spacing.xs },
});

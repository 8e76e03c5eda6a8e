import { StyleSheet, View } from 'react-native';

import { Radius, Spacing, StatusTones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { text, tint } = StatusTones[tone];
  // The outer row keeps the badge as wide as its text in a column, without overriding alignment.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon ? <Icon name={icon} size={12} color={text} /> : null}
        <AppText variant="microStrong" style={[styles.label, { color: text }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: Spacing.xs,
    paddingHorizontal: Spacing.sm,
    paddingVertical: 3,
    borderRadius: Radius.badge,
  },
  label: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';

import { Colors, Radius, Spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: 4, bottom: 4 };

export function Chip({ label, icon, isSelected = false, style, ...touchableProps }) {
  const tone = isSelected ? 'onPrimary' : 'secondary';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    minWidth: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: Spacing.lg,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.card,
  },
  selected: { borderColor: Colors.primary, backgroundColor: Colors.primary },
  label: { flexShrink: 1 },
});

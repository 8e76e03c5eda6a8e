import { StyleSheet, View } from 'react-native';

import { Colors, Radius, Spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A radio button as a card. `children` go under the description. */
export function OptionCard({ title, description, trailing, isSelected, onPress, style, children }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        tone={isSelected ? 'primary' : 'muted'}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description ? (
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    padding: Spacing.lg,
    borderRadius: Radius.card,
    borderWidth: 1.5,
    borderColor: Colors.border,
    backgroundColor: Colors.card,
  },
  selected: { borderColor: Colors.primary, backgroundColor: Colors.primaryTint },
  texts: { flex: 1, gap: 2 },
});

import { StyleSheet, Text, View } from 'react-native';
import { Colors, Spacing, Typography } from '../../src/constants/theme';

export function PanelSection({ title, description, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" style={Typography.heading}>
        {title}
      </Text>
      <Text selectable style={styles.description}>
        {description}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.sm },
  description: { ...Typography.bodySmall, color: Colors.textSecondary },
});

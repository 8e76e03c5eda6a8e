import { StyleSheet, View } from 'react-native';

import { Colors, Radius, Shadows, Spacing } from '../constants/theme';

/** The raised panel in which Screen shows its `footer`. */
export function FooterPanel({ bottomInset = 0, ...viewProps }) {
  return (
    <View
      style={[styles.panel, { paddingBottom: Math.max(bottomInset, Spacing.lg) }]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: Spacing.md,
    paddingTop: Spacing.lg,
    paddingHorizontal: 20,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    backgroundColor: Colors.card,
    ...Shadows.panel,
  },
});

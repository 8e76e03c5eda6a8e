import { StyleSheet, View } from 'react-native';
import { Colors, Spacing } from '../constants/theme';

/** The lines under the rule of a HeroCard. */
export function HeroFooter({ children }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: 2,
    paddingTop: Spacing.md,
    borderTopWidth: 1,
    borderTopColor: Colors.onPrimaryFaint,
  },
});

import { StyleSheet, View } from 'react-native';

import { Colors, Sizes } from '../constants/theme';

export function Divider({ isInset = false, style }) {
  return <View style={[styles.divider, isInset && styles.inset, style]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: Colors.divider },
  inset: { marginHorizontal: Sizes.rowInset },
});

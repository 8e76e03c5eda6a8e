import { StyleSheet, View } from 'react-native';

import { Radius, Sizes, StatusTones } from '../constants/theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral', size = Sizes.tile, isRound = false }) {
  const { text, tint } = StatusTones[tone];
  const borderRadius = isRound ? Radius.pill : Radius.control;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

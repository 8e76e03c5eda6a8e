import { StyleSheet, View } from 'react-native';
import { Colors } from '../constants/theme';
import { DAISY_CENTER_RATIO, renderDaisySvg } from './renderDaisySvg';
import { SvgPicture } from './SvgPicture';

/**
 * Fills one petal per 5 `percent`, and centres `children` on the yellow disc. The petals are white,
 * for the rose hero card; pass `petalColor` on a light surface. Other props go to the root view.
 */
export function DaisyGauge({
  percent,
  size = 160,
  petalColor = Colors.onPrimary,
  children,
  style,
  ...props
}) {
  return (
    <View style={[styles.gauge, { width: size, height: size }, style]} {...props}>
      <SvgPicture
        markup={renderDaisySvg({ percent: percent ?? 0, size, petalColor })}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.gauge, { width: size * DAISY_CENTER_RATIO }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
});

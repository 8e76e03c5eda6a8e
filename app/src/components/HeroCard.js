import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Colors, Radius, Spacing } from '../constants/theme';
import { Card } from './Card';

/** A Card on the rose gradient. Its text takes the tones `onPrimary` and `onPrimaryMuted`. */
export function HeroCard({ style, children, ...cardProps }) {
  const gradientId = useId();

  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <View aria-hidden style={styles.background}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={Colors.primary} />
              <Stop offset="1" stopColor={Colors.primaryDeep} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    paddingHorizontal: Spacing.lg + 2,
    borderRadius: Radius.sheet,
    backgroundColor: Colors.primary,
  },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

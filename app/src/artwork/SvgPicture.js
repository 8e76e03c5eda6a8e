import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/**
 * Draws decorative SVG markup, hidden from screen readers. Equal markup skips the render, so a
 * caller may rebuild it from a new array or object.
 */
export const SvgPicture = memo(function SvgPicture({ markup, style, testID }) {
  return (
    <View aria-hidden style={[styles.picture, style]} testID={testID}>
      <SvgXml xml={markup} />
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});

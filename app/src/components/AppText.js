import { Text } from 'react-native';

import { TextTones, Typography } from '../constants/theme';

/** Titles and figures are already large, so they follow the system text size less far. */
const LARGE_FONT_SIZE = 22;

/**
 * @param {object} props Also takes the props of Text.
 * @param {keyof typeof Typography} [props.variant]
 * @param {keyof typeof TextTones} [props.tone]
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function AppText({ variant = 'body', tone = 'default', align, style, ...textProps }) {
  const typography = Typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={typography.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[typography, { color: TextTones[tone], textAlign: align }, style]}
      {...textProps}
    />
  );
}

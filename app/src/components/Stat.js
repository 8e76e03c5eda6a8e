import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

const VARIANT_BY_SIZE = { small: 'bodyStrong', medium: 'figure', large: 'display' };

/** A figure under its label, with an optional caption. */
export function Stat({
  label,
  value,
  caption,
  tone,
  size = 'medium',
  align,
  maxFontSizeMultiplier,
  style,
}) {
  const labelTone = tone === 'onPrimary' ? 'onPrimaryMuted' : 'muted';
  const textProps = { align, ...(maxFontSizeMultiplier && { maxFontSizeMultiplier }) };
  return (
    <View accessible style={[styles.stat, style]}>
      <AppText variant="caption" tone={labelTone} {...textProps}>
        {label}
      </AppText>
      <AppText
        variant={VARIANT_BY_SIZE[size]}
        tone={tone}
        {...textProps}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      {caption ? (
        <AppText variant="caption" tone={labelTone} {...textProps}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1, gap: 2 },
});

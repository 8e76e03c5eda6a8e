import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { Colors, Radius, Spacing, Typography } from '../constants/theme';
import { removeNoise, roundTo } from '../domain/rounding';
import { useFormat } from '../hooks/useFormat';
import { useToast } from '../hooks/useToast';
import { AppText } from './AppText';
import { inputStyles } from './fields/inputStyles';
import { IconButton } from './IconButton';

const HIT_SLOP = { top: 2, bottom: 2, left: 7, right: 7 };
const CHARACTER_WIDTH = 11;
const MAXIMUM_FONT_SCALE = 1.3;
const PARTIAL_NUMBER_PATTERN = /^[.,]?$/;

/**
 * A non-negative number that can be stepped or typed. `onChange` only receives a number from
 * `minimum` to `maximum` with at most `decimals` decimals. With `onRemove`, stepping below
 * `minimum` removes the line. `ref` and other props go to the TextInput.
 */
export function Stepper({
  label,
  value,
  onChange,
  onRemove,
  minimum = 0,
  maximum = 100000,
  step = 1,
  decimals = 0,
  suffix,
  ...inputProps
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState(null);
  const valueBeforeTypingRef = useRef(value);
  const text = typedText ?? format.input(value);
  const isRemoving = Boolean(onRemove) && removeNoise(value - step) < minimum;

  function stepBy(delta) {
    setTypedText(null);
    onChange(Math.min(Math.max(removeNoise(value + delta), minimum), maximum));
  }

  // The keystrokes of "1,200" have already reported 1.2, so refusing only the last would keep that.
  function rejectAmbiguousText() {
    setTypedText(null);
    onChange(valueBeforeTypingRef.current);
    toast.error(t('validation.ambiguousComma'));
  }

  function handleChangeText(nextText) {
    if (typedText === null) valueBeforeTypingRef.current = value;
    if (format.isAmbiguousInput(nextText)) {
      rejectAmbiguousText();
      return;
    }
    if (PARTIAL_NUMBER_PATTERN.test(nextText)) {
      setTypedText(nextText);
      if (minimum === 0) onChange(0);
      return;
    }
    const number = format.parseInput(nextText);
    if (number === null || number < 0 || number > maximum) return;
    if (roundTo(number, decimals) !== number) return;
    setTypedText(nextText);
    if (number >= minimum) onChange(number);
  }

  const width =
    Math.max(text.length, 1) * CHARACTER_WIDTH * Math.min(fontScale, MAXIMUM_FONT_SCALE);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={isRemoving ? 'trash-outline' : 'remove'}
        label={t(isRemoving ? 'controls.remove' : 'controls.decrease', { label })}
        onPress={isRemoving ? onRemove : () => stepBy(-step)}
        isDisabled={!isRemoving && value <= minimum}
        tone="primary"
        size={18}
        hitSlop={HIT_SLOP}
        style={styles.button}
      />
      <TextInput
        accessibilityLabel={label}
        value={text}
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(null)}
        inputMode={decimals > 0 ? 'decimal' : 'numeric'}
        returnKeyType="done"
        selectTextOnFocus
        selectionColor={Colors.primarySoft}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        style={[
          inputStyles.text,
          styles.input,
          { width: width + Spacing.xs },
          !suffix && styles.wideInput,
        ]}
        {...inputProps}
      />
      {suffix ? (
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
          {suffix}
        </AppText>
      ) : null}
      <IconButton
        icon="add"
        label={t('controls.increase', { label })}
        onPress={() => stepBy(step)}
        isDisabled={value >= maximum}
        tone="primary"
        size={18}
        hitSlop={HIT_SLOP}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
    borderRadius: Radius.pill,
    backgroundColor: Colors.primaryTint,
  },
  button: { width: 34, height: 44 },
  input: { height: 44, fontFamily: Typography.bodyStrong.fontFamily, textAlign: 'center' },
  wideInput: { minWidth: 28 },
});

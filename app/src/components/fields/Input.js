import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Colors, Spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { FieldFrame } from './FieldFrame';
import { inputStyles } from './inputStyles';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const PROPS_BY_TYPE = {
  text: {},
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
};

/**
 * A labelled text input outside a form. `type` sets the keyboard and autofill. `onNext` makes the
 * return key move on without closing the keyboard. `ref` and other props go to the TextInput.
 */
export function Input({
  label,
  hint,
  error,
  type = 'text',
  icon,
  prefix,
  suffix,
  isMultiline = false,
  onNext,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = type === 'password' || type === 'newPassword';
  const returnKeyProps = onNext
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => onNext() }
    : { returnKeyType: isMultiline ? undefined : 'done' };

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View
        style={[inputStyles.box, isFocused && inputStyles.focused, error && inputStyles.invalid]}
      >
        {icon ? <Icon name={icon} tone="muted" /> : null}
        {prefix ? <AppText tone="muted">{prefix}</AppText> : null}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error || hint}
          placeholderTextColor={Colors.textMuted}
          cursorColor={Colors.primary}
          secureTextEntry={isPassword && !isRevealed}
          multiline={isMultiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.text, styles.input, isMultiline && styles.multiline]}
          {...PROPS_BY_TYPE[type]}
          {...returnKeyProps}
          {...inputProps}
        />
        {suffix ? <AppText tone="muted">{suffix}</AppText> : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'controls.hidePassword' : 'controls.showPassword')}
            tone="muted"
            size={20}
            onPress={() => setIsRevealed(!isRevealed)}
            style={inputStyles.trailingButton}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
  multiline: {
    minHeight: 96,
    paddingTop: Spacing.md,
    paddingBottom: Spacing.md,
    textAlignVertical: 'top',
  },
});

import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { inputStyles } from './inputStyles';

/** Looks like an input and opens something when pressed. `children` follow the box. */
export function FieldButton({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  leading,
  onPress,
  onClear,
  children,
  ...frameProps
}) {
  const { t } = useTranslation();
  const shownText = text || (placeholder ?? t('actions.choose'));
  const canClear = Boolean(onClear && text);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} {...frameProps}>
      <View style={[inputStyles.box, frameProps.error && inputStyles.invalid]}>
        <Touchable
          accessibilityLabel={label}
          aria-valuetext={shownText}
          onPress={handlePress}
          style={styles.button}
        >
          {leading}
          <AppText tone={text ? 'default' : 'muted'} style={styles.text}>
            {shownText}
          </AppText>
          {!canClear && <Icon name={icon} size={18} tone="muted" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={t('controls.clearField', { label })}
            tone="muted"
            size={20}
            onPress={onClear}
            style={inputStyles.trailingButton}
          />
        )}
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingVertical: Spacing.sm,
  },
  text: { flex: 1 },
});

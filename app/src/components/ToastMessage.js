import { StyleSheet, View } from 'react-native';

import { Colors, Radius, Shadows, Sizes, Spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function ToastMessage({ type, message, action, onHide }) {
  const isError = type === 'error';

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View role="alert" style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={isError ? Colors.errorFill : Colors.goodFill}
      />
      <AppText variant="bodySmall" tone="onPrimary" style={styles.message}>
        {message}
      </AppText>
      {action ? (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="label" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    marginHorizontal: Spacing.lg,
    paddingHorizontal: Spacing.lg,
    borderRadius: Radius.card,
    backgroundColor: Colors.text,
    ...Shadows.floating,
  },
  message: { flex: 1, paddingVertical: Spacing.lg },
  action: {
    minHeight: Sizes.touchTarget,
    minWidth: Sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { color: Colors.primarySoft },
});

import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Opacity, Radius, Sizes, Spacing, Typography } from '../../constants/theme';

function getActionStyle({ pressed }) {
  return [styles.action, pressed && styles.pressed];
}

export function DatePickerSheet({ onConfirm, onDismiss, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + Spacing.lg }]}>
          <View style={styles.actions}>
            <Pressable role="button" style={getActionStyle} onPress={onDismiss}>
              <Text style={styles.cancel}>{t('actions.cancel')}</Text>
            </Pressable>
            <Pressable role="button" style={getActionStyle} onPress={onConfirm}>
              <Text style={styles.confirm}>{t('actions.done')}</Text>
            </Pressable>
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: Colors.backdrop },
  sheet: {
    alignItems: 'center',
    padding: Spacing.sm,
    backgroundColor: Colors.card,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
  },
  actions: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
  action: { minHeight: Sizes.touchTarget, justifyContent: 'center', paddingHorizontal: Spacing.lg },
  pressed: { opacity: Opacity.pressed },
  cancel: { ...Typography.body, color: Colors.textSecondary },
  confirm: { ...Typography.bodyStrong, color: Colors.primaryText },
});

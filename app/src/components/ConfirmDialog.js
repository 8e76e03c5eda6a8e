import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Colors, Radius, Spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** The dialog of `useDialog().confirm`. `onAnswer` receives true or false. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.backdrop} contentContainerStyle={styles.centred}>
      <View role="alertdialog" onAccessibilityEscape={() => onAnswer(false)} style={styles.dialog}>
        <AppText role="heading" variant="figureSmall" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        ) : null}
        <Button
          label={confirmLabel ?? t('actions.confirm')}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
          style={styles.firstButton}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="outline"
          onPress={() => onAnswer(false)}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: Colors.backdrop },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: Spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: Spacing.sm,
    padding: Spacing.xl,
    borderRadius: Radius.sheet,
    backgroundColor: Colors.card,
  },
  firstButton: { marginTop: Spacing.md },
});

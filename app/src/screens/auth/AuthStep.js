import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Button, Screen } from '../../components';
import { Spacing } from '../../constants/theme';

/** The layout of a form that is sent to the server. `form` comes from `useAuthForm`. */
export function AuthStep({
  picture,
  heading,
  intro,
  form,
  submitLabel,
  submitVariant,
  secondaryAction,
  children,
}) {
  return (
    <Screen title="" contentStyle={styles.content}>
      <View style={styles.introduction}>
        {picture}
        <AppText role="heading" variant="title" align="center" style={styles.heading}>
          {heading}
        </AppText>
        <AppText tone="secondary" align="center">
          {intro}
        </AppText>
      </View>
      {children}
      {form.errorMessage && <Banner tone="error" message={form.errorMessage} />}
      <View style={styles.actions}>
        <Button
          variant={submitVariant}
          label={submitLabel}
          isLoading={form.isPending}
          onPress={form.submit}
        />
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.lg },
  introduction: {
    alignItems: 'center',
    gap: Spacing.sm,
    marginBottom: Spacing.sm,
    paddingHorizontal: Spacing.sm,
  },
  heading: { marginTop: Spacing.sm },
  actions: { gap: Spacing.sm, marginTop: Spacing.xs },
});

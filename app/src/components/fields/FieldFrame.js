import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';

/** Puts a label above any control, and its error or hint below. */
export function FieldFrame({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error || hint ? (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          tone={error ? 'error' : 'muted'}
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 5 },
});

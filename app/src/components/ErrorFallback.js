import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Colors } from '../constants/theme';
import { ErrorState } from './ErrorState';

/** The `FallbackComponent` of the root error boundary. It needs only the i18next provider. */
export function ErrorFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <ErrorState message={t('states.crashMessage')} onRetry={resetErrorBoundary} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: Colors.page },
});

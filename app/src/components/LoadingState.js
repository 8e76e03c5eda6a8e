import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Colors, Spacing } from '../constants/theme';
import { AppText } from './AppText';

export function LoadingState({ message }) {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        accessibilityLabel={t('states.loading')}
        size="large"
        color={Colors.primary}
      />
      {message ? (
        <AppText tone="secondary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.lg,
    padding: Spacing.xxl,
  },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { EmptyPicture } from '../../artwork/EmptyPicture';
import { WelcomeBouquet } from '../../artwork/WelcomeBouquet';
import { AppText, Button, EmptyState, Screen } from '../../components';
import { Colors, Spacing } from '../../constants/theme';
import { useAuth } from '../../context/AuthContext';
import { useSyncEngine, useSyncStatus } from '../../context/SyncContext';

const PICTURES_BY_FAILED_STATE = { offline: 'offline', error: 'error', updateRequired: 'error' };

/** Returns the last failed state until records arrive, so that a retry does not flash the screen. */
function useFailedState({ state, downloadedCount }) {
  const [failure, setFailure] = useState(null);
  const isNewFailure = failure?.state !== state || failure.downloadedCount !== downloadedCount;
  if (state in PICTURES_BY_FAILED_STATE && isNewFailure) setFailure({ state, downloadedCount });
  return failure?.downloadedCount === downloadedCount ? failure.state : null;
}

export function FirstDownloadScreen() {
  const { t } = useTranslation('auth');
  const { signOut } = useAuth();
  const syncEngine = useSyncEngine();
  const { state, downloadedCount } = useSyncStatus();
  const failedState = useFailedState({ state, downloadedCount });
  const signOutAction = { label: t('firstDownload.signOut'), onPress: signOut };

  if (failedState) {
    return (
      <Screen>
        <EmptyState
          picture={<EmptyPicture name={PICTURES_BY_FAILED_STATE[failedState]} />}
          title={t(`firstDownload.${failedState}.title`)}
          message={t(`firstDownload.${failedState}.message`)}
          action={{
            label: t('actions.retry'),
            isLoading: state === 'syncing',
            onPress: syncEngine.syncNow,
          }}
          secondaryAction={signOutAction}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <View style={styles.content}>
        <WelcomeBouquet size={180} />
        <AppText role="heading" variant="figureSmall" align="center">
          {t('firstDownload.title')}
        </AppText>
        <AppText tone="secondary" align="center">
          {t('firstDownload.message')}
        </AppText>
        <ActivityIndicator color={Colors.primary} style={styles.spinner} />
        <AppText aria-live="polite" variant="label" tone="primary">
          {downloadedCount > 0
            ? t('firstDownload.progress', { count: downloadedCount })
            : t('states.loading')}
        </AppText>
      </View>
      <Button variant="text" {...signOutAction} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.xl,
  },
  spinner: { marginTop: Spacing.lg },
});

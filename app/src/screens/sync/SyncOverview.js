import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Banner, Card, IconTile, ValueRow } from '../../components';
import { Spacing } from '../../constants/theme';
import { useSyncStatus } from '../../context/SyncContext';
import { useFormat } from '../../hooks/useFormat';
import { useSyncSummary } from './useSyncSummary';

export function SyncOverview() {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { pendingCount, pendingImageCount, imageErrorCode, lastSyncedAt } = useSyncStatus();
  const { key, count, icon, tone } = useSyncSummary();

  return (
    <>
      <Card gap={Spacing.sm} style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={72} isRound />
        <AppText role="heading" variant="figureSmall" align="center">
          {t(`states.${key}.title`, { count })}
        </AppText>
        <AppText variant="bodySmall" tone="secondary" align="center">
          {t(`states.${key}.message`, { count })}
        </AppText>
      </Card>
      <Card>
        <ValueRow
          label={t('lastSynced')}
          value={lastSyncedAt === null ? t('never') : format.dateTime(lastSyncedAt)}
        />
        <ValueRow
          label={t('pendingChanges')}
          value={format.number(pendingCount - pendingImageCount)}
        />
        <ValueRow label={t('pendingImages')} value={format.number(pendingImageCount)} />
      </Card>
      {imageErrorCode && pendingImageCount > 0 && (
        <Banner
          tone="warning"
          icon="image"
          message={t([`imageErrors.${imageErrorCode}`, 'imageErrors.other'])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: Spacing.xl },
});

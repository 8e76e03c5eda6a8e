import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner, ListRow, RowCard } from '../../components';
import { Colors } from '../../constants/theme';
import { useDataExport } from './useDataExport';

export function ExportDataCard() {
  const { t } = useTranslation('account');
  const { exportData, isPending, result } = useDataExport();

  return (
    <>
      <RowCard>
        <ListRow
          icon="download"
          iconTone="good"
          title={t('export.title')}
          subtitle={t(isPending ? 'export.preparing' : 'export.subtitle')}
          trailing={isPending && <ActivityIndicator color={Colors.primary} />}
          onPress={exportData}
        />
      </RowCard>
      {result?.hasSyncFailed && <Banner tone="warning" message={t('export.notSynced')} />}
      {result?.missingImageCount > 0 && (
        <Banner
          tone="warning"
          message={t('export.missingImages', { count: result.missingImageCount })}
        />
      )}
    </>
  );
}

import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, CardList, QueryView, Screen } from '../../components';
import { useSyncEngine, useSyncStatus } from '../../context/SyncContext';
import { listRejectedRecords } from '../../db/syncRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { RejectedRecordRow } from './RejectedRecordRow';
import { SyncOverview } from './SyncOverview';

export function SyncStatusScreen() {
  const { t } = useTranslation('sync');
  const syncEngine = useSyncEngine();
  const { rejectedCount } = useSyncStatus();
  // A rejection changes no record, so it does not invalidate the query by itself.
  const query = useStoreQuery(['rejectedRecords', rejectedCount], listRejectedRecords, {
    placeholderData: keepPreviousData,
  });

  return (
    <Screen
      title={t('more:sync.title')}
      isScrollable={false}
      footer={<Button icon="sync" label={t('syncNow')} onPress={syncEngine.syncNow} />}
    >
      <QueryView query={query}>
        {(records) => (
          <CardList
            header={<SyncOverview />}
            sections={records.length > 0 ? [{ title: t('rejected.title'), items: records }] : []}
            getKey={(record) => `${record.type}/${record.id}`}
            renderItem={(record) => <RejectedRecordRow record={record} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

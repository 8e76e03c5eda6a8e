import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import {
  AppText,
  CardList,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  Screen,
} from '../../components';
import { listImportBatches } from '../../db/till/importBatches';
import { useFormat } from '../../hooks/useFormat';
import { usePagedStoreQuery } from '../../hooks/usePagedStoreQuery';
import { TaskProgress } from './TaskProgress';
import { formatDateRange } from './tillLabels';
import { useProgressTask } from './useProgressTask';
import { useUndoImport } from './useUndoImport';

export function TillImportsScreen({ navigation }) {
  const { t } = useTranslation('till');
  const format = useFormat();
  const { query, loadMore } = usePagedStoreQuery(['tillImports'], listImportBatches);
  const { progress, runTask } = useProgressTask();
  const confirmUndo = useUndoImport(runTask);

  function renderBatch(batch) {
    const dateRange = formatDateRange(format, batch.start, batch.end);
    return (
      <ListRow
        icon="document-text-outline"
        title={dateRange}
        subtitle={
          batch.fileName
            ? `${batch.fileName} · ${format.dateTime(batch.importedAt)}`
            : t('imports.otherPhone')
        }
        control={
          <IconButton
            icon="arrow-undo"
            tone="primary"
            label={t('imports.undo', { dateRange })}
            onPress={() => {
              confirmUndo(batch);
            }}
          />
        }
      >
        <AppText variant="bodySmall" tone="secondary">
          {`${t('sales', { count: batch.saleCount })} · ${format.money(batch.totalTTC)}`}
        </AppText>
      </ListRow>
    );
  }

  return (
    <Screen
      title={t('imports.title')}
      isScrollable={false}
      footer={progress && <TaskProgress progress={progress} />}
    >
      <QueryView query={query} namespace="till">
        {({ batches }) => (
          <CardList
            items={batches}
            renderItem={renderBatch}
            onEndReached={loadMore}
            empty={
              <EmptyState
                picture={<EmptyPicture name="sales" />}
                message={t('imports.empty')}
                action={{ label: t('title'), onPress: () => navigation.popTo('TillImport') }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

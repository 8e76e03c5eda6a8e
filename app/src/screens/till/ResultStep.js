import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, QueryView, RowCard, Screen } from '../../components';
import { useStore } from '../../context/StoreContext';
import { getBatchTotals } from '../../db/till/importBatches';
import { addDuplicateRows } from '../../db/till/importRows';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useToast } from '../../hooks/useToast';
import { OmittedRowsCard } from './OmittedRowsCard';
import { ResultSummary } from './ResultSummary';
import { TaskProgress } from './TaskProgress';
import { useProgressTask } from './useProgressTask';
import { useUndoImport } from './useUndoImport';

export function ResultStep({ file, result, onUndone }) {
  const { t } = useTranslation('till');
  const navigation = useNavigation();
  const store = useStore();
  const toast = useToast();
  const { progress, runTask } = useProgressTask();
  const confirmUndo = useUndoImport(runTask);
  const [duplicateRows, setDuplicateRows] = useState(result.duplicateRows);
  const { batchId } = result;
  const query = useStoreQuery(['tillBatch', batchId], (db) => getBatchTotals(db, batchId));
  const openLinking = () => navigation.navigate('TillLinking');

  function addDuplicates(rows) {
    return runTask('saving', async (reportProgress) => {
      await store.write((db) => addDuplicateRows(db, { rows, batchId }, reportProgress));
      const addedRows = new Set(rows);
      setDuplicateRows((currentRows) => currentRows.filter((row) => !addedRows.has(row)));
      toast.success(t('result.added', { count: rows.length }));
    }).catch(() => toast.error(t('errors.till_import_failed')));
  }

  function renderFooter() {
    if (progress) return <TaskProgress progress={progress} />;
    if (query.data?.unlinkedCount > 0) {
      return <Button label={t('result.link')} onPress={openLinking} />;
    }
    return <Button label={t('actions.done')} onPress={() => navigation.goBack()} />;
  }

  return (
    <Screen title={t('title')} footer={renderFooter()}>
      <QueryView query={query} namespace="till">
        {(totals) => (
          <>
            <ResultSummary totals={totals} />
            {totals.unlinkedCount > 0 && (
              <RowCard tone="warning">
                <ListRow
                  icon="link-outline"
                  iconTone="warning"
                  title={t('result.unlinked', { count: totals.unlinkedCount })}
                  subtitle={t('result.unlinkedHint')}
                  onPress={openLinking}
                />
              </RowCard>
            )}
            <OmittedRowsCard
              file={file}
              duplicateRows={duplicateRows}
              progress={progress}
              onAddDuplicates={addDuplicates}
            />
            {totals.saleCount > 0 && (
              <Button
                variant="text"
                icon="arrow-undo"
                label={t('undo.action')}
                onPress={() => confirmUndo({ ...totals, id: batchId }, onUndone)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

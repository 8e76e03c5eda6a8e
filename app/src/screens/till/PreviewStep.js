import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, QueryView, RowCard, Screen, TextLink } from '../../components';
import { previewImport } from '../../db/till/previewImport';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { listMissingRoles } from '../../importers/till';
import { ColumnsSheet } from './ColumnsSheet';
import { ColumnsSummary } from './ColumnsSummary';
import { FirstRows } from './FirstRows';
import { FormatQuestions } from './FormatQuestions';
import { OmittedRowsCard } from './OmittedRowsCard';
import { PreviewNotices } from './PreviewNotices';
import { PreviewTotals } from './PreviewTotals';
import { TaskProgress } from './TaskProgress';

export function PreviewStep({ file, progress, onPickFile, onChangeMapping, onConfirm }) {
  const { t } = useTranslation('till');
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const query = useStoreQuery(
    ['tillPreview', file.revision],
    (db) => previewImport(db, file.rows),
    { placeholderData: keepPreviousData, enabled: !progress },
  );
  const editColumns = () => setIsEditingColumns(true);

  function closeColumns(mapping) {
    setIsEditingColumns(false);
    if (mapping !== file.mapping) onChangeMapping(mapping);
  }

  function renderFooter() {
    if (progress) return <TaskProgress progress={progress} />;
    if (listMissingRoles(file.mapping).length > 0 || file.rows.length === 0) {
      return <Button label={t('preview.chooseColumns')} onPress={editColumns} />;
    }
    const count = query.data?.newTotals.saleCount;
    return (
      <Button
        label={count ? t('preview.confirm', { count }) : t('actions.continue')}
        isDisabled={!query.data || query.isPlaceholderData}
        onPress={onConfirm}
      />
    );
  }

  return (
    <Screen title={t('preview.title')} footer={renderFooter()}>
      <RowCard>
        <ListRow
          icon="document-text-outline"
          title={file.fileName}
          subtitle={t('preview.rowCount', { count: file.table.rows.length })}
          control={<TextLink label={t('preview.otherFile')} onPress={onPickFile} />}
        />
      </RowCard>
      <QueryView query={query} namespace="till">
        {(preview) => (
          <>
            {preview.newTotals.saleCount > 0 && <PreviewTotals totals={preview.newTotals} />}
            <FormatQuestions file={file} onChange={onChangeMapping} />
            <PreviewNotices file={file} preview={preview} onEditColumns={editColumns} />
            <OmittedRowsCard file={file} duplicateRows={preview.duplicateRows} />
            <FirstRows rows={file.rows} />
            <ColumnsSummary file={file} onEdit={editColumns} />
          </>
        )}
      </QueryView>
      {isEditingColumns && <ColumnsSheet file={file} onClose={closeColumns} />}
    </Screen>
  );
}

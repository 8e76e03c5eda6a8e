import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, Screen } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { loadExportPreview } from '../../db/exports/accountingRepository';
import { suggestCsvDialect } from '../../documents/csv';
import { listExportPresets } from '../../domain/exportPresets';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useToday } from '../../hooks/useToday';
import { ExportTotals } from './ExportTotals';
import { FileOptions } from './FileOptions';
import { RangeFields } from './RangeFields';
import { useShareAccountingCsv } from './useShareAccountingCsv';

export function ExportsScreen() {
  const { t, i18n } = useTranslation('exports');
  const { country } = useSettings();
  const presets = listExportPresets(useToday());
  const [range, setRange] = useState(presets[0]);
  const [fileOptions, setFileOptions] = useState({
    form: 'list',
    dialect: suggestCsvDialect(country, i18n.resolvedLanguage),
  });
  const shareCsv = useShareAccountingCsv();
  const query = useStoreQuery(['exportPreview', range], (db) => loadExportPreview(db, range), {
    placeholderData: keepPreviousData,
  });
  const hasEntries = query.data?.sales.count > 0 || query.data?.purchases.count > 0;

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('share')}
          icon="share-outline"
          isDisabled={!hasEntries}
          onPress={() => shareCsv({ range, ...fileOptions })}
        />
      }
    >
      <RangeFields presets={presets} range={range} onChange={setRange} />
      <QueryView query={query}>
        {(preview) => <ExportTotals preview={preview} hasEntries={hasEntries} />}
      </QueryView>
      {hasEntries && <FileOptions options={fileOptions} onChange={setFileOptions} />}
    </Screen>
  );
}

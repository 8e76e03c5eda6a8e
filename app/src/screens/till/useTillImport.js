import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useStore } from '../../context/StoreContext';
import { getRememberedMapping, rememberMapping } from '../../db/till/columnMappings';
import { identifyRows } from '../../db/till/identifyRows';
import { importRows } from '../../db/till/importRows';
import { toDateString } from '../../domain/calendar';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../hooks/useToast';
import {
  assertFileSize,
  listMissingRoles,
  parseRows,
  proposeMapping,
  readTillFile,
  rejectFutureRows,
} from '../../importers/till';
import { useProgressTask } from './useProgressTask';

const NO_ROWS = { rows: [], rejectedRows: [], skippedRows: [] };

/**
 * The state of one import. `file` is `{fileName, table, mapping, rows, rejectedRows, skippedRows}`
 * once a file is read, with a `revision` that changes with its rows. `result` is that of
 * `importRows` once it is saved.
 */
export function useTillImport() {
  const store = useStore();
  const { createId, files, haptics } = useServices();
  const { country } = useSettings();
  const toast = useToast();
  const getErrorMessage = useErrorMessage('till');
  const { progress, runTask } = useProgressTask();
  const [state, setState] = useState({});
  const { file } = state;

  async function parseFile({ fileName, table }, mapping, reportProgress) {
    const parsed = listMissingRoles(mapping).length > 0 ? NO_ROWS : parseRows(table, mapping);
    const checked = rejectFutureRows(parsed, toDateString(store.clock.getTime()));
    const rows = await identifyRows(checked.rows, reportProgress);
    setState({ file: { ...checked, rows, fileName, table, mapping, revision: createId() } });
  }

  async function readFile(document, reportProgress) {
    assertFileSize(document.size);
    const table = await readTillFile(await document.readBytes());
    const rememberedMapping = await store.read((db) => getRememberedMapping(db, table.signature));
    const mapping = proposeMapping(table, { country, rememberedMapping });
    await parseFile({ fileName: document.name, table }, mapping, reportProgress);
  }

  async function pickFile() {
    try {
      const document = await files.pickDocument();
      if (document) await runTask('reading', (report) => readFile(document, report));
    } catch (error) {
      setState({ readError: getErrorMessage(error) });
    }
  }

  async function saveFile(reportProgress) {
    const result = await store.write(async (db) => {
      await rememberMapping(db, file.table.signature, file.mapping);
      return importRows(db, file, reportProgress);
    });
    setState({ file, result });
    haptics.notifySuccess();
  }

  const showError = (error) => toast.error(getErrorMessage(error));

  return {
    ...state,
    progress,
    pickFile,
    changeMapping: (mapping) =>
      runTask('reading', (report) => parseFile(file, mapping, report)).catch(showError),
    confirmImport: () =>
      runTask('saving', saveFile).catch(() => showError({ code: 'till_import_failed' })),
    resetImport: () => setState({}),
  };
}

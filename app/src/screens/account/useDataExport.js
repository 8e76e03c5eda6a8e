import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/StoreContext';
import { useSyncEngine } from '../../context/SyncContext';
import { writeDataArchive } from '../../db/account/writeDataArchive';
import { toDateString } from '../../domain/calendar';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { useErrorToast } from '../../hooks/useErrorToast';

const FAILED_SYNC_STATES = ['offline', 'error', 'updateRequired'];

/** Syncs, then shares the data archive. `result` says what the last archive may lack. */
export function useDataExport() {
  const { t } = useTranslation('account');
  const { account } = useAuth();
  const { clock, files, sharing } = useServices();
  const store = useStore();
  const syncEngine = useSyncEngine();
  const showError = useErrorToast('account');
  const [result, setResult] = useState(null);

  async function readImagePage(scanImagePath, page) {
    return files.readBytes(await syncEngine.images.getPageUri(scanImagePath, page));
  }

  async function shareArchive() {
    setResult(null);
    await syncEngine.syncNow();
    const hasSyncFailed = FAILED_SYNC_STATES.includes(syncEngine.getStatus().state);
    const fileName = t('export.fileName', { date: toDateString(clock.now()) });
    const writer = files.createTemporaryFileWriter(fileName);
    const { missingImageCount } = await writeDataArchive({
      store,
      account,
      readImagePage,
      appendBytes: writer.append,
    });
    setResult({ hasSyncFailed, missingImageCount });
    await sharing.shareFile({ uri: writer.finish(), mimeType: 'application/zip', title: fileName });
  }

  const { handlePress: exportData, isPending } = useAsyncPress(() =>
    shareArchive().catch(showError),
  );

  return { exportData, isPending, result };
}

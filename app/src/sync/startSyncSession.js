import { revertRejectedRecord } from '../db/syncRepository';
import { createRetryingTask } from './createRetryingTask';
import { openLiveUpdates } from './openLiveUpdates';
import { fetchServerRecord } from './pullRecords';
import { syncRecords } from './syncRecords';

const MAX_SYNC_RETRY_DELAY_MS = 60_000;
const MAX_UPLOAD_RETRY_DELAY_MS = 30 * 60_000;

const STATES_BY_ERROR_CODE = { network_unreachable: 'offline', update_required: 'updateRequired' };

/** The tasks, socket and listeners of a running engine. They end on `stop` or on a 401. */
export function startSyncSession({
  store,
  apiClient,
  services,
  getToken,
  onUnauthorized,
  status,
  images,
}) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let requestToken = null;

  const context = {
    store,
    apiClient,
    signal,
    onProgress(pageRecordCount) {
      const { hasCompletedFirstPull, downloadedCount } = status.get();
      return status.refresh({
        downloadedCount: downloadedCount + (hasCompletedFirstPull ? 0 : pageRecordCount),
      });
    },
    onRestore: () => uploadTask.requestRun(),
  };

  const recordTask = createRetryingTask({
    signal,
    maxRetryDelayMs: MAX_SYNC_RETRY_DELAY_MS,
    async operation() {
      requestToken = getToken();
      await status.refresh({ state: 'syncing' });
      await syncRecords(context);
      status.update({ state: 'idle' });
    },
    handleError(error) {
      status.update({ state: STATES_BY_ERROR_CODE[error.code] ?? 'error' });
      // A 401 for a token that a password change has since replaced is retried.
      if (error.code === 'unauthorized' && requestToken === getToken()) {
        abortController.abort();
        onUnauthorized();
        return false;
      }
      return error.code !== 'update_required';
    },
  });

  // Uploads run apart from records, so that a large image never delays a sale.
  const uploadTask = createRetryingTask({
    signal,
    maxRetryDelayMs: MAX_UPLOAD_RETRY_DELAY_MS,
    async operation() {
      await images.uploadQueuedImages(signal).finally(() => status.refresh());
      status.update({ imageErrorCode: null });
    },
    handleError(error) {
      status.update({ imageErrorCode: error.code ?? 'internal_error' });
      return true;
    },
  });

  async function syncNow() {
    await Promise.all([recordTask.requestRun(), uploadTask.requestRun()]);
  }

  function handleStoreChange({ types, hasPending }) {
    if (!hasPending) return;
    // The count must not wait for a request in flight. If the read fails, so does the run below.
    status.refresh().catch(() => {});
    recordTask.requestRun();
    if (types.has('purchase')) uploadTask.requestRun();
  }

  function handleResume() {
    liveUpdates.reconnect();
    syncNow();
  }

  const liveUpdates = openLiveUpdates({
    openSocket: services.openSocket,
    getToken,
    requestSync: recordTask.requestRun,
    signal,
  });
  const unsubscribers = [
    store.subscribe(handleStoreChange),
    services.lifecycle.onForeground(handleResume),
    services.lifecycle.onReconnect(handleResume),
  ];
  signal.addEventListener('abort', () => unsubscribers.forEach((unsubscribe) => unsubscribe()));
  syncNow();

  return {
    syncNow,
    discardRejectedRecord: (key) =>
      recordTask.runExclusively(async () => {
        const serverRecord = await fetchServerRecord(context, key);
        await store.write((db) => revertRejectedRecord(db, key, serverRecord));
        await status.refresh();
      }),
    async stop() {
      abortController.abort();
      await Promise.all([recordTask.waitUntilIdle(), uploadTask.waitUntilIdle()]);
    },
  };
}

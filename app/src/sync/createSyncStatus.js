import { listImageUploads } from '../db/imageUploadRepository';
import { countPendingRecords, getSyncState } from '../db/syncRepository';

const INITIAL_STATUS = {
  /** @type {'idle' | 'syncing' | 'offline' | 'error' | 'updateRequired'} */
  state: 'idle',
  /** Records and images that wait to be sent. Rejected records are not included. */
  pendingCount: 0,
  pendingImageCount: 0,
  /** The AppError code of the last failed image upload, until one succeeds. */
  imageErrorCode: null,
  rejectedCount: 0,
  hasCompletedFirstPull: false,
  /** Records received so far by the first pull. */
  downloadedCount: 0,
  lastSyncedAt: null,
};

/** @typedef {typeof INITIAL_STATUS} SyncStatus */

async function readStoredStatus(db) {
  const { pendingCount, rejectedCount } = await countPendingRecords(db);
  const pendingImageCount = (await listImageUploads(db)).length;
  const { lastSyncedAt } = await getSyncState(db);
  return {
    pendingCount: pendingCount + pendingImageCount,
    pendingImageCount,
    rejectedCount,
    hasCompletedFirstPull: lastSyncedAt !== null,
    lastSyncedAt,
  };
}

/** Holds a SyncStatus whose identity changes only with its values, for `useSyncExternalStore`. */
export function createSyncStatus(store) {
  const listeners = new Set();
  let status = INITIAL_STATUS;

  function update(changes) {
    if (Object.keys(changes).every((key) => changes[key] === status[key])) return;
    status = { ...status, ...changes };
    listeners.forEach((listener) => listener(status));
  }

  return {
    get: () => status,
    update,
    /** Reads the counts from the store, and publishes them together with `changes`. */
    async refresh(changes = {}) {
      update({ ...(await store.read(readStoredStatus)), ...changes });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

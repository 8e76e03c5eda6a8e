import { clearRejection, listRejectedRecords } from '../db/syncRepository';
import { createInvoiceImages } from './createInvoiceImages';
import { createSyncStatus } from './createSyncStatus';
import { startSyncSession } from './startSyncSession';

/**
 * Keeps one account's store in step with the server. docs/sync.md describes the protocol.
 * @param {object} dependencies
 * @param {string} dependencies.accountId
 * @param {import('./syncRecords').SyncContext['store']} dependencies.store
 * @param {import('./syncRecords').SyncContext['apiClient']} dependencies.apiClient
 * @param {object} dependencies.services Supplies openSocket, lifecycle, imageStore and createId.
 * @param {() => string | null} dependencies.getToken Synchronous.
 * @param {() => void} dependencies.onUnauthorized Called once when the session has ended. The
 *   engine has then stopped, and the store keeps its pending records.
 */
export function createSyncEngine(dependencies) {
  const { store } = dependencies;
  const status = createSyncStatus(store);
  const images = createInvoiceImages(dependencies);
  let session = null;

  async function syncNow() {
    await session?.syncNow();
  }

  return {
    /** Resolves once the status reflects the store, without waiting for the network. */
    async start() {
      session ??= startSyncSession({ ...dependencies, status, images });
      await status.refresh();
    },

    /** Aborts the requests in flight. Once it resolves, the store can be closed. */
    async stop() {
      const stoppedSession = session;
      session = null;
      await stoppedSession?.stop();
      status.update({ state: 'idle' });
    },

    /** Resolves after one attempt to send and receive everything. The status holds the result. */
    syncNow,

    /** @type {() => import('./createSyncStatus').SyncStatus} */
    getStatus: status.get,
    subscribe: status.subscribe,

    listRejectedRecords: () => store.read(listRejectedRecords),

    /** @param {{type: string, id: string}} key */
    async retryRejectedRecord(key) {
      await store.write((db) => clearRejection(db, key));
      await syncNow();
    },

    /**
     * Goes back to the server's version, or erases the record if the server has none. Needs a
     * started engine and the network: it rejects with an AppError and changes nothing otherwise.
     * @param {{type: string, id: string}} key
     */
    discardRejectedRecord: (key) => session.discardRejectedRecord(key),

    images: {
      savePages: images.savePages,
      getPageUri: images.getPageUri,
      removeUnattachedImages: images.removeUnattachedImages,
    },
  };
}

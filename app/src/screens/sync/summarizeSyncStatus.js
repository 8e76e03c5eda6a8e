/**
 * Picks the one fact that matters most in a SyncStatus.
 * @returns {{key: string, count?: number, icon: string, tone: string}} `key` is under `more:sync`
 *   and `sync:states`.
 */
export function summarizeSyncStatus({ state, pendingCount, rejectedCount, imageErrorCode }) {
  if (state === 'updateRequired') return { key: state, icon: 'arrow-up-circle', tone: 'error' };
  if (rejectedCount > 0) {
    return { key: 'rejected', count: rejectedCount, icon: 'alert-circle', tone: 'error' };
  }
  if (state === 'offline') {
    const key = pendingCount > 0 ? 'offlinePending' : 'offline';
    return { key, count: pendingCount, icon: 'cloud-offline', tone: 'warning' };
  }
  // A failed image stays in pendingCount until a retry succeeds, which a full quota prevents.
  if (state === 'error' || (imageErrorCode && pendingCount > 0)) {
    return { key: 'error', icon: 'warning', tone: 'warning' };
  }
  if (state === 'syncing' || pendingCount > 0)
    return { key: 'syncing', icon: 'sync', tone: 'neutral' };
  return { key: 'upToDate', icon: 'cloud-done', tone: 'good' };
}

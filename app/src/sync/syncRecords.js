import { AppError } from '../domain/AppError';
import { pullRecords } from './pullRecords';
import { pushPendingRecords } from './pushPendingRecords';

/**
 * @typedef {object} SyncContext
 * @property {Awaited<ReturnType<import('../db/openStore').openStore>>} store
 * @property {ReturnType<import('../api/createApiClient').createApiClient>} apiClient
 * @property {AbortSignal} signal
 * @property {(downloadedCount: number) => Promise<void>} onProgress Called after each saved reply.
 * @property {() => void} onRestore Called when the server turns out to be restored from a backup.
 */

/**
 * How a push or a pull ended. After a timestamp repair or a server restore the pending records
 * have changed, so sync starts again.
 * @typedef {'completed' | 'repaired' | 'restored'} SyncOutcome
 */

// One restore, one repair, then a normal pass.
const MAX_ATTEMPT_COUNT = 3;

/**
 * Pushes, then pulls, with one request in flight at a time.
 * @param {SyncContext} context
 */
export async function syncRecords(context) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const pushOutcome = await pushPendingRecords(context);
    const outcome = pushOutcome === 'completed' ? await pullRecords(context) : pushOutcome;
    if (outcome === 'completed') return;
    if (outcome === 'restored') context.onRestore();
  }
  throw new AppError('unavailable', `sync did not complete in ${MAX_ATTEMPT_COUNT} attempts`);
}

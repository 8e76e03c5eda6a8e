import { createSerialQueue } from '../db/createSerialQueue';
import { getRetryDelay } from './backoff';

/**
 * Runs `operation` on request, never twice at once, and again with backoff while it fails.
 * @param {object} options
 * @param {() => Promise<void>} options.operation
 * @param {(error: Error) => boolean} options.handleError Returns whether to retry.
 * @param {number} options.maxRetryDelayMs
 * @param {AbortSignal} options.signal Once aborted, no run starts and failures are ignored.
 */
export function createRetryingTask({ operation, handleError, maxRetryDelayMs, signal }) {
  const queue = createSerialQueue();
  let queuedRun = null;
  let retryTimer = null;
  let failureCount = 0;

  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function runOnce() {
    queuedRun = null;
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    try {
      await operation();
      failureCount = 0;
    } catch (error) {
      if (signal.aborted || !handleError(error)) return;
      failureCount += 1;
      retryTimer = setTimeout(requestRun, getRetryDelay(failureCount, maxRetryDelayMs));
    }
  }

  function requestRun() {
    queuedRun ??= queue.enqueue(runOnce);
    return queuedRun;
  }

  return {
    /** Resolves after a run that starts after this call. Requests made during a run share one. */
    requestRun,
    /** Runs another operation between two runs, and returns its result. */
    runExclusively: queue.enqueue,
    waitUntilIdle: queue.waitUntilIdle,
  };
}

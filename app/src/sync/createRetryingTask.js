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
  let queueTail = Promise.resolve();
  let queuedRun = null;
  let retryTimer = null;
  let failureCount = 0;

  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  function runExclusively(exclusiveOperation) {
    const result = queueTail.then(exclusiveOperation);
    queueTail = result.catch(() => {});
    return result;
  }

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
    queuedRun ??= runExclusively(runOnce);
    return queuedRun;
  }

  return {
    /** Resolves after a run that starts after this call. Requests made during a run share one. */
    requestRun,
    /** Runs another operation between two runs, and returns its result. */
    runExclusively,
    waitUntilIdle: () => queueTail,
  };
}

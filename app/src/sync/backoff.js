const INITIAL_DELAY_MS = 1000;

/** Returns an exponential delay. Jitter spreads the retries of all devices after an outage. */
export function getRetryDelay(failureCount, maxDelayMs) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return delayMs * (1 - Math.random() / 4);
}

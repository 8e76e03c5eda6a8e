import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

/** Resolves once `isMet` returns true. For conditions that depend on a real server. */
export async function waitUntil(isMet) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (performance.now() > deadline) throw new Error(`not met within ${TIMEOUT_MS} ms: ${isMet}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

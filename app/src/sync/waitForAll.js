/** Like `Promise.all`, but rejects only once every promise has settled, so no work outlives it. */
export async function waitForAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

/** Runs async operations one at a time, in order. A failure does not stop the later ones. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return {
    /** Returns the result of `operation`. */
    enqueue(operation) {
      const result = tail.then(operation);
      tail = result.catch(() => {});
      return result;
    },
    waitUntilIdle: () => tail,
  };
}

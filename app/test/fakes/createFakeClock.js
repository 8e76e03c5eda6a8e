/** Stands still until `setTime` is called. */
export function createFakeClock(initialTime) {
  let time = Number(initialTime);
  return {
    now: () => time,
    setTime(newTime) {
      time = Number(newTime);
    },
  };
}

/** The server answers `clock_skew` to a timestamp further ahead than this. */
const MAX_SKEW_MS = 60_000;

/**
 * The source of every timestamp: device time plus the offset from the server's last reply.
 * @param {() => number} getDeviceTime
 * @param {{offset: number, lastTimestamp: number}} [savedState] An earlier `getState()` result.
 */
export function createClock(getDeviceTime, savedState) {
  let { offset, lastTimestamp } = savedState ?? { offset: 0, lastTimestamp: 0 };

  function getTime() {
    return getDeviceTime() + offset;
  }

  return {
    getTime,

    /** Returns a timestamp later than every previous one, and than `earlierTimestamp`. */
    createTimestamp(earlierTimestamp = 0) {
      lastTimestamp = Math.max(getTime(), lastTimestamp + 1, earlierTimestamp + 1);
      return lastTimestamp;
    },

    /** Timestamps step back only when the server would refuse them otherwise. */
    setServerTime(serverTime) {
      offset = serverTime - getDeviceTime();
      if (lastTimestamp > serverTime + MAX_SKEW_MS) lastTimestamp = serverTime;
    },

    getState() {
      return { offset, lastTimestamp };
    },
  };
}

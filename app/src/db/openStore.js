import { toDateString } from '../domain/calendar';
import { createClock } from './clock';
import { createSerialQueue } from './createSerialQueue';
import { getLocalValue, setLocalValue } from './localValues';
import { migrate } from './migrations/migrate';
import { runInTransaction } from './runInTransaction';

const CLOCK_KEY = 'clock';

/**
 * What a repository function receives as its first parameter.
 * @typedef {object} Db
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} getAll
 * @property {(sql: string, parameters?: unknown[]) => Promise<object | null>} getFirst
 * @property {(sql: string, parameters?: unknown[]) => Promise<{changes: number}>} run
 * @property {() => string} createId
 * @property {number} now Epoch milliseconds. In a write, the transaction's timestamp.
 * @property {string} today The calendar date of `now`.
 * @property {{types: Set<string>, hasPending: boolean}} changes Filled by the record store.
 */

/**
 * Opens one account's database. One queue serializes all access, because expo-sqlite lets other
 * queries interleave with an open transaction. An operation must therefore use the `db` that it
 * receives and never await the store.
 */
export async function openStore({ connection, getDeviceTime, createId }) {
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA cache_size = -16000;');
  await migrate(connection);

  const statements = {
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    run: (sql, parameters = []) => connection.runAsync(sql, parameters),
  };
  const clock = createClock(getDeviceTime, await getLocalValue(statements, CLOCK_KEY));
  const listeners = new Set();
  const { enqueue } = createSerialQueue();

  /** @returns {Db} */
  function createDb(now) {
    const changes = { types: new Set(), hasPending: false };
    return { ...statements, createId, now, today: toDateString(now), changes };
  }

  async function runWrite(operation) {
    const db = createDb(clock.createTimestamp());
    const result = await runInTransaction(connection, async () => {
      const value = await operation(db);
      await setLocalValue(db, CLOCK_KEY, clock.getState());
      return value;
    });
    if (db.changes.types.size > 0) listeners.forEach((listener) => listener(db.changes));
    return result;
  }

  return {
    clock,
    read: (operation) => enqueue(() => operation(createDb(clock.getTime()))),
    /** Runs `operation` in one transaction with one timestamp. */
    write: (operation) => enqueue(() => runWrite(operation)),
    /** Calls `listener` with `db.changes` after each commit that wrote a record. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.closeAsync()),
  };
}

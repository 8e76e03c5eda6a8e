import { randomUUID } from 'node:crypto';
import { createAccountHandlers } from './accountHandlers';
import { handleRequest } from './handleRequest';
import { mediaHandlers } from './mediaHandlers';
import { openInMemorySocket } from './openInMemorySocket';
import { createSyncHandlers } from './syncHandlers';

/**
 * A stand-in for the Go server, without rate limits or quotas. test/contract checks both against
 * server/api/openapi.yaml.
 * @param {object} [options]
 * @param {() => number} [options.getTime] Devices adopt this time, so pass the test's clock.
 * @param {number} [options.pageSize] Records in a page of a pull.
 */
export function createInMemoryServer({ getTime = () => Date.now(), pageSize = 5000 } = {}) {
  const users = new Map();
  const sessions = new Map();
  const mails = [];
  const state = { users, sessions, mails, getTime, pageSize, generationId: randomUUID() };
  const { endUserSessions, ...accountHandlers } = createAccountHandlers(state);
  const handlers = {
    getHealth: () => ({ status: 'ok' }),
    ...accountHandlers,
    ...createSyncHandlers(state),
    ...mediaHandlers,
  };

  /** Returns the network services of one device. */
  function connectDevice() {
    const sockets = new Set();
    let isOnline = true;
    return {
      httpClient: {
        async request(config) {
          if (!isOnline || config.signal?.aborted) throw new Error('Network Error');
          return handleRequest({ handlers, sessions }, config);
        },
      },
      openSocket(token) {
        const session = isOnline && sessions.get(token);
        return openInMemorySocket(session ? [session.sockets, sockets] : null);
      },
      setOnline(value) {
        isOnline = value;
        if (!isOnline) sockets.forEach((socket) => socket.disconnect());
      },
    };
  }

  return {
    connectDevice,
    /** Sent mail, oldest first: `{kind: emailVerification | passwordReset | order, to, code?…}`. */
    mails,
    listRecords: (email) => [...users.get(email).shop.records.values()].map(({ record }) => record),
    revokeSessions: (email) => endUserSessions(users.get(email)),
    /** Acts as if a newer app had synced the account. */
    raiseSchemaVersion(email) {
      users.get(email).shop.schemaVersion += 1;
    },
    /** Returns a function that restores today's records and images under a new generation id. */
    createBackup() {
      const copyShop = (shop) => ({
        ...shop,
        records: new Map(shop.records),
        media: new Map(shop.media),
      });
      const shops = [...users.values()].map((user) => [user, copyShop(user.shop)]);
      return function restoreBackup() {
        for (const [user, shop] of shops) user.shop = copyShop(shop);
        state.generationId = randomUUID();
      };
    },
  };
}

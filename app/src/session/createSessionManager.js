import { createApiClient } from '../api/createApiClient';
import { createSerialQueue } from '../db/createSerialQueue';
import { openShop } from './openShop';

/**
 * @typedef {object} SessionState
 * @property {'loading' | 'signedOut' | 'signedIn' | 'failed'} status
 * @property {import('../api/schema').components['schemas']['Account'] | null} account
 * @property {Awaited<ReturnType<typeof openShop>> | null} shop
 * @property {string | null} expiredEmail The address of the account whose session the server ended.
 * @property {Error | null} error Why the status is `failed`.
 */

const EMPTY_STATE = { account: null, shop: null, expiredEmail: null, error: null };

/** Owns the signed-in account: its token, its database and its sync engine. */
export function createSessionManager(services) {
  const { httpClient, tokenStore } = services;
  const anonymousClient = createApiClient({ httpClient, getToken: () => null });
  const listeners = new Set();
  let state = { ...EMPTY_STATE, status: 'loading' };
  // Transitions run one at a time, so that a database is never opened while it is being removed.
  const { enqueue } = createSerialQueue();

  function setState(status, fields) {
    state = { ...EMPTY_STATE, status, ...fields };
    listeners.forEach((listener) => listener());
  }

  /** For a transition whose failure leaves no screen to report it. */
  function enqueueOrFail(transition) {
    return enqueue(transition).catch((error) => setState('failed', { error }));
  }

  async function closeShop() {
    const { shop } = state;
    if (!shop) return;
    setState('loading');
    await shop.close();
  }

  async function enterSession(session, { isNewAccount = false } = {}) {
    await closeShop();
    const shop = await openShop({
      services,
      session,
      isNewAccount,
      onUnauthorized: () => {
        enqueueOrFail(() => expireSession(shop));
      },
    });
    setState('signedIn', { account: session.account, shop });
  }

  /** Keeps the database, whose queue is sent when the same account signs in again. */
  async function expireSession(shop) {
    if (state.shop !== shop) return;
    const expiredEmail = state.account.email;
    await closeShop();
    await tokenStore.removeSession();
    await services.notifications.replaceReminders([]);
    setState('signedOut', { expiredEmail });
  }

  async function endSession(shop) {
    if (state.shop !== shop) return;
    await closeShop();
    await tokenStore.removeSession();
    await shop.removeData();
    setState('signedOut');
  }

  function adoptSession(session, options) {
    return enqueue(async () => {
      await tokenStore.saveSession(session);
      if (state.account?.id !== session.account.id) return enterSession(session, options);
      state.shop.setToken(session.token);
      setState('signedIn', { account: session.account, shop: state.shop });
    });
  }

  function updateAccount(account) {
    return enqueue(async () => {
      if (state.account?.id !== account.id) return;
      await tokenStore.saveSession({ token: state.shop.getToken(), account });
      setState('signedIn', { account, shop: state.shop });
    });
  }

  /** `revoke` invalidates the token, which a running engine would report as an expired session. */
  async function runWithoutSync(revoke) {
    const { shop } = state;
    await shop.syncEngine.stop();
    try {
      await revoke(shop);
    } finally {
      if (state.shop === shop) await shop.syncEngine.start();
    }
  }

  return {
    /** @returns {SessionState} */
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    anonymousClient,

    /** Resumes the saved session without using the network. */
    restore: () =>
      enqueueOrFail(async () => {
        if (state.shop) return;
        const session = await tokenStore.getSession();
        return session ? enterSession(session) : setState('signedOut');
      }),
    /** Releases the database and keeps the session, as when the process exits. */
    close: () => enqueue(closeShop),

    signUp: async (request) =>
      adoptSession(await anonymousClient.signUp(request), { isNewAccount: true }),
    signIn: async (credentials) => adoptSession(await anonymousClient.signIn(credentials)),
    adoptSession: (session) => adoptSession(session),
    updateAccount,

    changePassword: (passwords) =>
      runWithoutSync(async (shop) => adoptSession(await shop.apiClient.changePassword(passwords))),

    /** Works offline, in which case the server's session is left to expire. */
    async signOut() {
      const { shop } = state;
      if (!shop) return;
      await enqueueOrFail(() => endSession(shop));
      shop.apiClient.signOut().catch(() => {});
    },

    deleteAccount: (password) =>
      runWithoutSync(async (shop) => {
        await shop.apiClient.deleteAccount({ password });
        await enqueueOrFail(() => endSession(shop));
      }),
  };
}

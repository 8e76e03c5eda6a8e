import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'session';

/**
 * Keeps the token and its account in one keychain entry, so that a token is never paired with
 * another account's database.
 */
export const tokenStore = {
  /** @returns {Promise<import('../api/schema').components['schemas']['Session'] | null>} */
  getSession: async () => JSON.parse(await SecureStore.getItemAsync(SESSION_KEY)),
  saveSession: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  removeSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
};

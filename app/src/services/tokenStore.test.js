import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const entries = new Map();
  return {
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: async (key, value) => entries.set(key, value),
    deleteItemAsync: async (key) => entries.delete(key),
  };
});

const SESSION = { token: 'secret', account: { id: 'a', email: 'rose@example.com' } };

test('returns the saved session', async () => {
  await tokenStore.saveSession(SESSION);

  expect(await tokenStore.getSession()).toEqual(SESSION);
});

test('returns null once the session is removed', async () => {
  await tokenStore.saveSession(SESSION);
  await tokenStore.removeSession();

  expect(await tokenStore.getSession()).toBeNull();
});

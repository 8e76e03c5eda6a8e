export function createFakePreferences() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createFakeTokenStore() {
  let savedSession = null;
  return {
    getSession: async () => savedSession,
    async saveSession(session) {
      savedSession = session;
    },
    async removeSession() {
      savedSession = null;
    },
  };
}

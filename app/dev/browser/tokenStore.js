const SESSION_KEY = 'session';

export const tokenStore = {
  getSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
  saveSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  removeSession: async () => localStorage.removeItem(SESSION_KEY),
};

import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';

const AuthContext = createContext(null);

export function AuthProvider({ sessionManager, children }) {
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
  const auth = useMemo(
    () => ({
      ...state,
      apiClient: state.shop?.apiClient ?? sessionManager.anonymousClient,
      restore: sessionManager.restore,
      signUp: sessionManager.signUp,
      signIn: sessionManager.signIn,
      adoptSession: sessionManager.adoptSession,
      updateAccount: sessionManager.updateAccount,
      changePassword: sessionManager.changePassword,
      signOut: sessionManager.signOut,
      deleteAccount: sessionManager.deleteAccount,
    }),
    [sessionManager, state],
  );

  return <AuthContext value={auth}>{children}</AuthContext>;
}

/**
 * Returns the SessionState and actions of session/createSessionManager.js, and `apiClient`.
 * `updateAccount(account)` stores an Account that the server returned.
 */
export function useAuth() {
  return useContext(AuthContext);
}

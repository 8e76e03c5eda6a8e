import { createContext, useContext, useSyncExternalStore } from 'react';

const SyncContext = createContext(null);

export function SyncProvider({ syncEngine, children }) {
  return <SyncContext value={syncEngine}>{children}</SyncContext>;
}

export function useSyncEngine() {
  return useContext(SyncContext);
}

/** Returns the engine's status, and renders again when it changes. */
export function useSyncStatus() {
  const syncEngine = useSyncEngine();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
}

import { useSyncExternalStore } from 'react';
import { useSyncEngine } from '../context/SyncContext';
import { FirstDownloadScreen } from '../screens/auth/FirstDownloadScreen';

/** Until the first pull ends, a shop looks new, and Setup would overwrite its real settings. */
export function FirstDownloadGate({ isSkipped, children }) {
  const syncEngine = useSyncEngine();
  const hasCompletedFirstPull = useSyncExternalStore(
    syncEngine.subscribe,
    () => syncEngine.getStatus().hasCompletedFirstPull,
  );

  return isSkipped || hasCompletedFirstPull ? children : <FirstDownloadScreen />;
}

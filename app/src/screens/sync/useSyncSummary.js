import { useState } from 'react';
import { useSyncStatus } from '../../context/SyncContext';
import { summarizeSyncStatus } from './summarizeSyncStatus';

/** `summarizeSyncStatus`, with a failed state kept during each retry so that it does not flash. */
export function useSyncSummary() {
  const status = useSyncStatus();
  const [settledState, setSettledState] = useState(status.state);
  if (status.state !== 'syncing' && status.state !== settledState) setSettledState(status.state);
  const isRetrying = status.state === 'syncing' && settledState !== 'idle';
  return summarizeSyncStatus(isRetrying ? { ...status, state: settledState } : status);
}

import { summarizeSyncStatus } from './summarizeSyncStatus';

test.each([
  ['upToDate', { state: 'idle' }],
  ['syncing', { state: 'syncing' }],
  ['syncing', { state: 'idle', pendingCount: 1 }],
  ['offline', { state: 'offline' }],
  ['offlinePending', { state: 'offline', pendingCount: 2 }],
  ['error', { state: 'error', pendingCount: 2 }],
  ['error', { state: 'idle', pendingCount: 1, imageErrorCode: 'media_quota_exceeded' }],
  ['rejected', { state: 'offline', rejectedCount: 1 }],
  ['updateRequired', { state: 'updateRequired', rejectedCount: 1 }],
])('reports %s for %j', (expectedKey, status) => {
  expect(summarizeSyncStatus({ pendingCount: 0, rejectedCount: 0, ...status }).key).toBe(
    expectedKey,
  );
});

import { writeRecords } from '../db/recordStore/writeRecords';
import {
  excludePendingRecords,
  excludeStoredVersions,
  getSyncState,
  updateSyncState,
} from '../db/syncRepository';
import { detectRestore, getLatestTimestamp, requestAndCorrectClock } from './serverReply';
import { waitForAll } from './waitForAll';

/**
 * The version skipped for a pending record is not lost: its push either beats that version or
 * returns it as `stale`, and discarding a rejected record fetches it.
 */
async function savePage(db, page) {
  const newRecords = await excludeStoredVersions(db, page.records);
  await writeRecords(db, await excludePendingRecords(db, newRecords));
  const { latestSyncedTimestamp, lastSyncedAt } = await getSyncState(db);
  await updateSyncState(db, {
    cursor: page.version,
    latestSyncedTimestamp: getLatestTimestamp(page.records, latestSyncedTimestamp),
    lastSyncedAt: page.hasMore ? lastSyncedAt : page.serverTime,
  });
}

async function applyPage({ store, onProgress }, page) {
  const outcome = await store.write(async (db) => {
    if (await detectRestore(db, page.generationId)) return 'restored';
    await savePage(db, page);
    return 'completed';
  });
  await onProgress(page.records.length);
  return outcome;
}

/**
 * Saves every page after the cursor, each in one transaction with its cursor, while the next page
 * downloads.
 * @param {import('./syncRecords').SyncContext} context
 * @returns {Promise<import('./syncRecords').SyncOutcome>}
 */
export async function pullRecords(context) {
  const { store, apiClient, signal } = context;
  const fetchPage = (since) =>
    requestAndCorrectClock(store.clock, () => apiClient.pullRecords(since, signal));

  let page = await fetchPage((await store.read(getSyncState)).cursor);
  while (page) {
    const [nextPage, outcome] = await waitForAll([
      page.hasMore ? fetchPage(page.version) : null,
      applyPage(context, page),
    ]);
    if (outcome !== 'completed') return outcome;
    page = nextPage;
  }
  return 'completed';
}

/** Returns the server's version of one record, or null. It reads every page, so keep it rare. */
export async function fetchServerRecord({ apiClient, signal }, { type, id }) {
  let serverRecord = null;
  let page = { version: 0, hasMore: true };
  while (page.hasMore) {
    page = await apiClient.pullRecords(page.version, signal);
    serverRecord =
      page.records.find((record) => record.type === type && record.id === id) ?? serverRecord;
  }
  return serverRecord;
}

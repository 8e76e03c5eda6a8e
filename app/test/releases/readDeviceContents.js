import { listImageUploads } from '../../src/db/imageUploadRepository';
import { getSyncState, listPendingRecords } from '../../src/db/syncRepository';
import { listAllRecords } from '../sync/records';

const MAX_PENDING_COUNT = 100;

/** Returns everything in `store` that an update of the app must keep. */
export async function readDeviceContents(store) {
  return {
    records: await listAllRecords({ store }),
    pendingRecords: await store.read((db) => listPendingRecords(db, MAX_PENDING_COUNT)),
    imageUploads: await store.read(listImageUploads),
    syncState: await store.read(getSyncState),
  };
}

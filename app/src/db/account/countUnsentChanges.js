import { listImageUploads } from '../imageUploadRepository';
import { countPendingRecords } from '../syncRepository';

/** The number of pending records, rejected records and queued images: only this device has them. */
export async function countUnsentChanges(db) {
  const { pendingCount, rejectedCount } = await countPendingRecords(db);
  return pendingCount + rejectedCount + (await listImageUploads(db)).length;
}

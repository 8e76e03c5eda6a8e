import { writePendingRecords } from '../db/recordStore/writeRecords';
import { getSyncState, listPendingRecordsAfter } from '../db/syncRepository';

// Fields of `data` and of its child rows that the clock sets.
const TIME_FIELDS = ['at', 'enteredAt', 'createdAt', 'sentAt'];
// Types that cannot be dated in the future. An event can.
const PAST_DATED_TYPES = ['sale', 'purchase', 'priceHistory'];

function listRows({ data }) {
  return [data, ...(data.stockMoves ?? []), ...(data.priceEntries ?? [])];
}

function listTimestamps(record) {
  const rowTimestamps = listRows(record).flatMap((row) => TIME_FIELDS.map((field) => row[field]));
  return [record.updatedAt, ...rowTimestamps];
}

function repairRecord(record, replacements, today) {
  record.updatedAt = replacements.get(record.updatedAt);
  for (const row of listRows(record)) {
    for (const field of TIME_FIELDS) {
      if (replacements.has(row[field])) row[field] = replacements.get(row[field]);
    }
    if (PAST_DATED_TYPES.includes(record.type) && row.date > today) row.date = today;
  }
}

/**
 * Moves the future timestamps and dates of pending records to the present, in their order. A stock
 * count or a price left in the future would hide every real one until then.
 * @param {import('../db/openStore').Db} db
 * @param {ReturnType<import('../db/clock').createClock>} clock Already corrected by the reply.
 */
export async function repairTimestamps(db, clock) {
  const now = clock.getTime();
  const records = await listPendingRecordsAfter(db, now);
  const futureTimestamps = [...new Set(records.flatMap(listTimestamps))]
    .filter((timestamp) => timestamp > now)
    .sort((first, second) => first - second);

  // The server accepts timestamps up to a minute ahead, and an edit must follow what it replaces.
  const { latestSyncedTimestamp } = await getSyncState(db);
  const replacements = new Map(
    futureTimestamps.map((timestamp) => [timestamp, clock.createTimestamp(latestSyncedTimestamp)]),
  );
  for (const record of records) repairRecord(record, replacements, db.today);
  await writePendingRecords(db, records);
}

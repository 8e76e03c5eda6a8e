import { randomUUID } from 'node:crypto';
import { getEntity, readRecords } from '../../src/db/recordStore/readRecords';
import { RECORD_TYPES } from '../../src/db/recordStore/recordTypes';
import { saveRecord, saveRecords } from '../../src/db/recordStore/saveRecords';

export const RENT_KEY = { type: 'fixedCost', id: '00000000-0000-4000-8000-000000000001' };

/** The server rejects a negative amount. */
export const INVALID_AMOUNT = -1;

/** Saves the one record that every device edits, so that edits conflict. */
export function saveRent({ store }, amount) {
  const rent = { id: RENT_KEY.id, label: 'Rent', amount, frequency: 'month' };
  return store.write((db) => saveRecord(db, 'fixedCost', rent));
}

/** Returns the amount, or null if the device does not have the record. */
export async function readRent({ store }) {
  return (await store.read((db) => getEntity(db, 'fixedCost', RENT_KEY.id)))?.amount ?? null;
}

export function saveStockMoves({ store }, moveCount) {
  const itemId = randomUUID();
  return store.write((db) => {
    const move = { itemId, delta: -1, reason: 'adjust', at: db.now };
    const moves = Array.from({ length: moveCount }, () => ({ ...move, id: db.createId() }));
    return saveRecords(db, 'stockMove', moves);
  });
}

/** Returns every record of a device, ordered by type and id. */
export function listAllRecords({ store }) {
  return store.read(async (db) => {
    const recordGroups = [];
    for (const [type, table] of Object.entries(RECORD_TYPES)) {
      const rows = await db.getAll(`SELECT id FROM ${table.name} WHERE id IS NOT NULL`);
      const ids = rows.map((row) => row.id);
      const records = await readRecords(db, type, ids);
      recordGroups.push(records.sort((first, second) => (first.id < second.id ? -1 : 1)));
    }
    return recordGroups.flat();
  });
}

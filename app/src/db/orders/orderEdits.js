import { countDays } from '../../domain/calendar';
import { getLocalValue, setLocalValue } from '../localValues';

const EDITS_KEY = 'orderEdits';

/** An abandoned quantity must not override the suggestion of a later week. */
const EDIT_LIFETIME_DAYS = 7;

/** @returns {Promise<import('../../domain/orderForm').OrderEdits>} They stay on this device. */
export async function getOrderEdits(db) {
  const edits = (await getLocalValue(db, EDITS_KEY)) ?? {};
  const isCurrent = (edit) => edit.isAdded || countDays(edit.date, db.today) <= EDIT_LIFETIME_DAYS;
  return Object.fromEntries(Object.entries(edits).filter(([, edit]) => isCurrent(edit)));
}

async function writeEdits(db, edits) {
  await setLocalValue(db, EDITS_KEY, edits);
  // A local value alone does not notify the store's listeners, and the form must reload.
  db.changes.types.add(EDITS_KEY);
}

/** @param {{key: string, packCount: number, isAdded: boolean}[]} lines */
export async function saveOrderEdits(db, lines) {
  const edits = await getOrderEdits(db);
  for (const { key, packCount, isAdded } of lines) {
    edits[key] = { packCount, isAdded, date: db.today };
  }
  await writeEdits(db, edits);
}

/** @param {{key: string}[]} lines */
export async function deleteOrderEdits(db, lines) {
  const edits = await getOrderEdits(db);
  for (const { key } of lines) delete edits[key];
  await writeEdits(db, edits);
}

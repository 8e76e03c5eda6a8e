import { saveRecord } from '../src/db/recordStore/saveRecords';
import { addItem } from './shopBuilders';

/** By default the item of the `acceptance 6` test, which is suggested at 3 packs of 25 at 27.00. */
export function addLowItem(store, fields) {
  const levels = { openingStock: 5, threshold: 20, targetLevel: 60 };
  return addItem(store, { ...levels, unitsPerPack: 25, packPrice: 27, ...fields });
}

/** Saves a booked event and its draft order, and returns the draft. */
export function addEventDraft(store, lines) {
  return store.write(async (db) => {
    const event = await saveRecord(db, 'event', {
      name: 'Martin wedding',
      client: '',
      date: '2027-04-17',
      venue: '',
      notes: '',
      status: 'booked',
      discountKind: 'percent',
      discountValue: 0,
      lines: [],
    });
    return saveRecord(db, 'order', {
      status: 'draft',
      eventId: event.id,
      lines,
      createdAt: db.now,
    });
  });
}

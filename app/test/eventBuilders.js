import { randomUUID } from 'node:crypto';
import { getEvent, saveEvent, setEventStatus } from '../src/db/events/eventRepository';
import { saveItem } from '../src/db/itemRepository';
import { loadOrderForm } from '../src/db/orders/loadOrderForm';
import { markOrderSent } from '../src/db/orders/sendOrder';
import { selectEntities } from '../src/db/recordStore/readRecords';
import { buildEventLine } from '../src/domain/events';
import { buildSupplierGroups } from '../src/domain/orderForm';
import { addComposition, addItem, addSupplier } from './shopBuilders';

export function buildCompositionLine({ id, name }, qty) {
  return buildEventLine({ id: randomUUID(), compositionId: id, label: name, qty });
}

export function buildFeeLine(fields) {
  return buildEventLine({ id: randomUUID(), label: 'Delivery', unitPriceHT: 50, ...fields });
}

/**
 * Saves a wedding of 12 table centres, each of 5 roses. A rose costs 1.00 after its 10 % loss and
 * comes in bunches of 20, so a table centre costs 5.00 and sells at 15.00. 100 roses are in stock.
 */
export async function addWedding(store, { status, extraLines = [], ...fields } = {}) {
  const supplier = await addSupplier(store);
  const rose = await addItem(store, {
    unitsPerPack: 20,
    packPrice: 18,
    lossPct: 10,
    supplierId: supplier.id,
    openingStock: 100,
  });
  const tableCentre = await addComposition(store, {
    name: 'Table centre',
    lines: [{ itemId: rose.id, qty: 5 }],
  });
  const lines = [buildCompositionLine(tableCentre, 12), ...extraLines];
  const draft = await store.write((db) =>
    saveEvent(db, { name: 'Wedding', date: '2027-04-24', lines, ...fields }),
  );
  const event = status ? await changeStatus(store, draft, status) : draft;
  return { supplier, rose, tableCentre, event };
}

export function changeStatus(store, { id }, status) {
  return store.write((db) => setEventStatus(db, id, status));
}

export function editEvent(store, { id }, changes) {
  return store.write((db) => saveEvent(db, { id, ...changes }));
}

export function readEvent(store, { id }) {
  return store.read((db) => getEvent(db, id));
}

export function doubleRosePrice(store, rose) {
  return store.write((db) => saveItem(db, { id: rose.id, packPrice: 36 }));
}

/** Returns the records of `type` that are not deleted. */
export function listSavedRecords(store, type) {
  return store.read((db) => selectEntities(db, type, 'WHERE deleted = 0'));
}

/** Sends the first supplier's part of the Order form. */
export function sendSupplierOrder(store) {
  return store.write(async (db) => {
    const [group] = buildSupplierGroups(await loadOrderForm(db));
    await markOrderSent(db, group);
  });
}

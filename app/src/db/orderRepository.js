import { toDateString } from '../domain/calendar';
import { getEntity, selectEntities } from './recordStore/readRecords';
import { saveRecord, updateRecords } from './recordStore/saveRecords';

// An order without `eventId` is a supplier order: everything that one supplier was asked for.
// An order with `eventId` is an event's draft or, once sent, an event part: the share of a supplier
// order that is for that event. A part has the `supplierId`, `sentAt` and `status` of its order.

/** Returns the orders that have `status`, oldest first. */
export function listOrdersByStatus(db, status) {
  return selectEntities(db, 'order', 'WHERE deleted = 0 AND status = ? ORDER BY created_at', [
    status,
  ]);
}

/** Returns the supplier's oldest order that was sent by `date` and is not yet received, or null. */
export async function findOpenOrder(db, supplierId, date) {
  if (!supplierId) return null;
  const orders = await listOrdersByStatus(db, 'sent');
  const isMatch = (order) =>
    !order.eventId && order.supplierId === supplierId && toDateString(order.sentAt) <= date;
  return orders.find(isMatch) ?? null;
}

/** @param {{supplierId: string | null, lines: {itemId: string, qty: number}[]}} order */
export function saveSentOrder(db, order) {
  return saveRecord(db, 'order', { createdAt: db.now, ...order, status: 'sent', sentAt: db.now });
}

export function listEventParts(db, order) {
  return selectEntities(
    db,
    'order',
    'WHERE deleted = 0 AND status = ? AND event_id IS NOT NULL AND supplier_id IS ? AND sent_at = ?',
    [order.status, order.supplierId, order.sentAt],
  );
}

/** Overwrites the fields in `changes` on a supplier order and on its event parts. */
export async function updateOrder(db, id, changes) {
  const order = await getEntity(db, 'order', id);
  if (!order) return;
  const parts = await listEventParts(db, order);
  await updateRecords(db, 'order', [id, ...parts.map((part) => part.id)], changes);
}

export function setOrderStatus(db, id, status) {
  return updateOrder(db, id, { status });
}

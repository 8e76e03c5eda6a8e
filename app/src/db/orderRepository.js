import { toDateString } from '../domain/calendar';
import { selectEntities } from './recordStore/readRecords';
import { saveRecord, updateRecords } from './recordStore/saveRecords';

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
  const isMatch = (order) => order.supplierId === supplierId && toDateString(order.sentAt) <= date;
  return orders.find(isMatch) ?? null;
}

/** @param {{supplierId: string | null, lines: {itemId: string, qty: number}[]}} order */
export function saveSentOrder(db, order) {
  return saveRecord(db, 'order', { createdAt: db.now, ...order, status: 'sent', sentAt: db.now });
}

export function setOrderStatus(db, id, status) {
  return updateRecords(db, 'order', [id], { status });
}

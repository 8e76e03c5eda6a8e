import { findOpenOrder } from '../orderRepository';
import { getPurchase } from '../purchaseRepository';
import { getEntity } from '../recordStore/readRecords';

/** Returns the `id` and `date` of another purchase with this supplier and number, or null. */
export function findDuplicateInvoice(db, { purchaseId, supplierId, invoiceNumber }) {
  return db.getFirst(
    `SELECT id, date FROM purchases
     WHERE deleted = 0 AND supplier_id IS ? AND invoice_number = ? COLLATE NOCASE AND id IS NOT ?`,
    [supplierId ?? null, invoiceNumber?.trim() || null, purchaseId ?? null],
  );
}

/**
 * Returns the order that a purchase can receive, or null: `orderId` while it is open (or received
 * by this very purchase) and not another supplier's, otherwise the supplier's open order.
 */
export async function findReceivableOrder(db, { purchaseId, orderId, supplierId, date }) {
  const order = orderId ? await getEntity(db, 'order', orderId) : null;
  const storedPurchase = purchaseId ? await getPurchase(db, purchaseId) : null;
  const isOpen = order?.status === 'sent' && !order.deleted;
  const isReceivedHere = order?.status === 'received' && storedPurchase?.status === 'confirmed';
  if ((isOpen || isReceivedHere) && [null, supplierId].includes(order.supplierId)) return order;
  return findOpenOrder(db, supplierId, date);
}

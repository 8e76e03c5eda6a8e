import { indexById } from '../../domain/collections';
import { createPurchaseLine } from '../../domain/purchaseLineDraft';
import { listPricedItems } from '../itemRepository';
import { getPurchase } from '../purchaseRepository';
import { getEntity } from '../recordStore/readRecords';

async function buildNewPurchase(db, { orderId, scanImage }, itemsById) {
  const order = orderId ? await getEntity(db, 'order', orderId) : null;
  const orderLines = (order?.lines ?? []).filter(
    (line) => itemsById.has(line.itemId) && line.qty > 0,
  );
  return {
    supplierId: order?.supplierId ?? null,
    date: db.today,
    status: 'draft',
    invoiceNumber: null,
    taxAmount: null,
    orderId: order?.id ?? null,
    lines: orderLines.map((line) => createPurchaseLine(itemsById.get(line.itemId), line.qty)),
    surcharges: [],
    ...scanImage,
  };
}

/**
 * Returns the `purchase` that the form opens (null if `id` is unknown), `itemsById` and `today`.
 * @param {{id?: string, orderId?: string, scanImage?: object}} params Without `id` the purchase is
 *   new, and has the order's lines at their last prices.
 */
export async function loadPurchaseForm(db, params) {
  const itemsById = indexById(await listPricedItems(db));
  const purchase = await (params.id
    ? getPurchase(db, params.id)
    : buildNewPurchase(db, params, itemsById));
  return { purchase, itemsById, today: db.today };
}

import { indexById } from '../../domain/collections';
import { attachItems } from '../../domain/ordering';
import { listPricedItems } from '../itemRepository';
import { listEventParts } from '../orderRepository';
import { getEntities, getEntity } from '../recordStore/readRecords';
import { getContactDetails } from '../settingsRepository';
import { getSupplier } from '../supplierRepository';

/** Returns `{itemId, qty, eventName}` for each line of the order's event parts. */
async function listEventShares(db, order) {
  const parts = await listEventParts(db, order);
  const eventIds = parts.map((part) => part.eventId);
  const events = await getEntities(db, 'event', eventIds);
  return events.flatMap((event) =>
    parts
      .filter((part) => part.eventId === event.id)
      .flatMap((part) => part.lines.map((line) => ({ ...line, eventName: event.name }))),
  );
}

/** Returns null if `id` is not a sent order. `purchase` is the one that received it, or null. */
export async function loadOrderDetail(db, id) {
  const order = await getEntity(db, 'order', id);
  if (!order || order.deleted || order.status === 'draft') return null;
  const itemIds = order.lines.map((line) => line.itemId);
  const items = await listPricedItems(db, itemIds);
  return {
    order,
    lines: attachItems(order.lines, indexById(items)),
    eventShares: await listEventShares(db, order),
    supplier: await getSupplier(db, order.supplierId),
    contactDetails: await getContactDetails(db),
    purchase: await db.getFirst(
      `SELECT id, date FROM purchases WHERE deleted = 0 AND status = 'confirmed' AND order_id = ?`,
      [id],
    ),
  };
}

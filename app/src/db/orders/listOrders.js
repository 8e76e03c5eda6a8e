import { indexById } from '../../domain/collections';
import { getEntities, selectEntities } from '../recordStore/readRecords';

/** Adds to each order its `supplier`, deleted or not, and the `firstItem` that pictures it. */
export async function attachOrderSummaries(db, orders) {
  const supplierIds = orders.map((order) => order.supplierId);
  const itemIds = orders.map((order) => order.lines[0]?.itemId);
  const suppliersById = indexById(await getEntities(db, 'supplier', supplierIds));
  const itemsById = indexById(await getEntities(db, 'item', itemIds));
  return orders.map((order) => ({
    ...order,
    supplier: suppliersById.get(order.supplierId) ?? null,
    firstItem: itemsById.get(order.lines[0]?.itemId) ?? null,
  }));
}

/** Returns at most `limit` supplier `orders`, those on the way and then the newest, and `hasMore`. */
export async function listOrders(db, limit) {
  const orders = await selectEntities(
    db,
    'order',
    `WHERE deleted = 0 AND status <> 'draft' AND event_id IS NULL
     ORDER BY status = 'sent' DESC, sent_at DESC LIMIT ?`,
    [limit + 1],
  );
  return {
    orders: await attachOrderSummaries(db, orders.slice(0, limit)),
    hasMore: orders.length > limit,
  };
}

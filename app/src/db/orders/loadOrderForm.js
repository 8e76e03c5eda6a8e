import { indexById } from '../../domain/collections';
import { getOrderedQuantities } from '../../domain/ordering';
import { listItems } from '../itemRepository';
import { listOrdersByStatus } from '../orderRepository';
import { getEntities } from '../recordStore/readRecords';
import { getContactDetails } from '../settingsRepository';
import { listSuppliers } from '../supplierRepository';
import { attachOrderSummaries } from './listOrders';
import { getOrderEdits } from './orderEdits';

const CLOSED_EVENT_STATUSES = ['done', 'cancelled'];

/** Returns the draft orders of upcoming events, each with its `event`. */
async function listEventDrafts(db) {
  const drafts = await listOrdersByStatus(db, 'draft');
  const eventIds = drafts.map((draft) => draft.eventId);
  const eventsById = indexById(await getEntities(db, 'event', eventIds));
  return drafts
    .map((draft) => ({ ...draft, event: eventsById.get(draft.eventId) }))
    .filter(
      ({ event }) => event && !event.deleted && !CLOSED_EVENT_STATUSES.includes(event.status),
    );
}

async function countOrdersBySupplier(db) {
  const rows = await db.getAll(
    `SELECT supplier_id, count(*) AS order_count FROM orders
     WHERE deleted = 0 AND event_id IS NULL GROUP BY supplier_id`,
  );
  return new Map(rows.map((row) => [row.supplier_id, row.order_count]));
}

/** Returns the input of `buildSupplierGroups`, the `openOrders` and the `contactDetails`. */
export async function loadOrderForm(db) {
  const sentOrders = await listOrdersByStatus(db, 'sent');
  const supplierOrders = sentOrders.filter((order) => !order.eventId);
  return {
    items: await listItems(db),
    suppliers: await listSuppliers(db),
    drafts: await listEventDrafts(db),
    edits: await getOrderEdits(db),
    orderedQuantities: getOrderedQuantities(sentOrders),
    orderCounts: await countOrdersBySupplier(db),
    openOrders: await attachOrderSummaries(db, supplierOrders),
    contactDetails: await getContactDetails(db),
  };
}

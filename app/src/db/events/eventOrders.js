import { addToTotal, groupBy } from '../../domain/collections';
import { deriveId } from '../../domain/deriveId';
import { getMissingOrderLine } from '../../domain/shoppingList';
import { selectEntities } from '../recordStore/readRecords';
import { saveRecords } from '../recordStore/saveRecords';

const isUnsent = (order) => order.status === 'draft';
const isOrdered = (order) => ['sent', 'received'].includes(order.status);

function listEventOrders(db, eventId) {
  return selectEntities(db, 'order', 'WHERE deleted = 0 AND event_id = ?', [eventId]);
}

function sumQuantitiesByItem(orders) {
  const quantities = new Map();
  for (const line of orders.flatMap((order) => order.lines)) {
    addToTotal(quantities, line.itemId, line.qty);
  }
  return quantities;
}

/** The writes are automatic, so that they never undo the sending of a draft on another device. */
function saveDrafts(db, drafts) {
  return saveRecords(db, 'order', drafts, { isAutomatic: true });
}

/**
 * Returns `shoppingLines`, each with its `orderedQty` (sent), its `draftQty` (on the Order form)
 * and its `missingLine`, and how the Order form compares with what is missing.
 * @returns {Promise<{lines: object[], orderState: 'notAdded' | 'outdated' | 'added' | 'ordered'}>}
 */
export async function compareWithOrders(db, eventId, shoppingLines) {
  const orders = await listEventOrders(db, eventId);
  const orderedQuantities = sumQuantitiesByItem(orders.filter(isOrdered));
  const draftQuantities = sumQuantitiesByItem(orders.filter(isUnsent));
  const lines = shoppingLines.map((line) => {
    const orderedQty = orderedQuantities.get(line.item.id) ?? 0;
    const draftQty = draftQuantities.get(line.item.id) ?? 0;
    return { ...line, orderedQty, draftQty, missingLine: getMissingOrderLine(line, orderedQty) };
  });

  const missingLines = lines.map((line) => line.missingLine).filter(Boolean);
  const isUpToDate =
    missingLines.length === draftQuantities.size &&
    missingLines.every(({ itemId, qty }) => draftQuantities.get(itemId) === qty);
  if (isUpToDate) return { lines, orderState: missingLines.length > 0 ? 'added' : 'ordered' };
  const hasOrders = orderedQuantities.size + draftQuantities.size > 0;
  return { lines, orderState: hasOrders ? 'outdated' : 'notAdded' };
}

/** Deletes the event's unsent drafts, except those in `keptIds`, and returns them as they were. */
export async function deleteDraftOrders(db, eventId, keptIds = []) {
  const orders = await listEventOrders(db, eventId);
  const drafts = orders.filter((order) => isUnsent(order) && !keptIds.includes(order.id));
  const deletedDrafts = drafts.map((draft) => ({ ...draft, deleted: true }));
  await saveDrafts(db, deletedDrafts);
  return drafts;
}

export function restoreDraftOrders(db, drafts) {
  return saveDrafts(db, drafts);
}

/**
 * Replaces the event's unsent drafts with one for each supplier that has something missing.
 * @param {object[]} lines From `compareWithOrders`, each with its `supplierId`.
 */
export async function replaceDraftOrders(db, eventId, lines) {
  const linesBySupplier = groupBy(
    lines.filter((line) => line.missingLine),
    (line) => line.supplierId,
  );
  const drafts = Array.from(linesBySupplier, ([supplierId, supplierLines]) => ({
    id: deriveId('eventOrder', eventId, supplierId),
    supplierId,
    eventId,
    status: 'draft',
    createdAt: db.now,
    lines: supplierLines.map((line) => line.missingLine),
  }));
  await saveDrafts(db, drafts);
  const savedIds = drafts.map((draft) => draft.id);
  await deleteDraftOrders(db, eventId, savedIds);
}

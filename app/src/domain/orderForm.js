import { groupBy, indexById } from './collections';
import { deriveId } from './deriveId';
import { attachItems, countWholePacks, mergeOrderLines, suggestPackCount } from './ordering';
import { isLowStock } from './stock';

/**
 * @typedef {Record<string, {packCount: number, isAdded: boolean}>} OrderEdits By line key.
 *
 * @typedef {object} FormLine
 * @property {string} key
 * @property {object} item
 * @property {number} packCount
 * @property {number} qty In stems or pieces.
 * @property {boolean} isAdded Whether the user added the item by hand.
 * @property {number} orderedQty Already on the way for the shop's own stock.
 * @property {{id: string, event: object, qty: number} | null} draft The event's draft order, with
 *   the `qty` that it requests of this item.
 *
 * @typedef {object} SupplierGroup
 * @property {object | null} supplier
 * @property {FormLine[]} formLines
 * @property {{itemId: string, item: object, qty: number}[]} lines What the supplier receives.
 * @property {number} orderCount The orders sent to this supplier so far.
 */

function createLine(fields, suggestedPackCount, edits) {
  const edit = edits[fields.key];
  const packCount = edit?.packCount ?? suggestedPackCount;
  return {
    orderedQty: 0,
    draft: null,
    ...fields,
    itemId: fields.item.id,
    isAdded: edit?.isAdded ?? false,
    packCount,
    qty: packCount * fields.item.unitsPerPack,
  };
}

function listShopLines({ items, orderedQuantities, edits }) {
  return items.flatMap((item) => {
    const orderedQty = orderedQuantities.get(item.id) ?? 0;
    const packCount = isLowStock(item) ? suggestPackCount(item, orderedQty) : 0;
    const isListed = packCount > 0 || edits[item.id]?.isAdded;
    return isListed ? [createLine({ key: item.id, item, orderedQty }, packCount, edits)] : [];
  });
}

/** The key includes the draft's `qty`, so that an edit never overrides a later change of the event. */
function listEventLines({ drafts, edits }, itemsById) {
  return drafts.flatMap(({ id, event, lines }) =>
    attachItems(mergeOrderLines(lines), itemsById).map(({ item, qty }) =>
      createLine(
        { key: `${id}/${item.id}/${qty}`, item, draft: { id, event, qty } },
        countWholePacks(qty, item.unitsPerPack),
        edits,
      ),
    ),
  );
}

/**
 * Groups the lines to order by their item's supplier. Items without one come last.
 * @param {object} form The result of `loadOrderForm`.
 * @returns {SupplierGroup[]}
 */
export function buildSupplierGroups(form) {
  const itemsById = indexById(form.items);
  const suppliersById = indexById(form.suppliers);
  const linesBySupplier = groupBy(
    [...listShopLines(form), ...listEventLines(form, itemsById)],
    ({ item }) => suppliersById.get(item.supplierId) ?? null,
  );
  return [...form.suppliers, null]
    .filter((supplier) => linesBySupplier.has(supplier))
    .map((supplier) => ({
      supplier,
      formLines: linesBySupplier.get(supplier),
      lines: attachItems(mergeOrderLines(linesBySupplier.get(supplier)), itemsById),
      orderCount: form.orderCounts.get(supplier?.id ?? null) ?? 0,
    }));
}

/**
 * Returns the `lowCount` of items, the `coveredCount` of those that sent orders replenish, and the
 * `monitoredCount` of items that have a threshold.
 */
export function countLowItems({ items, orderedQuantities }) {
  const lowItems = items.filter(isLowStock);
  const coveredItems = lowItems.filter(
    (item) => suggestPackCount(item, orderedQuantities.get(item.id)) === 0,
  );
  return {
    lowCount: lowItems.length,
    coveredCount: coveredItems.length,
    monitoredCount: items.filter((item) => !item.deleted && item.threshold > 0).length,
  };
}

/**
 * The id is constant until the group is sent or changed, so that a double tap, a retry or a second
 * device writes the same order. `orderCount` distinguishes a later order with the same lines.
 */
export function getOrderId({ supplier, lines, orderCount }) {
  const quantities = lines.map(({ itemId, qty }) => `${itemId}:${qty}`).sort();
  return deriveId('order', supplier?.id ?? null, orderCount, quantities);
}

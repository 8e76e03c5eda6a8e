// A purchase draft is a purchase as its form holds it. A line's `unitPriceHT` may still be null.
import { AppError } from './AppError';
import { pickChangedFields } from './pickChangedFields';

export function toPurchaseDraft(purchase) {
  return {
    supplierId: purchase.supplierId,
    date: purchase.date,
    invoiceNumber: purchase.invoiceNumber ?? '',
    taxAmount: purchase.taxAmount,
    lines: purchase.lines,
    surcharges: purchase.surcharges,
    // A saved purchase that names no order leaves the supplier's order open.
    isOrderReceived: !purchase.id || purchase.orderId !== null,
  };
}

/**
 * Returns the input of `savePurchase`: every field of a new `purchase`, and only the changed ones
 * of a saved purchase, which an edit also restores if another device deleted it meanwhile.
 * @param {object} purchase As the form opened it.
 * @param {string | null} receivableOrderId
 */
export function getPurchaseChanges(purchase, { isOrderReceived, ...draft }, receivableOrderId) {
  const fields = {
    ...draft,
    invoiceNumber: draft.invoiceNumber.trim() || null,
    orderId: isOrderReceived ? receivableOrderId : null,
  };
  if (!purchase.id) return { ...purchase, ...fields };
  return { id: purchase.id, deleted: false, ...pickChangedFields(purchase, fields) };
}

/** @throws {AppError} `missing_price`, with the `name` of the first item that has none. */
export function assertLinesPriced(lines, getItem) {
  const line = lines.find(({ unitPriceHT }) => unitPriceHT === null);
  if (!line) return;
  const { name } = getItem(line.itemId);
  throw new AppError('missing_price', `unitPriceHT of item ${line.itemId} is null`, { name });
}

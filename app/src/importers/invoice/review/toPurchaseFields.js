import { AppError } from '../../../domain/AppError';
import { removeNoise, roundMoney } from '../../../domain/rounding';
import { groupEntries } from './entries';
import { getReviewTotals } from './totals';

/** @throws {AppError} For the first question of `review` that the user has not answered. */
function assertReviewComplete(review) {
  const { doubtful, matched } = groupEntries(review.entries);
  if (!review.isSupplierConfirmed) {
    throw new AppError('supplier_unconfirmed', 'review.isSupplierConfirmed is false');
  }
  if (review.date === null) throw new AppError('date_missing', 'review.date is null');
  if (doubtful.length > 0) {
    const count = doubtful.length;
    throw new AppError('lines_unconfirmed', `${count} entries are doubtful`, { count });
  }
  if (matched.length === 0) throw new AppError('no_lines', 'review.entries has no kept entry');
}

/**
 * Returns the fields of the purchase for a complete `review`.
 * @param {string} newSupplierId Taken if the review names a supplier to create.
 */
export function toPurchaseFields(review, newSupplierId) {
  assertReviewComplete(review);
  const { taxAmount, priceFactor } = getReviewTotals(review);
  return {
    supplierId: review.supplierId ?? (review.newSupplierName ? newSupplierId : null),
    date: review.date,
    invoiceNumber: review.invoiceNumber || null,
    taxAmount: review.isVatRegistered ? taxAmount : null,
    // With no `orderId`, `savePurchase` receives the supplier's open order.
    ...(!review.isOrderReceived && { orderId: null }),
    lines: groupEntries(review.entries).matched.map(({ item, line }) => ({
      ...line,
      itemId: item.id,
      unitPriceHT: removeNoise(line.unitPriceHT * priceFactor),
    })),
    surcharges: review.surcharges.map(({ label, amount }) => ({
      label,
      amount: roundMoney(amount * priceFactor),
    })),
  };
}

import { buildAliases } from '../../importers/invoice/review/aliases';
import { saveRecords } from '../recordStore/saveRecords';
import { saveSupplier } from '../supplierRepository';

/** Saves the new supplier, if any, and the aliases of `review`, in the transaction of `purchase`. */
export async function saveReviewRecords(db, review, { supplierId }) {
  if (supplierId === null) return;
  if (review.supplierId === null) {
    await saveSupplier(db, { id: supplierId, name: review.newSupplierName });
  }
  await saveRecords(db, 'invoiceAlias', buildAliases(review.entries, supplierId));
}

import { indexById } from '../../domain/collections';
import { getLatestPrices } from '../priceRepository';
import { getPurchase } from '../purchaseRepository';
import { getEntities } from '../recordStore/readRecords';
import { getSupplier } from '../supplierRepository';

/**
 * Returns the `purchase` with its `supplier`, `itemsById`, and the `previousPrices` in force on its
 * date without it. Returns null if the purchase is unknown or deleted.
 */
export async function loadPurchaseDetail(db, id) {
  const purchase = await getPurchase(db, id);
  if (!purchase || purchase.deleted) return null;
  const itemIds = purchase.lines.map((line) => line.itemId);
  return {
    purchase,
    supplier: await getSupplier(db, purchase.supplierId),
    itemsById: indexById(await getEntities(db, 'item', itemIds)),
    previousPrices: await getLatestPrices(db, {
      itemIds,
      maxDate: purchase.date,
      excludedPurchaseId: id,
    }),
  };
}

import { getSale } from '../saleRepository';
import { priceCompositions } from './priceCompositions';

/**
 * Returns the sale `id` with its priced composition, or null for an unknown `id`.
 * Without an `id`, `sale` is null and `composition` is that of `compositionId`, if any.
 */
export async function loadSaleForm(db, { id, compositionId }) {
  const sale = id ? await getSale(db, id) : null;
  if (id && !sale) return null;
  const compositionIds = [sale?.compositionId ?? compositionId].filter(Boolean);
  const [composition = null] = await priceCompositions(db, compositionIds);
  return { sale, composition, today: db.today };
}

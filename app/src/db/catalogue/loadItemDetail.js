import { getPriceTrend } from '../../domain/priceTrend';
import { getMonthNumber } from '../../domain/calendar';
import { sortByName } from '../../domain/searchText';
import { loadCosting } from '../compositionRepository';
import { getItem } from '../itemRepository';
import { getPriceHistories } from '../priceRepository';
import { getSupplier } from '../supplierRepository';
import { listCompositionIdsUsingItem } from './itemUsage';

/** `pricing` and `qty` are null for a composition that reaches a cycle. */
async function listUsages(db, itemId) {
  const ids = await listCompositionIdsUsingItem(db, itemId);
  if (ids.length === 0) return [];
  const costing = await loadCosting(db);
  const usages = ids.map((id) => {
    const composition = costing.compositionsById.get(id);
    const pricing = costing.priceComposition(composition);
    return {
      ...composition,
      pricing,
      qty: pricing?.recipe.quantities.get(itemId) ?? null,
      isDirect: composition.lines.some((line) => line.itemId === itemId),
    };
  });
  return sortByName(usages);
}

/** Returns null for an unknown `id`. A deleted supplier counts as none. */
export async function loadItemDetail(db, id) {
  const item = await getItem(db, id);
  if (!item) return null;
  const supplier = item.supplierId ? await getSupplier(db, item.supplierId) : null;
  const histories = await getPriceHistories(db, [id]);
  return {
    item,
    supplier: supplier?.deleted ? null : supplier,
    isInSeason: item.seasonMonths.includes(getMonthNumber(db.today)),
    priceTrend: getPriceTrend(histories.get(id) ?? [], db.today),
    usages: await listUsages(db, id),
  };
}

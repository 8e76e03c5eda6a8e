import { listPriceImpacts } from '../../domain/priceImpact';
import { getUnitPrice } from '../../domain/prices';
import { sortByName } from '../../domain/searchText';
import { loadCosting } from '../compositionRepository';
import { updateRecords } from '../recordStore/saveRecords';

/** Returns the `impacts` of `listPriceImpacts`, and the `priceChanges` of the items behind them. */
export async function loadPriceImpact(db, previousPrices) {
  const costing = await loadCosting(db);
  const changedItems = costing.items.filter((item) => previousPrices[item.id] && item.price);
  const priceChanges = sortByName(changedItems).map((item) => ({
    item,
    previousUnitPrice: getUnitPrice(previousPrices[item.id]),
    unitPrice: getUnitPrice(item.price),
  }));
  return { priceChanges, impacts: listPriceImpacts(costing, previousPrices) };
}

export function setPriceOverride(db, compositionId, priceOverrideHT) {
  return updateRecords(db, 'composition', [compositionId], { priceOverrideHT });
}

import { countLowItems } from '../../domain/orderForm';
import { getOrderedQuantities } from '../../domain/ordering';
import { getComparisonDate, getPriceChangePct } from '../../domain/priceTrend';
import { isInSeason, listPromotions, rankSeasonalItems } from '../../domain/seasonal';
import { loadCosting } from '../compositionRepository';
import { listOrdersByStatus } from '../orderRepository';
import { getLatestPrices } from '../priceRepository';
import { getStockLevels } from '../stockRepository';
import { listFirstSteps } from './firstSteps';

async function listSeasonalItems(db, items) {
  const seasonalItems = items.filter((item) => isInSeason(item, db.today));
  const earlierPrices = await getLatestPrices(db, {
    itemIds: seasonalItems.map((item) => item.id),
    maxDate: getComparisonDate(db.today),
  });
  return rankSeasonalItems(
    seasonalItems.map((item) => ({
      ...item,
      changePct: getPriceChangePct(earlierPrices.get(item.id), item.price),
    })),
  );
}

async function countLowStockItems(db, items) {
  const levels = await getStockLevels(db);
  return countLowItems({
    items: items.map((item) => Object.assign(item, levels.get(item.id))),
    orderedQuantities: getOrderedQuantities(await listOrdersByStatus(db, 'sent')),
  });
}

/** Loads the parts of Home that do not depend on the chosen period. */
export async function loadShopOverview(db) {
  const costing = await loadCosting(db);
  const seasonalItems = await listSeasonalItems(db, costing.items);
  return {
    firstSteps: await listFirstSteps(db),
    stockCounts: await countLowStockItems(db, costing.items),
    seasonalItems,
    promotions: listPromotions(costing.priceAllCompositions(), seasonalItems),
  };
}

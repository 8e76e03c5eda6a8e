import { countLowItems } from '../../domain/orderForm';
import { getOrderedQuantities } from '../../domain/ordering';
import { getPriceTrend } from '../../domain/priceTrend';
import { isInSeason, listPromotions, rankSeasonalItems } from '../../domain/seasonal';
import { loadCosting } from '../compositionRepository';
import { listOrdersByStatus } from '../orderRepository';
import { getPriceHistories } from '../priceRepository';
import { getStockLevels } from '../stockRepository';
import { listFirstSteps } from './firstSteps';

async function listSeasonalItems(db, items) {
  const seasonalItems = items.filter((item) => isInSeason(item, db.today));
  const histories = await getPriceHistories(
    db,
    seasonalItems.map((item) => item.id),
  );
  return rankSeasonalItems(
    seasonalItems.map((item) => {
      const { changePct } = getPriceTrend(histories.get(item.id) ?? [], db.today);
      return { ...item, changePct };
    }),
  );
}

async function countLowStockItems(db, items) {
  const levels = await getStockLevels(db);
  return countLowItems({
    items: items.map((item) => ({ ...item, ...levels.get(item.id) })),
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

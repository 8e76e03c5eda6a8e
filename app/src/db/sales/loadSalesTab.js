import { shiftDate } from '../../domain/calendar';
import { summarizeSales } from '../../domain/salesSummary';
import { sortByName } from '../../domain/searchText';
import { listCompositionTotals, listDailyTotals } from '../salesTotalsRepository';
import { getSettings } from '../settingsRepository';
import { countUnlinkedSales } from '../till/unlinkedSales';
import { listSaleRows } from './listSaleRows';
import { priceCompositions } from './priceCompositions';

const TILE_COUNT = 4;
const RANKING_DAY_COUNT = 30;

/** Today's sales do not count, so that recording one never moves a tile. */
async function listRankedProducts(db) {
  const totals = await listCompositionTotals(db, {
    start: shiftDate(db.today, -RANKING_DAY_COUNT),
    end: shiftDate(db.today, -1),
  });
  const quantities = new Map(totals.map(({ compositionId, qty }) => [compositionId, qty]));
  const getSoldQty = (product) => quantities.get(product.id) ?? 0;
  const products = await db.getAll(
    "SELECT id, name FROM compositions WHERE deleted = 0 AND kind = 'product' ORDER BY id",
  );
  return sortByName(products).sort((left, right) => getSoldQty(right) - getSoldQty(left));
}

export async function loadSalesTab(db) {
  const today = { start: db.today, end: db.today };
  const products = await listRankedProducts(db);
  const bestSellerIds = products.slice(0, TILE_COUNT).map((product) => product.id);
  return {
    summary: summarizeSales(await listDailyTotals(db, today), await getSettings(db)),
    sales: await listSaleRows(db, today),
    bestSellers: await priceCompositions(db, bestSellerIds),
    productCount: products.length,
    unlinkedSaleCount: await countUnlinkedSales(db),
  };
}

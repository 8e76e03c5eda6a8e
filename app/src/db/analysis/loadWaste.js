import { parseDate, shiftDate, toDateString } from '../../domain/calendar';
import { groupBy, sumBy } from '../../domain/collections';
import { removeNoise } from '../../domain/rounding';
import { getEstimatedSharePct } from '../../domain/salesSummary';
import { hasTooManyUnlinkedSales, summarizeWaste } from '../../domain/waste';
import { getEntities } from '../recordStore/readRecords';
import { getSalesHT } from '../salesTotalsRepository';
import { listUnitPricesOnDates } from './listUnitPricesOnDates';

const OUTFLOW_IN_RANGE = 'deleted = 0 AND delta < 0 AND at >= ? AND at < ?';

function getTimeRange({ start, end }) {
  return [parseDate(start).getTime(), parseDate(shiftDate(end, 1)).getTime()];
}

async function listDiscards(db, timeRange) {
  const moves = await db.getAll(
    `SELECT item_id AS itemId, at, -delta AS qty FROM stock_moves
     WHERE cause IN ('discarded', 'damagedOnDelivery') AND ${OUTFLOW_IN_RANGE}`,
    timeRange,
  );
  const lookups = moves.map(({ itemId, at }) => ({ itemId, date: toDateString(at) }));
  const unitPrices = await listUnitPricesOnDates(db, lookups);
  return moves.map((move, index) => ({ ...move, unitPrice: unitPrices[index] ?? 0 }));
}

// Sold = all outflows − manual ones. Filtering on `reason` instead would leave the covering index
// and read every sale move from the table.
async function getSoldQuantities(db, itemIds, timeRange) {
  const rows = await db.getAll(
    `SELECT item.value AS itemId, ifnull(manual.delta, 0) - (
       SELECT total(delta) FROM stock_moves WHERE item_id = item.value AND ${OUTFLOW_IN_RANGE}
     ) AS qty
     FROM json_each(?) AS item LEFT JOIN (
       SELECT item_id, total(delta) AS delta FROM stock_moves INDEXED BY stock_moves_by_id
       WHERE id IS NOT NULL AND ${OUTFLOW_IN_RANGE} GROUP BY item_id
     ) AS manual ON manual.item_id = item.value`,
    [...timeRange, JSON.stringify(itemIds), ...timeRange],
  );
  return new Map(rows.map(({ itemId, qty }) => [itemId, removeNoise(qty)]));
}

/** Loads the waste of each item that was discarded in `period`, costliest first. */
export async function loadWaste(db, period) {
  const timeRange = getTimeRange(period);
  const discardsByItemId = groupBy(await listDiscards(db, timeRange), (move) => move.itemId);
  const itemIds = [...discardsByItemId.keys()];
  const soldQuantities = await getSoldQuantities(db, itemIds, timeRange);
  const sales = await getSalesHT(db, period);
  const isReliable = !hasTooManyUnlinkedSales(getEstimatedSharePct(sales));

  const entries = (await getEntities(db, 'item', itemIds))
    .map((item) =>
      summarizeWaste({
        item,
        discards: discardsByItemId.get(item.id),
        soldQty: soldQuantities.get(item.id),
        isReliable,
      }),
    )
    .sort((first, second) => second.discardedCost - first.discardedCost);
  const totalCost = sumBy(entries, (entry) => entry.discardedCost);
  const shareOfSalesPct = sales.salesHT > 0 ? (totalCost / sales.salesHT) * 100 : null;
  return { entries, totalCost, shareOfSalesPct, isReliable };
}

import { groupBy } from '../../domain/collections';
import { listDailyTotals } from '../salesTotalsRepository';
import { listSaleRows } from './listSaleRows';

const EARLIEST_DATE = '0000-01-01';

/** Returns a range that holds more than `limit` sales if it can, so that only those get sorted. */
async function findRange(db, end, limit) {
  const row = await db.getFirst(
    `SELECT date FROM sales WHERE deleted = 0 AND is_excluded = 0 AND date <= ?
     ORDER BY date DESC LIMIT 1 OFFSET ?`,
    [end, limit],
  );
  return { start: row?.date ?? EARLIEST_DATE, end };
}

/**
 * Returns the latest `limit` sales in `days`, newest first. A day's `totalTTC` covers the whole
 * day, even when the page ends within it.
 * @param {{limit: number, endDate?: string | null}} page `endDate` defaults to today.
 */
export async function loadSalesHistory(db, { limit, endDate }) {
  const range = await findRange(db, endDate ?? db.today, limit);
  const dailyTotals = await listDailyTotals(db, range);
  const totalsByDate = new Map(dailyTotals.map(({ date, totalTTC }) => [date, totalTTC]));
  const rows = await listSaleRows(db, range, limit + 1);
  const salesByDate = groupBy(rows.slice(0, limit), (sale) => sale.date);
  return {
    today: db.today,
    days: Array.from(salesByDate, ([date, sales]) => ({
      date,
      sales,
      totalTTC: totalsByDate.get(date) ?? 0,
    })),
    hasMore: rows.length > limit,
  };
}

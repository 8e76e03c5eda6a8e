import { toDateString } from '../../domain/calendar';

/** Returns the date of the first sale or stock adjustment, or today if there is none. */
export async function getFirstActivityDate(db) {
  const { saleDate, adjustedAt } = await db.getFirst(
    `SELECT (SELECT min(date) FROM sales WHERE deleted = 0 AND is_excluded = 0) AS saleDate,
       (SELECT min(at) FROM stock_moves WHERE cause IS NOT NULL AND deleted = 0) AS adjustedAt`,
  );
  return [saleDate ?? db.today, toDateString(adjustedAt ?? db.now)].sort()[0];
}

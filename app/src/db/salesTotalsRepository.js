const SALE_HT = 'total_ttc / (1 + vat_rate / 100.0)';
const UNLINKED_TOTAL = `total(${SALE_HT})
  FILTER (WHERE material_cost_ht IS NULL AND total_ttc > 0) AS unlinkedSalesHT`;
const SALES_IN_RANGE = 'FROM sales WHERE deleted = 0 AND is_excluded = 0 AND date BETWEEN ? AND ?';

// These columns and this filter are all in the index sales_by_date, so no query reads the table.
// costedSalesHT subtracts the few sales with a null or zero cost, to avoid a second sum of the rest.
const TOTALS_IN_RANGE = `
  count(*) AS saleCount, total(total_ttc) AS totalTTC,
  total(${SALE_HT}) AS salesHT, total(material_cost_ht) AS materialCost,
  total(${SALE_HT}) - total(${SALE_HT}) FILTER (WHERE (material_cost_ht > 0) IS NOT TRUE)
    AS costedSalesHT,
  ${UNLINKED_TOTAL} ${SALES_IN_RANGE}`;

/** Returns the SalesTotals of each `date` that has sales, oldest first. */
export function listDailyTotals(db, { start, end }) {
  return db.getAll(`SELECT date, ${TOTALS_IN_RANGE} GROUP BY date ORDER BY date`, [start, end]);
}

/** Returns the SalesTotals of each `compositionId` sold, null included, with its `qty`. */
export function listCompositionTotals(db, { start, end }) {
  return db.getAll(
    `SELECT composition_id AS compositionId, total(qty) AS qty, ${TOTALS_IN_RANGE}
     GROUP BY composition_id`,
    [start, end],
  );
}

/** Returns `salesHT` and `unlinkedSalesHT` alone, at half the cost of all the totals. */
export function getSalesHT(db, { start, end }) {
  return db.getFirst(`SELECT total(${SALE_HT}) AS salesHT, ${UNLINKED_TOTAL} ${SALES_IN_RANGE}`, [
    start,
    end,
  ]);
}

/** Returns the date of the latest sale, or null. */
export async function getLastSaleDate(db) {
  const { date } = await db.getFirst(
    'SELECT max(date) AS date FROM sales WHERE deleted = 0 AND is_excluded = 0',
  );
  return date;
}

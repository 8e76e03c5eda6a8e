const NO_LIMIT = -1;

/**
 * Returns the sales from `start` to `end`, newest first and without their stock moves.
 * `name` is the composition's, or else the sale's own.
 */
export async function listSaleRows(db, { start, end }, limit = NO_LIMIT) {
  // Listing both values of is_excluded lets the index sales_by_date apply.
  const rows = await db.getAll(
    `SELECT sales.id, ifnull(compositions.name, raw_name) AS name, composition_id AS compositionId,
       date, at, qty, total_ttc AS totalTTC, sales.vat_rate AS vatRate,
       material_cost_ht AS materialCostHT, source, event_id AS eventId, is_excluded AS isExcluded
     FROM sales LEFT JOIN compositions ON compositions.id = composition_id
     WHERE sales.deleted = 0 AND is_excluded IN (0, 1) AND date BETWEEN ? AND ?
     ORDER BY date DESC, at DESC, sales.id LIMIT ?`,
    [start, end, limit],
  );
  return rows.map((row) => Object.assign(row, { isExcluded: Boolean(row.isExcluded) }));
}

const ITEM_PRICES = `SELECT pack_price / units_per_pack FROM price_history
  WHERE item_id = lookup.value ->> 'itemId' AND deleted = 0`;

/**
 * Returns the unit price in force for each `{itemId, date}`, in order, or null for an item with no
 * price. This is the rule of `findPriceOnDate` in SQL, which avoids loading whole price histories.
 */
export async function listUnitPricesOnDates(db, lookups) {
  const rows = await db.getAll(
    `SELECT coalesce(
       (${ITEM_PRICES} AND source != 'estimate' AND date <= lookup.value ->> 'date'
        ORDER BY date DESC, entered_at DESC, id DESC, ref_id DESC, line_index DESC LIMIT 1),
       (${ITEM_PRICES}
        ORDER BY source = 'estimate', date, entered_at, id, ref_id, line_index LIMIT 1)
     ) AS unitPrice FROM json_each(?) AS lookup ORDER BY lookup.key`,
    [JSON.stringify(lookups)],
  );
  return rows.map((row) => row.unitPrice);
}

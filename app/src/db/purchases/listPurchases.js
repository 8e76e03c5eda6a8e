/** Returns the first `limit` `purchases` as summaries: drafts first, then the latest dates. */
export async function listPurchases(db, limit) {
  const rows = await db.getAll(
    `SELECT purchase.id, date, status, total_ht AS totalHT, invoice_number AS invoiceNumber,
       scan_page_count AS scanPageCount, suppliers.name AS supplierName,
       (SELECT count(*) FROM purchase_lines WHERE ref_id = purchase.id) AS lineCount
     FROM purchases AS purchase LEFT JOIN suppliers ON suppliers.id = supplier_id
     WHERE purchase.deleted = 0
     ORDER BY status = 'draft' DESC, date DESC, purchase.updated_at DESC LIMIT ?`,
    [limit + 1],
  );
  return { purchases: rows.slice(0, limit), hasMore: rows.length > limit };
}

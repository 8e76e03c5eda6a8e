import { getItem } from '../itemRepository';

// At equal times the order is that of `getStockLevels`: the count with the highest id prevails.
const MOVES_QUERY = `
  SELECT move.id, move.ref_id AS refId, move.line_index AS lineIndex, move.delta, move.reason,
    move.at, move.counted_qty AS countedQty, move.cause, move.note,
    sales.raw_name AS saleName, sales.qty AS saleQty, suppliers.name AS supplierName
  FROM stock_moves AS move
  LEFT JOIN sales ON sales.id = move.ref_id
  LEFT JOIN purchases ON purchases.id = move.ref_id
  LEFT JOIN suppliers ON suppliers.id = purchases.supplier_id
  WHERE move.item_id = ? AND move.deleted = 0
  ORDER BY move.at DESC, move.counted_qty IS NULL, move.id DESC, move.ref_id, move.line_index
  LIMIT ?`;

/**
 * Returns the `item` (null if unknown) and its latest `limit` moves, newest first: `currentMoves`
 * down to the latest count, then the `supersededMoves` that this count replaced. A move has an `id`
 * if it is manual, and otherwise the `refId` of its sale or purchase.
 */
export async function loadStockHistory(db, itemId, limit) {
  const rows = await db.getAll(MOVES_QUERY, [itemId, limit + 1]);
  const moves = rows.slice(0, limit);
  const countIndex = moves.findIndex((move) => move.countedQty !== null);
  const currentMoveCount = countIndex === -1 ? moves.length : countIndex + 1;
  return {
    item: await getItem(db, itemId),
    currentMoves: moves.slice(0, currentMoveCount),
    supersededMoves: moves.slice(currentMoveCount),
    hasMore: rows.length > limit,
  };
}

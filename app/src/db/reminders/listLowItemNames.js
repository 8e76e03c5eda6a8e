import { isLowStock } from '../../domain/stock';
import { getStockLevels } from '../stockRepository';

/** Returns the names of the items below their threshold, furthest below first. */
export async function listLowItemNames(db) {
  const items = await db.getAll('SELECT id, name, threshold FROM items WHERE deleted = 0');
  const levels = await getStockLevels(db);
  const getShortfall = (item) => item.threshold - item.stockQty;
  return items
    .map((item) => ({ ...item, ...levels.get(item.id) }))
    .filter(isLowStock)
    .sort((left, right) => getShortfall(right) - getShortfall(left))
    .map((item) => item.name);
}

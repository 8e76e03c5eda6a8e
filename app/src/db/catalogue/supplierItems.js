import { sortByName } from '../../domain/searchText';
import { listPricedItems } from '../itemRepository';
import { deleteRecords } from '../recordStore/saveRecords';
import { getSupplier, listSuppliers } from '../supplierRepository';

async function listSupplierItemIds(db, supplierId) {
  const rows = await db.getAll('SELECT id FROM items WHERE deleted = 0 AND supplier_id = ?', [
    supplierId,
  ]);
  return rows.map((row) => row.id);
}

/** Like `listSuppliers`, with each supplier's `itemCount`. */
export async function listSuppliersWithItemCounts(db) {
  const rows = await db.getAll(
    'SELECT supplier_id, count(*) AS item_count FROM items WHERE deleted = 0 GROUP BY supplier_id',
  );
  const counts = new Map(rows.map((row) => [row.supplier_id, row.item_count]));
  const suppliers = await listSuppliers(db);
  return suppliers.map((supplier) => ({ ...supplier, itemCount: counts.get(supplier.id) ?? 0 }));
}

/** Returns the supplier, deleted or not, and its priced items by name; null for an unknown `id`. */
export async function loadSupplierDetail(db, id) {
  const supplier = await getSupplier(db, id);
  if (!supplier) return null;
  const items = await listPricedItems(db, await listSupplierItemIds(db, id));
  return { supplier, items: sortByName(items) };
}

/**
 * Deletes the supplier, and returns the number of its items. They keep their `supplierId`, so that
 * restoring the supplier links them again.
 */
export async function deleteSupplier(db, id) {
  await deleteRecords(db, 'supplier', [id]);
  return (await listSupplierItemIds(db, id)).length;
}

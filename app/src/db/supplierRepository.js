import { sortByName } from '../domain/searchText';
import { getEntity, selectEntities } from './recordStore/readRecords';
import { saveRecord } from './recordStore/saveRecords';

/** Returns the suppliers that are not deleted, by name. */
export async function listSuppliers(db) {
  return sortByName(await selectEntities(db, 'supplier', 'WHERE deleted = 0'));
}

export function getSupplier(db, id) {
  return getEntity(db, 'supplier', id);
}

/** Creates a supplier, or changes the given fields of the supplier `changes.id`. */
export async function saveSupplier(db, changes) {
  const storedSupplier = changes.id ? await getSupplier(db, changes.id) : null;
  return saveRecord(db, 'supplier', { createdAt: db.now, ...storedSupplier, ...changes });
}

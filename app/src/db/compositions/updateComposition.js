import { getComposition, saveComposition } from '../compositionRepository';

/**
 * Changes only the given fields of the composition `id`, and restores it if it is deleted.
 * @throws {import('../../domain/AppError').AppError} `composition_cycle`
 */
export async function updateComposition(db, { id, ...changes }) {
  const storedComposition = await getComposition(db, id);
  // A write without changes would beat an edit that another device has not synced yet.
  if (Object.keys(changes).length === 0 && !storedComposition.deleted) return storedComposition;
  return saveComposition(db, { ...storedComposition, ...changes, deleted: false });
}

import { getComposition, saveComposition } from '../compositionRepository';

/**
 * Changes only the given fields of the composition `changes.id`, and restores it if it is deleted.
 * @throws {import('../../domain/AppError').AppError} `composition_cycle`
 */
export async function updateComposition(db, changes) {
  const storedComposition = await getComposition(db, changes.id);
  return saveComposition(db, { ...storedComposition, ...changes, deleted: false });
}

import { listParentCompositions } from '../../domain/compositionLines';
import { sortByName } from '../../domain/searchText';
import { selectEntities } from '../recordStore/readRecords';
import { deleteRecords, restoreRecords } from '../recordStore/saveRecords';

const OPEN_EVENTS = `WHERE deleted = 0 AND status IN ('draft', 'quoted', 'booked')`;

/** Soft-deletes, and returns the names of the compositions and open events that still use it. */
export async function deleteComposition(db, id) {
  await deleteRecords(db, 'composition', [id]);
  const parents = listParentCompositions(await selectEntities(db, 'composition'), id);
  const openEvents = await selectEntities(db, 'event', OPEN_EVENTS);
  const events = openEvents.filter(({ lines }) => lines.some((line) => line.compositionId === id));
  return sortByName([...parents, ...events]).map(({ name }) => name);
}

export function restoreComposition(db, id) {
  return restoreRecords(db, 'composition', [id]);
}

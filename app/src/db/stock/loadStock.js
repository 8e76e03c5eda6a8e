import { listDraftCounts } from '../../domain/countDraft';
import { sortByUrgency } from '../../domain/stock';
import { listItems } from '../itemRepository';
import { getCountDraft } from './stockCount';

/** Returns the `items`, most urgent first, and how many have a count that is not saved yet. */
export async function loadStock(db) {
  const items = await listItems(db);
  const unsavedCounts = listDraftCounts(await getCountDraft(db), items);
  return { items: sortByUrgency(items), unsavedItemCount: unsavedCounts.length };
}

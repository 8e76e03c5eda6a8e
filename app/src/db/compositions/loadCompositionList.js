import { sortByName } from '../../domain/searchText';
import { loadCosting } from '../compositionRepository';

/** `hasItems` is false while the catalogue is empty. */
export async function loadCompositionList(db) {
  const costing = await loadCosting(db);
  return {
    compositions: sortByName(costing.priceAllCompositions()),
    hasItems: costing.items.some((item) => !item.deleted),
  };
}

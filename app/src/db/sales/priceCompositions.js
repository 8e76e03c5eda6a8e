import { loadPartialCosting } from '../compositionRepository';

/** Returns the stored compositions among `ids`, in that order, each with its `pricing`. */
export async function priceCompositions(db, ids) {
  const { compositionsById, priceComposition } = await loadPartialCosting(db, ids);
  return ids
    .map((id) => compositionsById.get(id))
    .filter(Boolean)
    .map((composition) => ({ ...composition, pricing: priceComposition(composition) }));
}

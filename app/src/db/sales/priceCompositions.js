import { createCosting } from '../../domain/costing';
import { listCompositionTrees } from '../compositionRepository';
import { listPricedItems } from '../itemRepository';
import { getSettings } from '../settingsRepository';

/** Returns the stored compositions among `ids`, in that order, each with its `pricing`. */
export async function priceCompositions(db, ids) {
  const compositions = await listCompositionTrees(db, ids);
  const itemIds = compositions.flatMap(({ lines }) => lines.map((line) => line.itemId));
  const { compositionsById, priceComposition } = createCosting({
    compositions,
    items: await listPricedItems(db, itemIds.filter(Boolean)),
    settings: await getSettings(db),
  });
  return ids
    .map((id) => compositionsById.get(id))
    .filter(Boolean)
    .map((composition) => ({ ...composition, pricing: priceComposition(composition) }));
}

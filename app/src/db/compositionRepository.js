import { AppError } from '../domain/AppError';
import { indexById } from '../domain/collections';
import { createCosting } from '../domain/costing';
import { createRecipeExpander } from '../domain/recipes';
import { sortByName } from '../domain/searchText';
import { listPricedItems } from './itemRepository';
import { getEntity, selectEntities } from './recordStore/readRecords';
import { saveRecord } from './recordStore/saveRecords';
import { getSettings } from './settingsRepository';

export function getComposition(db, id) {
  return getEntity(db, 'composition', id);
}

/** Returns the compositions `ids` and those that they contain at any depth, deleted or not. */
export function listCompositionTrees(db, ids) {
  return selectEntities(
    db,
    'composition',
    `WHERE id IN (
       WITH RECURSIVE tree (id) AS (
         SELECT value FROM json_each(?)
         UNION
         SELECT sub_composition_id FROM composition_lines JOIN tree ON ref_id = tree.id
       ) SELECT id FROM tree
     )`,
    [JSON.stringify(ids)],
  );
}

/** Returns the ids of the sub-compositions on the composition's own lines. */
export function listSubCompositionIds(composition) {
  return composition.lines.map((line) => line.subCompositionId).filter(Boolean);
}

/** Loads all that `createCosting` needs, at today's prices. */
export async function loadCosting(db) {
  return createCosting({
    items: await listPricedItems(db),
    compositions: await selectEntities(db, 'composition'),
    settings: await getSettings(db),
  });
}

/** Like `loadCosting`, with only the compositions `ids` and what they contain. */
export async function loadPartialCosting(db, ids) {
  const compositions = await listCompositionTrees(db, ids);
  const itemIds = compositions.flatMap(({ lines }) => lines.map((line) => line.itemId));
  return createCosting({
    compositions,
    items: await listPricedItems(db, itemIds.filter(Boolean)),
    settings: await getSettings(db),
  });
}

/** Returns the compositions that are not deleted, by name, each with its `pricing`. */
export async function listPricedCompositions(db) {
  const costing = await loadCosting(db);
  return sortByName(costing.priceAllCompositions());
}

/** @throws {AppError} `composition_cycle` if the composition would contain itself. */
export async function saveComposition(db, composition) {
  const subCompositions = await listCompositionTrees(db, listSubCompositionIds(composition));
  const expandRecipe = createRecipeExpander(indexById(subCompositions));
  if (!expandRecipe(composition)) {
    throw new AppError('composition_cycle', `composition ${composition.id} reaches a cycle`);
  }
  return saveRecord(db, 'composition', composition);
}

import { addToTotal } from './collections';

/**
 * A composition with its sub-compositions flattened.
 * @typedef {object} Recipe
 * @property {Map<string, number>} quantities Stems or pieces by item id, without loss.
 * @property {number} labourMinutes
 * @property {Set<string>} subCompositionIds At any depth.
 */

function addSubRecipe(recipe, subRecipe, line) {
  subRecipe.quantities.forEach((qty, id) => addToTotal(recipe.quantities, id, qty * line.qty));
  subRecipe.subCompositionIds.forEach((id) => recipe.subCompositionIds.add(id));
  recipe.subCompositionIds.add(line.subCompositionId);
  recipe.labourMinutes += subRecipe.labourMinutes * line.qty;
}

/**
 * Returns a function from a composition, saved or not, to its Recipe, or to null if it reaches a
 * cycle. Each saved sub-composition is expanded once.
 * @param {Map<string, object>} compositionsById
 * @returns {(composition: object) => Recipe | null}
 */
export function createRecipeExpander(compositionsById) {
  const recipesById = new Map();

  function expandSavedRecipe(id) {
    if (!recipesById.has(id)) {
      // The null stays in place during the expansion, so that a cycle finds it.
      recipesById.set(id, null);
      // A sub-composition that sync has not delivered yet counts as empty.
      recipesById.set(id, expandRecipe(compositionsById.get(id) ?? { lines: [] }));
    }
    return recipesById.get(id);
  }

  function expandRecipe({ id, lines, labourMinutes = 0 }) {
    const recipe = { quantities: new Map(), labourMinutes, subCompositionIds: new Set() };
    for (const line of lines) {
      if (line.itemId) {
        addToTotal(recipe.quantities, line.itemId, line.qty);
        continue;
      }
      const subRecipe = expandSavedRecipe(line.subCompositionId);
      if (!subRecipe) return null;
      addSubRecipe(recipe, subRecipe, line);
    }
    return recipe.subCompositionIds.has(id) ? null : recipe;
  }

  return expandRecipe;
}

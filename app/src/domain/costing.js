import { indexById } from './collections';
import { calculatePrice } from './pricing';
import { createRecipeExpander } from './recipes';

/**
 * @typedef {ReturnType<typeof calculatePrice> & {
 *   recipe: import('./recipes').Recipe,
 *   ingredients: {item: object, qty: number}[],
 *   hasEstimate: boolean,
 *   hasMissingPrice: boolean,
 * }} Pricing
 */

/**
 * Costs and prices compositions against one snapshot of the shop.
 * @param {object} shop
 * @param {object[]} shop.items Each with its `price` and `unitCost`, deleted ones included.
 * @param {object[]} shop.compositions Deleted ones included.
 * @param {object} shop.settings
 */
export function createCosting({ items, compositions, settings }) {
  const itemsById = indexById(items);
  const compositionsById = indexById(compositions);
  const expandRecipe = createRecipeExpander(compositionsById);

  /** @returns {Pricing | null} null when the composition, saved or not, reaches a cycle. */
  function priceComposition(composition) {
    const recipe = expandRecipe(composition);
    if (!recipe) return null;
    const ingredients = [];
    const materialCostByCategory = {};
    recipe.quantities.forEach((qty, itemId) => {
      const item = itemsById.get(itemId);
      if (!item) return;
      ingredients.push({ item, qty });
      materialCostByCategory[item.category] ??= 0;
      materialCostByCategory[item.category] += qty * item.unitCost;
    });
    const { priceOverrideHT, vatRate } = composition;
    const { labourMinutes } = recipe;
    return {
      ...calculatePrice(
        { materialCostByCategory, labourMinutes, priceOverrideHT, vatRate },
        settings,
      ),
      recipe,
      ingredients,
      hasEstimate: ingredients.some(({ item }) => item.price?.source === 'estimate'),
      hasMissingPrice:
        ingredients.length < recipe.quantities.size || ingredients.some(({ item }) => !item.price),
    };
  }

  /** Returns the compositions that are not deleted, each with its `pricing`. */
  function priceAllCompositions() {
    return compositions
      .filter((composition) => !composition.deleted)
      .map((composition) => ({ ...composition, pricing: priceComposition(composition) }));
  }

  return {
    settings,
    items,
    itemsById,
    compositions,
    compositionsById,
    priceComposition,
    priceAllCompositions,
  };
}

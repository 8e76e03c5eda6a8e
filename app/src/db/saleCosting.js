import { AppError } from '../domain/AppError';
import { indexById, sumBy } from '../domain/collections';
import { findPriceOnDate, getUnitCost } from '../domain/prices';
import { createRecipeExpander } from '../domain/recipes';
import { removeNoise } from '../domain/rounding';
import { getVatRate } from '../domain/tax';
import { listCompositionTrees, listSubCompositionIds } from './compositionRepository';
import { getPriceHistories } from './priceRepository';
import { getEntities } from './recordStore/readRecords';
import { getSettings } from './settingsRepository';

/** Returns a function from a sale's moves of `itemIds` to their cost at the prices of its date. */
export async function loadMoveCosting(db, itemIds) {
  const itemsById = indexById(await getEntities(db, 'item', itemIds));
  const priceHistories = await getPriceHistories(db, itemIds);

  return (stockMoves, date) =>
    sumBy(stockMoves, ({ itemId, delta }) => {
      const price = findPriceOnDate(priceHistories.get(itemId) ?? [], date);
      return -delta * getUnitCost(price, itemsById.get(itemId)?.lossPct ?? 0);
    });
}

function buildStockMoves(recipe, { qty, at }) {
  // A refund reverses revenue only: the flowers do not come back.
  if (qty <= 0) return [];
  return Array.from(recipe.quantities, ([itemId, itemQty]) => ({
    itemId,
    delta: removeNoise(-itemQty * qty),
    reason: 'sale',
    at,
  }));
}

/**
 * Loads what is needed to cost any number of sales of `compositions`, which may be unsaved.
 * `linkSale(sale, composition)` then returns the sale with its composition, tax rate, stock moves
 * and material cost on its date, or throws `composition_cycle` where `canSell` is false.
 */
export async function loadSaleCosting(db, compositions) {
  const settings = await getSettings(db);
  const subIds = compositions.flatMap(listSubCompositionIds);
  const expandRecipe = createRecipeExpander(indexById(await listCompositionTrees(db, subIds)));
  const recipes = new Map(compositions.map((entry) => [entry, expandRecipe(entry)]));
  const itemIds = [...recipes.values()].flatMap((recipe) => [...(recipe?.quantities.keys() ?? [])]);
  const costMoves = await loadMoveCosting(db, [...new Set(itemIds)]);

  function linkSale(sale, composition) {
    const recipe = recipes.get(composition);
    if (!recipe) {
      throw new AppError('composition_cycle', `composition ${composition.id} reaches a cycle`);
    }
    const stockMoves = buildStockMoves(recipe, sale);
    return {
      ...sale,
      compositionId: composition.id ?? null,
      vatRate: sale.hasOwnVatRate ? sale.vatRate : getVatRate(settings, composition.vatRate),
      materialCostHT: costMoves(stockMoves, sale.date),
      stockMoves,
    };
  }

  return { linkSale, canSell: (composition) => Boolean(recipes.get(composition)) };
}

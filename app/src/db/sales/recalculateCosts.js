import { indexById, sumBy } from '../../domain/collections';
import { removeNoise } from '../../domain/rounding';
import { getSaleMargin, isEventSale } from '../../domain/saleKinds';
import { getEntities, selectEntities } from '../recordStore/readRecords';
import { saveRecords } from '../recordStore/saveRecords';
import { loadMoveCosting, loadSaleCosting } from '../saleCosting';
import { listCompositionTotals, listDailyTotals } from '../salesTotalsRepository';

/**
 * @typedef {object} Recalculation
 * @property {number} changedCount
 * @property {number} vatRateChangedCount
 * @property {number} marginChange
 */

function hasSameMoves(left, right) {
  const deltas = new Map(left.map((move) => [move.itemId, move.delta]));
  return (
    left.length === right.length && right.every((move) => deltas.get(move.itemId) === move.delta)
  );
}

function hasChanged({ storedSale, sale }) {
  return (
    sale.vatRate !== storedSale.vatRate ||
    removeNoise(sale.materialCostHT - storedSale.materialCostHT) !== 0 ||
    !hasSameMoves(storedSale.stockMoves, sale.stockMoves)
  );
}

/** Returns a function from stored sales of `range` to `{storedSale, sale}` pairs. */
async function loadRecosting(db, range) {
  const ids = (await listCompositionTotals(db, range)).map((totals) => totals.compositionId);
  const compositions = await getEntities(db, 'composition', ids.filter(Boolean));
  const { linkSale, canSell } = await loadSaleCosting(db, compositions);
  const sellableById = indexById(compositions.filter(canSell));

  function recostSale(sale, costMoves) {
    const composition = sellableById.get(sale.compositionId);
    // A one-off sale, or one whose composition is in a cycle, keeps the recipe that was sold.
    if (!composition) return { ...sale, materialCostHT: costMoves(sale.stockMoves, sale.date) };
    // The new moves take the sale's `at`, so a later count still overrides them.
    const linkedSale = linkSale(sale, composition);
    return isEventSale(sale) ? { ...linkedSale, vatRate: sale.vatRate } : linkedSale;
  }

  return async (storedSales) => {
    const itemIds = storedSales
      .filter((sale) => !sellableById.has(sale.compositionId))
      .flatMap((sale) => sale.stockMoves.map((move) => move.itemId));
    const costMoves = await loadMoveCosting(db, itemIds);
    return storedSales.map((storedSale) => ({
      storedSale,
      sale: recostSale(storedSale, costMoves),
    }));
  };
}

/** Holds one day of sales in memory at a time, and passes those that change to `onChanged`. */
async function recostRange(db, range, onChanged) {
  const recostSales = await loadRecosting(db, range);
  const result = { changedCount: 0, vatRateChangedCount: 0, marginChange: 0 };
  for (const { date } of await listDailyTotals(db, range)) {
    const storedSales = await selectEntities(
      db,
      'sale',
      'WHERE deleted = 0 AND is_excluded = 0 AND date = ? AND material_cost_ht IS NOT NULL',
      [date],
    );
    const changes = (await recostSales(storedSales)).filter(hasChanged);
    result.changedCount += changes.length;
    result.vatRateChangedCount += changes.filter(
      ({ storedSale, sale }) => sale.vatRate !== storedSale.vatRate,
    ).length;
    result.marginChange += sumBy(
      changes,
      ({ storedSale, sale }) => getSaleMargin(sale) - getSaleMargin(storedSale),
    );
    await onChanged?.(changes.map(({ sale }) => sale));
  }
  return result;
}

/** @returns {Promise<Recalculation>} What `recalculateCosts` would change. */
export function previewRecalculation(db, range) {
  return recostRange(db, range);
}

/**
 * Redoes the cost, stock moves and tax rate of the costed sales in `range`, from today's recipes
 * and the prices of each sale's date. The writes are automatic, so that they never revert an edit
 * or a deletion that another device has yet to sync.
 * @param {{start: string, end: string}} range
 * @returns {Promise<Recalculation>}
 */
export function recalculateCosts(db, range) {
  return recostRange(db, range, (sales) => saveRecords(db, 'sale', sales, { isAutomatic: true }));
}

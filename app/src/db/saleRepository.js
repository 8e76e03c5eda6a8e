import { assertNotInFuture } from '../domain/assertNotInFuture';
import { removeNoise } from '../domain/rounding';
import { getMoveTime } from '../domain/stock';
import { getComposition } from './compositionRepository';
import { getEntity } from './recordStore/readRecords';
import { saveRecord } from './recordStore/saveRecords';
import { loadMoveCosting, loadSaleCosting } from './saleCosting';
import { getSettings } from './settingsRepository';

export function getSale(db, id) {
  return getEntity(db, 'sale', id);
}

/** Returns a complete sale with no composition, cost or stock move. `fields` replace defaults. */
export function buildUnlinkedSale(db, settings, fields) {
  const date = fields.date ?? db.today;
  return {
    compositionId: null,
    rawName: '',
    qty: 1,
    vatRate: settings.vatRate,
    hasOwnVatRate: false,
    materialCostHT: null,
    source: 'manual',
    importBatchId: null,
    eventId: null,
    isExcluded: false,
    stockMoves: [],
    ...fields,
    date,
    at: fields.at ?? getMoveTime(date, db.now),
  };
}

async function linkOneSale(db, sale, composition) {
  const { linkSale } = await loadSaleCosting(db, [composition]);
  return linkSale(sale, composition);
}

/**
 * Records a manual sale, with its cost and its stock moves.
 * @param {object} input Sale fields, of which only `totalTTC` is required, and:
 * @param {object} [input.composition] An unsaved composition, in place of `compositionId`.
 */
export async function createSale(db, { composition: unsavedComposition, ...fields }) {
  const sale = buildUnlinkedSale(db, await getSettings(db), fields);
  assertNotInFuture(sale.date, db.today);
  const composition = unsavedComposition ?? (await getComposition(db, sale.compositionId));
  if (!composition) return saveRecord(db, 'sale', sale);
  const namedSale = { ...sale, rawName: sale.rawName || composition.name };
  return saveRecord(db, 'sale', await linkOneSale(db, namedSale, composition));
}

/** Keeps the recipe that was sold, and its prices too unless the date changed. */
async function rescaleSale(db, storedSale, sale) {
  if (storedSale.materialCostHT === null || storedSale.qty <= 0) return sale;
  const ratio = Math.max(0, sale.qty) / storedSale.qty;
  const stockMoves = storedSale.stockMoves
    .map((move) => ({ ...move, delta: removeNoise(move.delta * ratio), at: sale.at }))
    .filter((move) => move.delta !== 0);
  if (sale.date === storedSale.date) {
    return { ...sale, stockMoves, materialCostHT: storedSale.materialCostHT * ratio };
  }
  const itemIds = stockMoves.map((move) => move.itemId);
  const costMoves = await loadMoveCosting(db, itemIds);
  return { ...sale, stockMoves, materialCostHT: costMoves(stockMoves, sale.date) };
}

/** Changes the given fields of the sale `changes.id`, and the cost and moves that follow. */
export async function updateSale(db, changes) {
  const storedSale = await getSale(db, changes.id);
  const sale = { ...storedSale, ...changes };
  if (sale.date !== storedSale.date) {
    assertNotInFuture(sale.date, db.today);
    sale.at = getMoveTime(sale.date, db.now);
  }

  const isRelinked = sale.compositionId !== storedSale.compositionId;
  const wasRefund = storedSale.qty <= 0 && sale.qty > 0;
  if (sale.compositionId && (isRelinked || wasRefund)) {
    const composition = await getComposition(db, sale.compositionId);
    return saveRecord(db, 'sale', await linkOneSale(db, sale, composition));
  }
  if (isRelinked || wasRefund) {
    return saveRecord(db, 'sale', { ...sale, materialCostHT: null, stockMoves: [] });
  }
  return saveRecord(db, 'sale', await rescaleSale(db, storedSale, sale));
}

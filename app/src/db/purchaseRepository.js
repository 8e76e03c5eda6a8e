import fieldLimits from '../api/fieldLimits.json';
import { AppError } from '../domain/AppError';
import { assertNotInFuture } from '../domain/assertNotInFuture';
import { getLineUnitCount, getPurchaseTotal } from '../domain/purchases';
import { getMoveTime } from '../domain/stock';
import { findOpenOrder, setOrderStatus } from './orderRepository';
import { getLatestPrices } from './priceRepository';
import { getEntities, getEntity } from './recordStore/readRecords';
import { deleteRecords, restoreRecords, saveRecord, saveRecords } from './recordStore/saveRecords';
import { getStockLevels } from './stockRepository';

const NEW_PURCHASE = { supplierId: null, surcharges: [], scanPageCount: 0, isAlreadyCounted: true };

const listItemIds = (purchase) => purchase.lines.map((line) => line.itemId);

export function getPurchase(db, id) {
  return getEntity(db, 'purchase', id);
}

/** An edit keeps the time of each move that it does not redate, so later counts still hold. */
async function getMoveTimes(db, purchase) {
  const storedPurchase = purchase.id ? await getPurchase(db, purchase.id) : null;
  const keptMoves = storedPurchase?.date === purchase.date ? storedPurchase.stockMoves : [];
  const keptTimes = new Map(keptMoves.map((move) => [move.itemId, move.at]));
  const arrivalTime = Math.min(getMoveTime(purchase.date, db.now), ...keptTimes.values());
  const levels = await getStockLevels(db, listItemIds(purchase));
  // A count's timestamp can be slightly ahead of `db.now`, but a purchase arriving now follows it.
  const isBackdated = arrivalTime < db.now;
  const countedItemIds = listItemIds(purchase).filter(
    (id) => isBackdated && !keptTimes.has(id) && levels.get(id)?.countedAt >= arrivalTime,
  );
  return { keptTimes, arrivalTime, countedItemIds };
}

/**
 * Returns the ids of the items that were counted after the purchase arrived. If there are any, ask
 * the user before saving, and pass the answer as `isAlreadyCounted`.
 */
export async function listItemsCountedSince(db, purchase) {
  const { countedItemIds } = await getMoveTimes(db, purchase);
  return [...new Set(countedItemIds)];
}

async function buildStockMoves(db, purchase) {
  const { keptTimes, arrivalTime, countedItemIds } = await getMoveTimes(db, purchase);
  return purchase.lines.map((line) => {
    const isAddedToCount = !purchase.isAlreadyCounted && countedItemIds.includes(line.itemId);
    const at = keptTimes.get(line.itemId) ?? (isAddedToCount ? db.now : arrivalTime);
    return { itemId: line.itemId, delta: getLineUnitCount(line), reason: 'purchase', at };
  });
}

function buildPriceEntries({ lines, date }, enteredAt) {
  return lines.map(({ itemId, unitPriceHT: packPrice, unitsPerPack }) => ({
    itemId,
    packPrice,
    unitsPerPack,
    date,
    enteredAt,
    source: 'invoice',
  }));
}

/** The supplier of an item's latest purchase becomes the item's supplier. */
async function assignSupplier(db, purchase) {
  const itemIds = listItemIds(purchase);
  const prices = await getLatestPrices(db, { itemIds });
  const isReassigned = (item) =>
    item.supplierId !== purchase.supplierId &&
    (item.supplierId === null || prices.get(item.id).purchaseId === purchase.id);
  const items = (await getEntities(db, 'item', itemIds))
    .filter(isReassigned)
    .map((item) => ({ ...item, supplierId: purchase.supplierId }));
  await saveRecords(db, 'item', items, { isAutomatic: true });
}

/** Refuses a purchase that the server would reject. */
function assertWithinLimits(purchase) {
  const limit = fieldLimits.Purchase.lines.maxItems;
  const lineCount = Math.max(purchase.lines.length, purchase.surcharges.length);
  if (lineCount > limit) {
    throw new AppError('too_many_lines', `${lineCount} lines exceed ${limit}`, { limit });
  }
  const { maximum } = fieldLimits.Purchase.totalHT;
  const amounts = [getPurchaseTotal(purchase), ...purchase.lines.map(getLineUnitCount)];
  if (amounts.some((amount) => Math.abs(amount) > maximum)) {
    throw new AppError('amount_too_large', `totalHT or a line's unit count exceeds ${maximum}`);
  }
}

const getReceivedOrderId = (purchase) =>
  purchase?.status === 'confirmed' && !purchase.deleted ? purchase.orderId : null;

/** An order is received for as long as a confirmed purchase names it. */
async function updateReceivedOrder(db, previousPurchase, purchase) {
  const previousOrderId = getReceivedOrderId(previousPurchase);
  const orderId = getReceivedOrderId(purchase);
  if (previousOrderId === orderId) return;
  if (previousOrderId) await setOrderStatus(db, previousOrderId, 'sent');
  if (orderId) await setOrderStatus(db, orderId, 'received');
}

/**
 * Creates a purchase, or changes the given fields of the purchase `changes.id`. A confirmed one
 * adds stock, records prices, sets its items' supplier and receives its order.
 * @param {object} changes Purchase fields. A new purchase with no `orderId` takes the supplier's
 *   open order; null receives none.
 */
export async function savePurchase(db, changes) {
  const storedPurchase = changes.id ? await getPurchase(db, changes.id) : null;
  const input = { ...NEW_PURCHASE, date: db.today, ...storedPurchase, ...changes };
  if (input.date !== storedPurchase?.date) assertNotInFuture(input.date, db.today);
  assertWithinLimits(input);
  if (input.orderId === undefined) {
    input.orderId = (await findOpenOrder(db, input.supplierId, input.date))?.id ?? null;
  }

  const isConfirmed = input.status === 'confirmed';
  const enteredAt = storedPurchase?.priceEntries[0]?.enteredAt ?? db.now;
  const purchase = await saveRecord(db, 'purchase', {
    ...input,
    totalHT: getPurchaseTotal(input),
    stockMoves: isConfirmed ? await buildStockMoves(db, input) : [],
    priceEntries: isConfirmed ? buildPriceEntries(input, enteredAt) : [],
  });
  if (isConfirmed && purchase.supplierId && !purchase.deleted) await assignSupplier(db, purchase);
  await updateReceivedOrder(db, storedPurchase, purchase);
  return purchase;
}

/** Takes back the purchase's stock and prices, and reopens its order. */
export async function deletePurchase(db, id) {
  await updateReceivedOrder(db, await getPurchase(db, id), null);
  await deleteRecords(db, 'purchase', [id]);
}

export async function restorePurchase(db, id) {
  await restoreRecords(db, 'purchase', [id]);
  await updateReceivedOrder(db, null, await getPurchase(db, id));
}

import { indexById } from '../../domain/collections';
import { getUnitPrice } from '../../domain/prices';
import { isPriceJump } from '../../domain/priceTrend';
import { getLineUnitPrice } from '../../domain/purchases';
import { removeNoise } from '../../domain/rounding';
import { enqueueImageUpload } from '../imageUploadRepository';
import { getLatestPrices } from '../priceRepository';
import { getPurchase, listItemsCountedSince, savePurchase } from '../purchaseRepository';
import { getEntities } from '../recordStore/readRecords';

function isPriceConfirmed(line, storedPurchase) {
  return storedPurchase?.priceEntries.some(
    (entry) => entry.itemId === line.itemId && getUnitPrice(entry) === getLineUnitPrice(line),
  );
}

/**
 * Returns what to ask before confirming `changes`: the `priceJumps` of more than threefold from a
 * real price, and the `countedItems` that were counted after the purchase arrived.
 */
export async function loadPurchaseQuestions(db, changes) {
  const storedPurchase = changes.id ? await getPurchase(db, changes.id) : null;
  const purchase = { date: db.today, ...storedPurchase, ...changes };
  const itemIds = purchase.lines.map((line) => line.itemId);
  const itemsById = indexById(await getEntities(db, 'item', itemIds));
  const prices = await getLatestPrices(db, { itemIds, excludedPurchaseId: changes.id });

  const priceJumps = purchase.lines
    .filter((line) => prices.has(line.itemId) && prices.get(line.itemId).source !== 'estimate')
    .filter((line) => !isPriceConfirmed(line, storedPurchase))
    .map((line) => ({
      item: itemsById.get(line.itemId),
      previousUnitPrice: getUnitPrice(prices.get(line.itemId)),
      unitPrice: getLineUnitPrice(line),
    }))
    .filter((change) => isPriceJump(change.previousUnitPrice, change.unitPrice));
  const countedItemIds = await listItemsCountedSince(db, purchase);
  return { priceJumps, countedItems: countedItemIds.map((id) => itemsById.get(id)) };
}

/** Like `savePurchase`, and queues the upload of the invoice image if `changes` attaches one. */
export async function savePurchaseWithImage(db, changes) {
  if (changes.scanImagePath) await enqueueImageUpload(db, changes);
  return savePurchase(db, changes);
}

/**
 * Saves `changes` as a confirmed purchase. Returns the `purchase`, and `previousPrices`: by item id,
 * the PriceEntry (or null) of each item whose current price this changed.
 */
export async function confirmPurchase(db, changes) {
  const storedPurchase = changes.id ? await getPurchase(db, changes.id) : null;
  const lines = [...(storedPurchase?.lines ?? []), ...(changes.lines ?? [])];
  const itemIds = lines.map((line) => line.itemId);
  const pricesBefore = await getLatestPrices(db, { itemIds });
  const purchase = await savePurchaseWithImage(db, { ...changes, status: 'confirmed' });
  const pricesAfter = await getLatestPrices(db, { itemIds });

  const readUnitPrice = (prices, id) =>
    prices.has(id) ? removeNoise(getUnitPrice(prices.get(id))) : null;
  const previousPrices = Object.fromEntries(
    itemIds
      .filter((id) => readUnitPrice(pricesBefore, id) !== readUnitPrice(pricesAfter, id))
      .map((id) => [id, pricesBefore.get(id) ?? null]),
  );
  return { purchase, previousPrices };
}

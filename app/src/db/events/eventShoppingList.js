import { AppError } from '../../domain/AppError';
import { indexById } from '../../domain/collections';
import { isOpenEvent } from '../../domain/events';
import { assertLinesPriced, buildQuote } from '../../domain/quote';
import { buildShoppingList } from '../../domain/shoppingList';
import { getStockLevels } from '../stockRepository';
import { listSuppliers } from '../supplierRepository';
import { compareWithOrders, replaceDraftOrders } from './eventOrders';
import { getEvent, loadLinesCosting } from './eventRepository';

/**
 * Returns null for an unknown or deleted event. A line whose supplier is deleted has none.
 * @throws {AppError} `event_line_unpriced`, rather than return a list that lacks a composition.
 */
export async function loadShoppingList(db, eventId) {
  const event = await getEvent(db, eventId);
  if (!event || event.deleted) return null;
  const quote = buildQuote(await loadLinesCosting(db, event.lines), event);
  assertLinesPriced(quote.lines);

  const suppliers = await listSuppliers(db);
  const suppliersById = indexById(suppliers);
  const shoppingList = buildShoppingList(quote.lines);
  const itemIds = shoppingList.lines.map((line) => line.item.id);
  const stockLevels = await getStockLevels(db, itemIds);
  const lines = shoppingList.lines.map((line) => ({
    ...line,
    stockQty: stockLevels.get(line.item.id).stockQty,
    supplierId: suppliersById.get(line.item.supplierId)?.id ?? null,
  }));
  return { ...shoppingList, ...(await compareWithOrders(db, eventId, lines)), event, suppliers };
}

/** Puts on the Order form what the event needs and has not ordered yet. Repeating it adds nothing. */
export async function addEventToOrder(db, eventId) {
  const shoppingList = await loadShoppingList(db, eventId);
  if (!shoppingList || !isOpenEvent(shoppingList.event)) {
    throw new AppError('event_closed', `event ${eventId} is done, cancelled or deleted`);
  }
  await replaceDraftOrders(db, eventId, shoppingList.lines);
}

import { deriveId } from '../../domain/deriveId';
import { findSalesConflict } from '../../domain/events';
import { assertLinesPriced, buildQuote } from '../../domain/quote';
import { allocateTotalToLines } from '../../domain/quoteTotals';
import { deleteRecords, saveRecords } from '../recordStore/saveRecords';
import { loadSaleCosting } from '../saleCosting';
import { buildUnlinkedSale } from '../saleRepository';
import { getSettings } from '../settingsRepository';

/** Deletes the event's sales, and with them their stock moves, except those in `keptIds`. */
export async function deleteEventSales(db, eventId, keptIds = []) {
  const rows = await db.getAll(
    'SELECT id FROM sales INDEXED BY sales_by_event WHERE event_id = ? AND deleted = 0',
    [eventId],
  );
  const ids = rows.map((row) => row.id).filter((id) => !keptIds.includes(id));
  await deleteRecords(db, 'sale', ids);
}

/** Saves one sale for each line. Their ids are derived, so two devices save the same records. */
export async function saveEventSales(db, costing, event) {
  const quote = buildQuote(costing, event);
  assertLinesPriced(quote.lines);
  const compositions = quote.lines.map((line) => line.composition).filter(Boolean);
  const { linkSale } = await loadSaleCosting(db, compositions);

  const sales = allocateTotalToLines(quote, costing.settings.currency).map((line) => {
    const sale = buildUnlinkedSale(db, costing.settings, {
      id: deriveId('eventSale', event.id, line.id),
      source: 'event',
      eventId: event.id,
      date: event.date < db.today ? event.date : db.today,
      rawName: line.name,
      qty: line.qty,
      totalTTC: line.totalTTC,
      vatRate: line.vatRate,
      hasOwnVatRate: true,
      materialCostHT: 0,
    });
    return line.composition ? linkSale(sale, line.composition) : sale;
  });
  await saveRecords(db, 'sale', sales);
  const savedIds = sales.map((sale) => sale.id);
  await deleteEventSales(db, event.id, savedIds);
}

/** Returns `events`, each with its `salesConflict` from `findSalesConflict`. */
export async function attachSalesConflicts(db, events) {
  const { currency } = await getSettings(db);
  const rows = await db.getAll(
    `SELECT event_id AS eventId, count(*) AS saleCount, sum(total_ttc) AS totalTTC
     FROM sales INDEXED BY sales_by_event
     WHERE event_id IS NOT NULL AND deleted = 0 GROUP BY event_id`,
  );
  const salesByEventId = new Map(rows.map((row) => [row.eventId, row]));
  return events.map((event) => ({
    ...event,
    salesConflict: findSalesConflict(event, currency, salesByEventId.get(event.id)),
  }));
}

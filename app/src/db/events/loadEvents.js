import { isOpenEvent } from '../../domain/events';
import { buildQuote, isLineLocked } from '../../domain/quote';
import { calculateQuoteTotals } from '../../domain/quoteTotals';
import { loadCosting } from '../compositionRepository';
import { selectEntities } from '../recordStore/readRecords';
import { getSettings } from '../settingsRepository';
import { getEvent, loadLinesCosting } from './eventRepository';
import { attachSalesConflicts } from './eventSales';

/** Includes deleted events, since a merge can leave one with sales. Earliest first. */
async function listAllEvents(db) {
  return attachSalesConflicts(db, await selectEntities(db, 'event', 'ORDER BY date, name'));
}

/** Open events come earliest first, and closed ones latest first. */
export async function loadEventList(db) {
  const allEvents = await listAllEvents(db);
  // The total of a locked line does not depend on the catalogue.
  const unlockedLines = allEvents.flatMap(({ lines }) =>
    lines.filter((line) => !isLineLocked(line)),
  );
  const costing = await loadLinesCosting(db, unlockedLines);
  const events = allEvents
    .filter((event) => !event.deleted)
    .map((event) => ({ ...event, totalTTC: buildQuote(costing, event).totalTTC }));
  return {
    openEvents: events.filter(isOpenEvent),
    closedEvents: events.filter((event) => !isOpenEvent(event)).reverse(),
    conflictingEvents: allEvents.filter((event) => event.salesConflict),
  };
}

/** A booked event stays listed after its date, until it is marked done. */
export async function loadUpcomingEvents(db) {
  const { currency } = await getSettings(db);
  const allEvents = await listAllEvents(db);
  return {
    bookedEvents: allEvents
      .filter((event) => !event.deleted && event.status === 'booked')
      .map((event) => ({ ...event, totalTTC: calculateQuoteTotals(event, currency).totalTTC })),
    conflictingEvents: allEvents.filter((event) => event.salesConflict),
  };
}

/** `event` is null for an unknown `id`. */
export async function loadEventDetail(db, id) {
  const storedEvent = await getEvent(db, id);
  const [event = null] = storedEvent ? await attachSalesConflicts(db, [storedEvent]) : [];
  return { event, costing: await loadLinesCosting(db, event?.lines ?? []) };
}

/** The form can add any composition, so it needs the whole catalogue. */
export async function loadEventForm(db, id) {
  return { event: await getEvent(db, id), costing: await loadCosting(db) };
}

import { AppError } from '../../domain/AppError';
import {
  applyPriceLocks,
  EMPTY_EVENT,
  isDoneEvent,
  isOpenEvent,
  mergeEditedLines,
} from '../../domain/events';
import { unlockLine } from '../../domain/quote';
import { loadPartialCosting } from '../compositionRepository';
import { getEntity } from '../recordStore/readRecords';
import { deleteRecords, saveRecord } from '../recordStore/saveRecords';
import { deleteDraftOrders, restoreDraftOrders } from './eventOrders';
import { deleteEventSales, saveEventSales } from './eventSales';

export function getEvent(db, id) {
  return getEntity(db, 'event', id);
}

export function loadLinesCosting(db, lines) {
  return loadPartialCosting(db, lines.map((line) => line.compositionId).filter(Boolean));
}

/** Saves `event` with the price locks of its status, and with its sales if it is done. */
async function writeEvent(db, event) {
  if (event.lines.length === 0 && !['draft', 'cancelled'].includes(event.status)) {
    throw new AppError('event_empty', `event ${event.id} has no lines for status ${event.status}`);
  }
  const costing = await loadLinesCosting(db, event.lines);
  const savedEvent = await saveRecord(db, 'event', applyPriceLocks(costing, event, db.today));
  if (isDoneEvent(savedEvent)) await saveEventSales(db, costing, savedEvent);
  return savedEvent;
}

/** A quote that is issued again gets a new validity date in place of one that has passed. */
function clearExpiredValidity(db, event) {
  return event.validUntil && event.validUntil < db.today ? { ...event, validUntil: null } : event;
}

/** Creates a draft, or changes the given fields of the event `changes.id` and undeletes it. */
export async function saveEvent(db, changes) {
  const storedEvent = changes.id ? await getEvent(db, changes.id) : EMPTY_EVENT;
  const lines = mergeEditedLines(storedEvent.lines, changes.lines ?? storedEvent.lines);
  return writeEvent(db, { ...storedEvent, ...changes, lines, deleted: false });
}

/** Also brings the event's sales and unsent drafts in line with `status`, changed or not. */
export async function setEventStatus(db, id, status) {
  const storedEvent = await getEvent(db, id);
  const isIssued = storedEvent.status === 'draft' && status === 'quoted';
  const event = await writeEvent(db, {
    ...(isIssued ? clearExpiredValidity(db, storedEvent) : storedEvent),
    status,
    deleted: false,
  });
  if (!isDoneEvent(event)) await deleteEventSales(db, id);
  if (!isOpenEvent(event)) await deleteDraftOrders(db, id);
  return event;
}

/** Locks every line again, at today's price. */
export async function updateEventPrices(db, id) {
  const event = clearExpiredValidity(db, await getEvent(db, id));
  return writeEvent(db, { ...event, lines: event.lines.map(unlockLine) });
}

/** Deletes the event with its sales and unsent drafts. `restoreEvent` takes the result. */
export async function deleteEvent(db, id) {
  await deleteRecords(db, 'event', [id]);
  await deleteEventSales(db, id);
  return { id, draftOrders: await deleteDraftOrders(db, id) };
}

export async function restoreEvent(db, { id, draftOrders }) {
  await saveEvent(db, { id });
  await restoreDraftOrders(db, draftOrders);
}

import { shiftDate } from './calendar';
import { indexById } from './collections';
import { isFee, isLineLocked, lockLine, unlockLine } from './quote';
import { calculateQuoteTotals } from './quoteTotals';
import { roundMoney } from './rounding';

export const QUOTE_VALIDITY_DAY_COUNT = 30;

/** In order. An event can also be `cancelled`, at any step before `done`. */
export const EVENT_STEPS = ['draft', 'quoted', 'booked', 'done'];

export const EMPTY_EVENT = {
  name: '',
  client: '',
  date: null,
  venue: '',
  notes: '',
  status: 'draft',
  discountKind: 'percent',
  discountValue: 0,
  validUntil: null,
  lines: [],
};

/** @returns {import('./quote').EventLine} An unlocked line: a fee, unless `fields` say otherwise. */
export function buildEventLine(fields) {
  return {
    compositionId: null,
    qty: 1,
    unitPriceHT: null,
    vatRate: null,
    quotedUnitCostHT: null,
    ...fields,
  };
}

export function isOpenEvent({ deleted, status }) {
  return !deleted && status !== 'done' && status !== 'cancelled';
}

export function isDoneEvent({ deleted, status }) {
  return !deleted && status === 'done';
}

export function isQuoteExpired({ status, validUntil }, today) {
  return status === 'quoted' && validUntil !== null && validUntil < today;
}

/** The status that a cancelled event returns to. It keeps the prices that it had locked. */
export function getResumedStatus({ lines }) {
  return lines.some(isLineLocked) ? 'quoted' : 'draft';
}

/** Returns an unsaved draft with the same lines. */
export function copyEvent(event, name) {
  const lines = event.lines.map(unlockLine);
  return {
    ...event,
    id: undefined,
    deleted: false,
    name,
    status: 'draft',
    validUntil: null,
    lines,
  };
}

/** A quote does not stay valid beyond an event that is still to come. */
function getDefaultValidity({ date }, today) {
  const validUntil = shiftDate(today, QUOTE_VALIDITY_DAY_COUNT);
  return date >= today && date < validUntil ? date : validUntil;
}

/** Returns `event` with the locks that its status calls for. A cancelled one keeps its own. */
export function applyPriceLocks(costing, event, today) {
  if (event.status === 'cancelled') return event;
  if (event.status === 'draft') return { ...event, lines: event.lines.map(unlockLine) };
  return {
    ...event,
    validUntil: event.validUntil ?? getDefaultValidity(event, today),
    lines: event.lines.map((line) => lockLine(costing, line)),
  };
}

/** A form edits only the quantity of a composition, whose price may have locked since it opened. */
export function mergeEditedLines(storedLines, editedLines) {
  const storedLinesById = indexById(storedLines);
  return editedLines.map((line) =>
    isFee(line) ? line : { ...(storedLinesById.get(line.id) ?? line), qty: line.qty },
  );
}

/**
 * An event and its sales are separate records, so a merge of two devices can leave them at odds.
 * @param {{saleCount: number, totalTTC: number}} [sales] The event's sales that are not deleted.
 * @returns {'unexpectedSales' | 'differentSales' | null}
 */
export function findSalesConflict(event, currency, sales = { saleCount: 0, totalTTC: 0 }) {
  const { saleCount, totalTTC } = sales;
  if (!isDoneEvent(event)) return saleCount > 0 ? 'unexpectedSales' : null;
  const isMatch =
    saleCount === event.lines.length &&
    roundMoney(totalTTC) === calculateQuoteTotals(event, currency).totalTTC;
  return isMatch ? null : 'differentSales';
}

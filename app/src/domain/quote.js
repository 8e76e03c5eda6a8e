import { getMoneyDecimals } from '../constants/currencies';
import { AppError } from './AppError';
import { sumBy } from './collections';
import { getMarginPct } from './pricing';
import { calculateQuoteTotals } from './quoteTotals';
import { roundMoney, roundTo } from './rounding';
import { getVatRate } from './tax';

/** @typedef {import('../api/schema').components['schemas']['EventLine']} EventLine */

/**
 * An EventLine with no null price. Its costs include labour.
 * @typedef {EventLine & {
 *   name: string,
 *   composition?: object,
 *   pricing: import('./costing').Pricing | null,
 *   unitCostHT: number,
 *   isUnpriced: boolean,
 * }} QuoteLine `isUnpriced` means that its composition reaches a cycle or has not synced yet.
 */

export function isFee(line) {
  return line.compositionId === null;
}

/** A line's `quotedUnitCostHT` is set exactly when its price is locked. */
export function isLineLocked(line) {
  return line.quotedUnitCostHT !== null;
}

export function unlockLine(line) {
  if (isFee(line)) return { ...line, quotedUnitCostHT: null };
  return { ...line, unitPriceHT: null, vatRate: null, quotedUnitCostHT: null };
}

function getCurrentPrice(line, pricing, settings) {
  const priceHT = isFee(line) ? line.unitPriceHT : (pricing?.priceHT ?? 0);
  return {
    unitPriceHT: roundTo(priceHT, getMoneyDecimals(settings.currency)),
    vatRate: getVatRate(settings, isFee(line) ? line.vatRate : pricing?.vatRate),
    quotedUnitCostHT: pricing?.totalCost ?? 0,
  };
}

/** @returns {QuoteLine} */
function priceEventLine(costing, line) {
  const composition = costing.compositionsById.get(line.compositionId);
  const pricing = composition ? costing.priceComposition(composition) : null;
  return {
    ...line,
    ...(!isLineLocked(line) && getCurrentPrice(line, pricing, costing.settings)),
    name: composition?.name ?? line.label,
    composition,
    pricing,
    unitCostHT: pricing?.totalCost ?? line.quotedUnitCostHT ?? 0,
    isUnpriced: !isFee(line) && !pricing,
  };
}

function calculateMargin(totalHT, costHT) {
  return { amount: totalHT - costHT, pct: getMarginPct(totalHT - costHT, totalHT) };
}

/** Prices an event, saved or not: locked lines as quoted, the others from today's catalogue. */
export function buildQuote(costing, event) {
  const lines = event.lines.map((line) => priceEventLine(costing, line));
  const totals = calculateQuoteTotals({ ...event, lines }, costing.settings.currency);
  const quotedCostHT = sumBy(lines, (line) => line.qty * line.quotedUnitCostHT);
  const currentCostHT = sumBy(lines, (line) => line.qty * line.unitCostHT);
  return {
    ...totals,
    quotedMargin: calculateMargin(totals.totalHT, quotedCostHT),
    currentMargin: calculateMargin(totals.totalHT, currentCostHT),
  };
}

/** Returns the quote that "Update prices" would give, or null if it would change nothing. */
export function buildUpdatedQuote(costing, event) {
  const quote = buildQuote(costing, event);
  const updatedQuote = buildQuote(costing, { ...event, lines: event.lines.map(unlockLine) });
  const hasChanged = ['unitPriceHT', 'vatRate', 'quotedUnitCostHT'].some((field) =>
    quote.lines.some(
      (line, index) => roundMoney(line[field]) !== roundMoney(updatedQuote.lines[index][field]),
    ),
  );
  return hasChanged ? updatedQuote : null;
}

/** @throws {AppError} `event_line_unpriced` if one of `quoteLines` has no recipe to price. */
export function assertLinesPriced(quoteLines) {
  const line = quoteLines.find(({ isUnpriced }) => isUnpriced);
  if (!line) return;
  const message = `composition ${line.compositionId} is missing or reaches a cycle`;
  throw new AppError('event_line_unpriced', message, { name: line.name });
}

/** Returns `line` locked at today's price, unless it is locked already. */
export function lockLine(costing, line) {
  if (isLineLocked(line)) return line;
  const quoteLine = priceEventLine(costing, line);
  assertLinesPriced([quoteLine]);
  const { name: label, unitPriceHT, vatRate, quotedUnitCostHT } = quoteLine;
  return { ...line, label, unitPriceHT, vatRate, quotedUnitCostHT };
}

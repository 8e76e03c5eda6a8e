import { parseDate } from './calendar';
import { sumBy } from './collections';
import { deriveId } from './deriveId';

const DEFAULT_TIME = '12:00';

/**
 * Returns `getNextSaleId(row)`, which derives an id from the row and from the number of identical
 * rows that it was given before.
 */
export function createSaleIdGenerator() {
  const occurrenceCounts = new Map();
  return function getNextSaleId({ date, name, qty, totalTTC }) {
    const key = `${date} ${qty} ${totalTTC} ${name}`;
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return deriveId('sale', date, name, qty, totalTTC, occurrenceIndex);
  };
}

/** Returns when a till row moved stock, in epoch milliseconds, and never later than `now`. */
export function getRowTime({ date, time = DEFAULT_TIME }, now) {
  const [hour, minute] = time.split(':').map(Number);
  return Math.min(parseDate(date, hour, minute).getTime(), now);
}

/** Returns the sorted distinct `dates` of till rows, their `saleCount` and their `totalTTC`. */
export function summarizeRows(rows) {
  return {
    dates: [...new Set(rows.map((row) => row.date))].sort(),
    saleCount: rows.length,
    totalTTC: sumBy(rows, (row) => row.totalTTC),
  };
}

import { add } from 'date-fns/add';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { parseDate, shiftDate, toDateString } from './calendar';

/**
 * @typedef {object} Period
 * @property {'week' | 'month' | 'quarter' | 'year'} kind
 * @property {string} start The first date.
 * @property {string} end The last date.
 */

const PERIOD_KINDS = {
  week: { getStart: startOfWeek, duration: { weeks: 1 } },
  month: { getStart: startOfMonth, duration: { months: 1 } },
  quarter: { getStart: startOfQuarter, duration: { months: 3 } },
  year: { getStart: startOfYear, duration: { years: 1 } },
};

/**
 * Returns the period that contains `date`.
 * @param {number} weekStartsOn The country's first weekday, 0 being Sunday.
 * @returns {Period}
 */
export function getPeriod(kind, date, weekStartsOn) {
  const { getStart, duration } = PERIOD_KINDS[kind];
  const start = getStart(parseDate(date), { weekStartsOn });
  const nextStart = toDateString(add(start, duration));
  return { kind, start: toDateString(start), end: shiftDate(nextStart, -1) };
}

export function getPreviousPeriod({ kind, start }) {
  return getPeriod(kind, shiftDate(start, -1), parseDate(start).getDay());
}

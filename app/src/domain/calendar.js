// A calendar date is a `YYYY-MM-DD` string in the device's time zone. Strings compare in date order.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** Returns the Date at `hour` local time on `date`. */
export function parseDate(date, hour = 0, minute = 0, second = 0) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, hour, minute, second);
}

/** @param {Date | number} time A Date, or epoch milliseconds. */
export function toDateString(time) {
  const date = new Date(time);
  const pad = (value, length) => String(value).padStart(length, '0');
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1, 2)}-${pad(date.getDate(), 2)}`;
}

export function shiftDate(date, dayCount) {
  return toDateString(addDays(parseDate(date), dayCount));
}

/** Counts the days from `start` to `end`, both included. */
export function countDays(start, end) {
  return differenceInCalendarDays(parseDate(end), parseDate(start)) + 1;
}

/** Returns the month of `date`, from 1 to 12. */
export function getMonthNumber(date) {
  return Number(date.slice(5, 7));
}

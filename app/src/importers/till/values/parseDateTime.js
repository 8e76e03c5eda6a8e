import { findMonthNumber } from '../../monthNames';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'];

const MAX_TEXT_LENGTH = 80;
const MIN_YEAR = 1990;
const MAX_YEAR = 2099;
const DAY_MILLISECONDS = 86_400_000;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

const TIME =
  /(?:^|[\sT,])(\d{1,2}) ?[:h] ?(\d\d)(?::\d\d(?:[.,]\d+)?| min(?: \d\d s)?)?\s*(?:([ap])\.? ?m\b\.?)?(?:\s*(?:Z|UTC|GMT)?\s*[-+]\d\d?:?(?:\d\d)?(?![-/.\d])|Z)?/i;
const NUMERIC_DATE = /^(?:\D*[\s,'])?(\d{1,4})[-/. ] ?(\d\d?)[-/. ] ?(\d{1,4})(?:[\s,]\D*)?$/;
const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)$/;
// Days since 1900, as a spreadsheet writes a date that lost its format.
const SERIAL_DATE = /^[45]\d{4}([.,]\d+)?$/;

function padNumber(value) {
  return String(value).padStart(2, '0');
}

function formatDate(yearDigits, monthDigits, dayDigits) {
  if (yearDigits.length !== 2 && yearDigits.length !== 4) return null;
  const year = Number(yearDigits) + (yearDigits.length === 2 ? 2000 : 0);
  const month = Number(monthDigits);
  const day = Number(dayDigits);
  if (year < MIN_YEAR || year > MAX_YEAR || month < 1 || month > 12 || day < 1) return null;
  if (day > 28 && day > new Date(Date.UTC(year, month, 0)).getUTCDate()) return null;
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}

function formatTime(hourDigits, minuteDigits, meridiem) {
  let hour = Number(hourDigits);
  if (meridiem && hour <= 12) hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  return hour < 24 && Number(minuteDigits) < 60 ? `${padNumber(hour)}:${minuteDigits}` : null;
}

function parseNumericDate([, first, second, third], dateOrder) {
  if (first.length === 4 || dateOrder === 'yearFirst') return formatDate(first, second, third);
  if (dateOrder === 'monthFirst') return formatDate(third, first, second);
  return formatDate(third, second, first);
}

function parseNamedDate(text) {
  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length !== 2) return null;
  // The last month word wins, because "mar." is also Tuesday.
  const words = text.match(/[a-zà-ÿ\u0300-\u036f]{3,}/gi) ?? [];
  const month = words.map(findMonthNumber).filter(Boolean).pop();
  if (!month) return null;
  const [day, year] = numbers[0].length === 4 ? [numbers[1], numbers[0]] : numbers;
  return formatDate(year, month, day);
}

function parseSerialDate(text) {
  const seconds = Math.round(Number(text.replace(',', '.')) * 86_400);
  const isoText = new Date(SERIAL_EPOCH + seconds * 1000).toISOString();
  const hasTime = (seconds * 1000) % DAY_MILLISECONDS !== 0;
  return { date: isoText.slice(0, 10), time: hasTime ? isoText.slice(11, 16) : null };
}

/** Returns the text of `cell` without its time and UTC offset. */
export function removeTime(cell) {
  return String(cell).replace(TIME, ' ').trim();
}

/** @returns {string | null} `HH:mm`. */
export function parseTime(cell) {
  const match = cell === '' ? null : TIME.exec(cell);
  return match && formatTime(match[1], match[2], match[3]);
}

/** @returns {string | null} `YYYY-MM-DD`, for the result of `removeTime`. */
export function parseDateText(text, dateOrder) {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const match = NUMERIC_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  return match ? parseNumericDate(match, dateOrder) : parseNamedDate(text);
}

/**
 * Returns a parser that reads dates and times as written, with no time zone conversion. It parses
 * each distinct day once.
 * @param {import('..').Mapping['dateOrder']} dateOrder Applies to dates such as 03/04/26.
 * @returns {(cell: import('..').Cell) => { date: string, time: string | null } | null}
 */
export function createDateTimeParser(dateOrder) {
  const dateByText = new Map();
  return function parseCell(cell) {
    if (SERIAL_DATE.test(cell)) return parseSerialDate(String(cell));
    const text = removeTime(cell);
    if (!dateByText.has(text)) dateByText.set(text, parseDateText(text, dateOrder));
    const date = dateByText.get(text);
    return date === null ? null : { date, time: parseTime(cell) };
  };
}

export function parseDateTime(cell, dateOrder) {
  return createDateTimeParser(dateOrder)(cell);
}

/** Whether `cell` is a date in some order. A bare number is not, since it may be an identifier. */
export function isDate(cell) {
  if (typeof cell === 'number' || !/\d/.test(cell) || /^\d+([.,]\d+)?$/.test(cell)) return false;
  const text = removeTime(cell);
  return DATE_ORDERS.some((dateOrder) => parseDateText(text, dateOrder) !== null);
}

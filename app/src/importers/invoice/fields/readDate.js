import { isExists } from 'date-fns/isExists';
import { toDateString } from '../../../domain/calendar';
import { findMonthNumber } from '../../monthNames';
import { findBest } from '../layout/geometry';
import { matchAnyWord } from '../vocabulary';
import { listLabels, scoreLabels } from './labels';

const MONTH_FIRST_COUNTRIES = ['US', 'PH'];
const DATE = new RegExp(
  [
    '\\b(20\\d\\d)[-/.](\\d\\d)[-/.](\\d\\d)\\b',
    '\\b(\\d\\d?) ?[-/.] ?(\\d\\d?) ?[-/.] ?((?:20)?\\d\\d)\\b',
    '\\b(\\d\\d?)(?:er|st|nd|rd|th|\\.)?[ -]?([a-z]{3,9})[.,]?[ -]?((?:20)?\\d\\d)\\b',
    '\\b([a-z]{3,9})\\.? (\\d\\d?)(?:st|nd|rd|th)?,? ?(20\\d\\d)\\b',
  ].join('|'),
  'g',
);
const LABEL_SCORES = [
  [matchAnyWord('echeance due fallig[a-z]* zahlbar verval[a-z]* payable limite avant until'), -3],
  [matchAnyWord('factur[a-z]* invoice rechnung[a-z]* factuur[a-z]* issued? emission tax_point'), 3],
  [
    matchAnyWord('livr[a-z]* deliver[a-z]* ship[a-z]* liefer[a-z]* order commande bestell[a-z]*'),
    -1,
  ],
  [matchAnyWord('date datum le du'), 2],
];

function createDate(year, month, day) {
  const fullYear = Number(year.length === 2 ? `20${year}` : year);
  if (!month || !isExists(fullYear, month - 1, Number(day))) return null;
  return toDateString(new Date(fullYear, month - 1, Number(day)));
}

function convertMatch(match, isMonthFirst) {
  const [first, second, third] = match.slice(1).filter(Boolean);
  if (/^[a-z]/.test(first)) return createDate(third, findMonthNumber(first), second);
  if (/^[a-z]/.test(second)) return createDate(third, findMonthNumber(second), first);
  if (first.length === 4) return createDate(first, Number(second), third);
  const dayFirst = createDate(third, Number(second), first);
  const monthFirst = createDate(third, Number(first), second);
  return isMonthFirst ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
}

/**
 * Reads the date of issue, in preference to the dates of order and delivery, and never the due date.
 *
 * @returns {string | null} `YYYY-MM-DD`.
 */
export function readDate(rows, country) {
  const isMonthFirst = MONTH_FIRST_COUNTRIES.includes(country);
  const candidates = rows.flatMap((row, rowIndex) =>
    row.cells.flatMap((cell) =>
      [...cell.key.matchAll(DATE)].map((match) => {
        const textBefore = cell.key.slice(0, match.index).replace(/.*\d/, '');
        const score = scoreLabels(listLabels(rows, rowIndex, cell, textBefore), LABEL_SCORES);
        return { date: convertMatch(match, isMonthFirst), score };
      }),
    ),
  );
  const usable = candidates.filter(({ date, score }) => date && score >= -1);
  return findBest(usable, ({ score }) => score)?.date ?? null;
}

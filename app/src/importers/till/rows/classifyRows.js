import { normalizeText } from '../../../domain/searchText';
import { listRoleColumns } from '../mapping/columnRoles';
import { compileWords, joinWords } from '../values/compileWords';
import { getCell } from '../values/getCell';
import { createStatusReader } from './createStatusReader';
import { groupOrders } from './groupOrders';

const TOTAL_WORDS = `total totals totaux subtotal* *summe summen gesamt gesamtbetrag insgesamt
  *totaal totale totali totales sum somme cumul`;
const QUALIFIER_WORDS = `grand sub sous general generale geral daily day jour journee journalier mois
  month monthly week semaine periode period ticket receipt order commande sales ventes ttc ht net
  brut netto brutto gross tag monat dag dia giorno for of the du de des la le del`;
const TOTAL_WORD = compileWords(TOTAL_WORDS);
// "Total du jour" is a totals row; "Total Look Blanc" is a product.
const TOTAL_LABEL = new RegExp(
  `^(?:${joinWords(`${TOTAL_WORDS} ${QUALIFIER_WORDS}`)}(?![a-z])[^a-z]*)+$`,
);
const DATE_DIGITS = /\d\D+\d|\d{5}/;
const TOTAL_HINT = /tota|sum|somme|gesamt|cumul/i;

function hasTotalWord(cell) {
  return TOTAL_HINT.test(cell) && TOTAL_WORD.test(normalizeText(cell));
}

function isTotalsRow(row, columns) {
  const name = getCell(row, columns.name);
  if (hasTotalWord(name) && TOTAL_LABEL.test(normalizeText(name))) return true;
  const dateCell = getCell(row, columns.date);
  if (hasTotalWord(dateCell)) return true;
  const lacksIdentity = name === '' || (dateCell === '' && getCell(row, columns.orderId) === '');
  return lacksIdentity && row.cells.some(hasTotalWord);
}

// A title, a footer, a repeated header or the summary of a page.
function isAnnotation(row, header, columns) {
  const dateCell = getCell(row, columns.date);
  if (dateCell !== '' && dateCell === header[columns.date]) return true;
  if (getCell(row, columns.name) === '' && !/\d/.test(dateCell)) return true;
  return row.cells.filter((cell) => cell !== '').length === 1;
}

/** Returns the totals row below the last dated sale, and whatever follows it. */
function listTrailerRows({ header, rows }, columns) {
  let trailerStart = rows.length;
  for (let index = rows.length - 1; index >= 0; index -= 1) {
    const row = rows[index];
    if (isTotalsRow(row, columns)) trailerStart = index;
    else if (DATE_DIGITS.test(getCell(row, columns.date)) && !isAnnotation(row, header, columns))
      break;
  }
  return new Set(rows.slice(trailerStart));
}

/**
 * Separates the item lines from the rows that record no sale.
 * @returns {{
 *   orders: Array<{ rows: object[], entries: Array<{ row: object, status: string | null }> }>,
 *   skippedEntries: Array<{ row: object, reason: string }>,
 * }} An order's `rows` include its skipped rows, which may hold its date and discount.
 */
export function classifyRows(table, mapping) {
  const { columns } = mapping;
  const skippedEntries = [];
  const trailerRows = listTrailerRows(table, columns);
  const rows = table.rows.filter((row) => {
    let reason = null;
    if (trailerRows.has(row) || isTotalsRow(row, columns)) reason = 'totals';
    else if (isAnnotation(row, table.header, columns)) reason = 'not_an_item';
    if (reason) skippedEntries.push({ row, reason });
    return !reason;
  });

  const groups = groupOrders(rows, columns);
  const statusIndexes = listRoleColumns(mapping, 'status');
  const readStatus = createStatusReader({ header: table.header, rows }, groups, statusIndexes);
  const orders = groups.map((orderRows) => {
    const entries = [];
    for (const row of orderRows) {
      const status = readStatus(row, orderRows);
      if (status === 'cancelled') skippedEntries.push({ row, reason: 'cancelled' });
      else if (status === 'notAnItem') skippedEntries.push({ row, reason: 'not_an_item' });
      else entries.push({ row, status });
    }
    return { rows: orderRows, entries };
  });
  return { orders, skippedEntries };
}

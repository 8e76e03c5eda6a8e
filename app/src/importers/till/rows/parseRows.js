import { AppError } from '../../../domain/AppError';
import { roundMoney } from '../../../domain/rounding';
import { MAX_MAGNITUDE } from '../limits';
import { listMissingRoles } from '../mapping/columnRoles';
import { getCell } from '../values/getCell';
import { classifyRows } from './classifyRows';
import { createLineReader, createRejection } from './createLineReader';
import { deriveVatRates } from './deriveVatRates';
import { findDayRows } from './findDayRows';
import { priceOrder } from './priceOrder';

/**
 * @typedef {{ line: number, sheetName?: string }} Position
 * @typedef {Position & { date: string, time?: string, name: string, qty: number,
 *   totalTTC: number, vatRate?: number }} SaleRow `time` is `HH:mm`.
 */

// A nameless row is a receipt's summary when it has no amount of its own, or that of the others.
function isReceiptSummary(result, results, columns) {
  if (results.length === 1 || getCell(result.row, columns.name) !== '') return false;
  const namedResults = results.filter(({ row }) => getCell(row, columns.name) !== '');
  if (namedResults.length === 0) return false;
  if (result.reason) return result.value === '';
  if (result.isNegative && !namedResults.every(({ isNegative }) => isNegative)) return false;
  const namedAmount = namedResults.reduce((sum, { amount = 0 }) => sum + amount, 0);
  const hasQuantity = getCell(result.row, columns.qty) !== '';
  return !hasQuantity || Math.abs(result.amount - namedAmount) < 0.011;
}

// A nameless sale outside any receipt may be a subtotal, so the user is told.
function rejectNamelessSale(result, columns) {
  const isNamelessSale = result.name === '' && !result.isNegative;
  return isNamelessSale && getCell(result.row, columns.orderId) === ''
    ? createRejection(result.row, 'missing_name', columns.name)
    : result;
}

function findSkipReason({ line, total }, hasRefundRows) {
  if (line.qty === 0 && total === 0) return 'not_an_item';
  if (line.isNegative) return null;
  if (line.qty === 0 && line.name === '') return 'not_an_item';
  if (line.status === 'reversal') return 'cancelled';
  // Where refunds have rows of their own, those rows offset the sale.
  return line.status === 'refunded' && !hasRefundRows ? 'refunded' : null;
}

function getPosition({ line, sheetName }) {
  return sheetName === undefined ? { line } : { line, sheetName };
}

function buildSaleRow({ line, total }, vatRate) {
  const sign = line.isNegative ? -1 : 1;
  const saleRow = getPosition(line.row);
  saleRow.date = line.date;
  if (line.time !== null) saleRow.time = line.time;
  saleRow.name = line.name;
  saleRow.qty = sign * line.qty + 0;
  saleRow.totalTTC = roundMoney(sign * total);
  if (vatRate !== undefined) saleRow.vatRate = vatRate;
  return saleRow;
}

/** @returns {Map<import('..').Row, object>} A priced line, a rejection or `{ skipReason }`. */
function readOutcomes(table, mapping) {
  const { columns } = mapping;
  const { orders, skippedEntries } = classifyRows(table, mapping);
  const outcomeByRow = new Map(
    skippedEntries.map(({ row, reason }) => [row, { skipReason: reason }]),
  );
  const readLine = createLineReader(table, mapping);
  const firstRows = orders.map(({ rows }) => rows[0]);
  const dayRowByRow = findDayRows(firstRows, columns);
  for (const { rows, entries } of orders) {
    const results = entries.map((entry) => readLine(entry, dayRowByRow.get(rows[0]) ?? rows[0]));
    const lines = [];
    let hasRejectedLine = false;
    for (const result of results) {
      const checkedResult = rejectNamelessSale(result, columns);
      if (isReceiptSummary(result, results, columns)) {
        outcomeByRow.set(result.row, { skipReason: 'totals' });
      } else if (checkedResult.reason) {
        outcomeByRow.set(result.row, checkedResult);
        hasRejectedLine = true;
      } else lines.push(result);
    }
    priceOrder(lines, { rows, hasRejectedLine }, mapping).forEach((outcome, index) => {
      const { row } = lines[index];
      const isTooLarge = outcome.total > MAX_MAGNITUDE;
      outcomeByRow.set(
        row,
        isTooLarge ? createRejection(row, 'invalid_tax', columns.tax) : outcome,
      );
    });
  }
  return outcomeByRow;
}

/**
 * Every row of `table` ends in exactly one of the three lists, in file order.
 * @param {import('..').Table} table
 * @param {import('..').Mapping} mapping
 * @returns {{
 *   rows: SaleRow[],
 *   rejectedRows: Array<Position & { reason: string, value: string }>,
 *   skippedRows: Array<Position & { reason: string }>,
 * }} The reasons are listed in docs/till-import.md.
 * @throws {AppError} `till_missing_columns` when `listMissingRoles(mapping)` is not empty.
 */
export function parseRows(table, mapping) {
  const roles = listMissingRoles(mapping);
  if (roles.length > 0) {
    throw new AppError('till_missing_columns', `No column for: ${roles.join(', ')}`, { roles });
  }

  const outcomeByRow = readOutcomes(table, mapping);
  const pricedLines = [...outcomeByRow.values()].filter(({ line }) => line);
  const hasRefundRows = pricedLines.some(({ line }) => line.isNegative);
  const derivedRates = deriveVatRates(pricedLines);

  const result = { rows: [], rejectedRows: [], skippedRows: [] };
  for (const row of table.rows) {
    const outcome = outcomeByRow.get(row);
    const skipReason = outcome.line ? findSkipReason(outcome, hasRefundRows) : outcome.skipReason;
    if (skipReason) result.skippedRows.push({ ...getPosition(row), reason: skipReason });
    else if (outcome.line)
      result.rows.push(buildSaleRow(outcome, outcome.vatRate ?? derivedRates.get(outcome)));
    else
      result.rejectedRows.push({
        ...getPosition(row),
        reason: outcome.reason,
        value: outcome.value,
      });
  }
  return result;
}

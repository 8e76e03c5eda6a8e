import { MAX_MAGNITUDE, MAX_NAME_LENGTH } from '../limits';
import { listRoleColumns } from '../mapping/columnRoles';
import { getCell } from '../values/getCell';
import { createDateTimeParser, parseTime } from '../values/parseDateTime';
import { parseNumber } from '../values/parseNumber';
import { readDiscount, readPercent, sumMagnitudes } from './readAdjustments';
import { createQuantityReader } from './readQuantity';

/**
 * @typedef {object} Line One row, before its order's discount and tax. Its numbers are magnitudes.
 * @property {import('..').Row} row
 * @property {string | null} status
 * @property {string} date
 * @property {string | null} time
 * @property {string} name
 * @property {boolean} isNegative
 * @property {number} qty
 * @property {number} amount Before `discount`.
 * @property {number} discount
 * @property {number} [tax]
 * @property {number} [vatRate]
 *
 * @typedef {{ row: import('..').Row, reason: string, value: string }} Rejection
 */

function cleanName(cell) {
  return String(cell)
    .replace(/[\0-\x1f]+/g, ' ')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

export function createRejection(row, reason, columnIndex) {
  return { row, reason, value: String(getCell(row, columnIndex)) };
}

/**
 * @returns {(entry: object, defaultDateRow: import('..').Row) => Line | Rejection} A row with a
 *   blank date takes that of `defaultDateRow`.
 */
export function createLineReader(table, mapping) {
  const { columns, dateOrder, decimalMark, isTaxAdded } = mapping;
  const readQuantity = createQuantityReader(table, mapping);
  const parseDateTime = createDateTimeParser(dateOrder);
  const amountIndex = columns.total ?? columns.unitPrice;
  const taxIndexes = listRoleColumns(mapping, 'tax');
  const columnCount = table.header.length;

  return function readLine({ row, status }, defaultDateRow) {
    // An unquoted delimiter shifts the cells after it into the wrong columns.
    if (row.sheetName === undefined && row.cells.slice(columnCount).some(Boolean)) {
      return createRejection(row, 'too_many_cells', columnCount);
    }
    const dateRow = getCell(row, columns.date) === '' ? defaultDateRow : row;
    const dateTime = parseDateTime(getCell(dateRow, columns.date));
    if (!dateTime) return createRejection(row, 'invalid_date', columns.date);

    const qty = readQuantity(row);
    if (qty === null || Math.abs(qty) > MAX_MAGNITUDE) {
      return createRejection(row, 'invalid_quantity', columns.qty);
    }
    const value = parseNumber(getCell(row, amountIndex), decimalMark);
    const amount = Math.abs(columns.total === null ? value * qty : value);
    if (value === null || amount > MAX_MAGNITUDE) {
      return createRejection(row, 'invalid_amount', amountIndex);
    }
    const discount = readDiscount(row, amount, mapping);
    if (discount === null) {
      return createRejection(row, 'invalid_discount', columns.discount ?? columns.discountPercent);
    }
    // Where the amount includes tax, an unreadable tax only leaves the rate unknown.
    const tax = sumMagnitudes(row, taxIndexes, decimalMark);
    const vatRate = readPercent(row, columns.vatRate);
    if (isTaxAdded && (tax === null || (tax === undefined && vatRate === null))) {
      return createRejection(row, 'invalid_tax', tax === null ? columns.tax : columns.vatRate);
    }

    return {
      row,
      status,
      date: dateTime.date,
      time: parseTime(getCell(dateRow, columns.time)) ?? dateTime.time,
      name: cleanName(getCell(row, columns.name)),
      isNegative: status === 'refund' || qty < 0 || value < 0,
      qty: Math.abs(qty),
      amount,
      discount,
      tax: tax ?? undefined,
      vatRate: vatRate ?? undefined,
    };
  };
}

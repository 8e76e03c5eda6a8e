import { getCell } from '../values/getCell';
import { parseNumber, parsePercent } from '../values/parseNumber';

// A dash is a spreadsheet's accounting format for zero.
const NO_VALUE = /^[\s€$£]*[-–—]?[\s€$£]*$/;

function isBlank(cell) {
  return cell === '' || NO_VALUE.test(cell);
}

/** Returns the magnitude of a tax or discount: undefined when blank, and null when invalid. */
export function sumMagnitudes(row, columnIndexes, decimalMark) {
  let sum;
  for (const index of columnIndexes) {
    const cell = getCell(row, index);
    if (isBlank(cell)) continue;
    const value = parseNumber(cell, decimalMark);
    if (value === null) return null;
    sum = (sum ?? 0) + Math.abs(value);
  }
  return sum;
}

/** Returns a rate from 0 to 100: undefined when blank, and null when invalid. */
export function readPercent(row, columnIndex) {
  const cell = getCell(row, columnIndex);
  if (isBlank(cell)) return undefined;
  const percent = parsePercent(cell);
  return percent === null || Math.abs(percent) > 100 ? null : Math.abs(percent);
}

/** Returns the discount on a line of `amount`, or null when it is invalid. */
export function readDiscount(row, amount, { columns, decimalMark }) {
  if (columns.discount === null && columns.discountPercent === null) return 0;
  const isPercentCell = /%/.test(getCell(row, columns.discount));
  const percent = readPercent(row, isPercentCell ? columns.discount : columns.discountPercent);
  const fixedAmount = isPercentCell ? 0 : sumMagnitudes(row, [columns.discount], decimalMark);
  if (percent === null || fixedAmount === null) return null;
  const discount = (fixedAmount ?? 0) + (amount * (percent ?? 0)) / 100;
  return discount > amount + 0.005 ? null : discount;
}

import { classifyRows } from '../rows/classifyRows';
import { createQuantityReader } from '../rows/readQuantity';
import { getCell } from '../values/getCell';
import { parseNumber, parsePercent } from '../values/parseNumber';

/**
 * @typedef {object} SampleLine An item line, with the sign removed from its numbers.
 * @property {string} name
 * @property {number} qty
 * @property {Array<number | null>} values By column index; null for a blank or invalid cell.
 */

const MIN_AGREEMENT = 0.8;

/** @returns {SampleLine[][]} The item lines of each order. */
export function sampleOrders(table, mapping, moneyColumns) {
  const readQuantity = createQuantityReader(table, mapping);

  function readLine({ row }) {
    const values = [];
    for (const { index, kind } of moneyColumns) {
      const cell = getCell(row, index);
      const isPercent = kind === 'rate' || kind === 'discountPercent';
      const value = isPercent ? parsePercent(cell) : parseNumber(cell, mapping.decimalMark);
      values[index] = value === null ? null : Math.abs(value);
    }
    const name = getCell(row, mapping.columns.name);
    return { name, qty: Math.abs(readQuantity(row) ?? 1), values };
  }

  return classifyRows(table, mapping)
    .orders.map(({ entries }) => entries.map(readLine).filter(({ name }) => name !== ''))
    .filter((lines) => lines.length > 0);
}

export function hasValue(line, column) {
  return line.values[column.index] !== null;
}

/** Returns the line's number in `column`, or 0 when either is absent. */
export function getValue(line, column) {
  return column ? (line.values[column.index] ?? 0) : 0;
}

export function sumValues(line, columns) {
  return columns.reduce((sum, column) => sum + getValue(line, column), 0);
}

/** Compares amounts that result from `roundingCount` roundings to the cent. */
export function isClose(left, right, roundingCount = 2) {
  return Math.abs(left - right) <= 0.0051 * roundingCount;
}

/** Whether `predicate` is true for nearly all of `lines`, of which there is at least one. */
export function holdsForMost(lines, predicate) {
  let allowedFailureCount = lines.length * (1 - MIN_AGREEMENT) + 1e-9;
  for (const line of lines) {
    if (!predicate(line)) allowedFailureCount -= 1;
    if (allowedFailureCount < 0) return false;
  }
  return lines.length > 0;
}

import { getCell } from '../values/getCell';
import { describeHeader } from './describeHeader';

const LEADING_ROW_COUNT = 600;
const WINDOW_RADIUS = 50;

/**
 * Returns the rows from which columns are proposed: the first ones, and those around the first
 * discount, which alone show whether the amounts reflect it.
 */
export function selectSampleRows({ header, rows }) {
  const discountRowIndexes = header
    .map((label, index) =>
      describeHeader(label).tags.has('discount')
        ? rows.findIndex((row) => /[1-9]/.test(getCell(row, index)))
        : -1,
    )
    .filter((rowIndex) => rowIndex >= 0);
  return rows.filter(
    (row, index) =>
      index < LEADING_ROW_COUNT ||
      discountRowIndexes.some((rowIndex) => Math.abs(rowIndex - index) <= WINDOW_RADIUS),
  );
}

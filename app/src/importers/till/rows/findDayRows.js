import { getCell } from '../values/getCell';

const MIN_UNDATED_SHARE = 0.25;

// A date that repeats, or a rare blank, shows that each row should have had its own date.
function isDatedOncePerDay(dateCells) {
  const filledCells = dateCells.filter((cell) => cell !== '');
  const undatedCount = dateCells.length - filledCells.length;
  return (
    undatedCount > 1 &&
    undatedCount >= MIN_UNDATED_SHARE * dateCells.length &&
    new Set(filledCells).size === filledCells.length
  );
}

/**
 * A hand-kept sheet may write the date on the first sale of each day only.
 * @param {import('..').Row[]} rows The rows that are neither totals nor annotations.
 * @returns {Map<import('..').Row, import('..').Row>} The first row of each row's day. Empty for
 *   any other kind of file.
 */
export function findDayRows(rows, columns) {
  const dayRowByRow = new Map();
  const dateCells = rows.map((row) => getCell(row, columns.date));
  if (columns.orderId !== null || !isDatedOncePerDay(dateCells)) return dayRowByRow;

  let dayRow = rows[0];
  rows.forEach((row, index) => {
    if (dateCells[index] !== '') dayRow = row;
    dayRowByRow.set(row, dayRow);
  });
  return dayRowByRow;
}

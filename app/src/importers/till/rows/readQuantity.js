import { describeHeader } from '../mapping/describeHeader';
import { getCell, listFilledCells } from '../values/getCell';
import { findFixedDecimalMark, parseNumber } from '../values/parseNumber';

const UNIT_SUFFIX = /(\d)\s*(x|×|u|ea|pcs?|st|stk|stück|kg|m|stems?|tiges?)\.?$/i;

/** @returns {(row: import('..').Row) => number | null} null for an invalid quantity. */
export function createQuantityReader({ header, rows }, { columns, decimalMark }) {
  if (columns.qty === null) return () => 1;

  const cells = listFilledCells(rows, columns.qty);
  // A spreadsheet with decimal commas leaves quantities such as "1.000" as they are.
  const quantityMark = findFixedDecimalMark(cells) ?? decimalMark;
  // Clover writes one row per unit, and a quantity only for what is sold by weight or length.
  const hasOneRowPerUnit =
    cells.length <= rows.length / 2 || describeHeader(header[columns.qty]).tags.has('unit');

  return function readQuantity(row) {
    const cell = getCell(row, columns.qty);
    if (cell === '') return hasOneRowPerUnit || getCell(row, columns.name) === '' ? 1 : null;
    return (
      parseNumber(cell, quantityMark) ?? parseNumber(cell.replace(UNIT_SUFFIX, '$1'), quantityMark)
    );
  };
}

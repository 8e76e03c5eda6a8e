import { findOverlapping } from '../layout/geometry';
import { findHeadingUnit } from './findPrintedUnit';
import { isCount } from './listSolutions';

// OCR can damage a count, so one row of a long table is not enough evidence.
const MINIMUM_INDIVISIBLE_SHARE = 0.2;

/** A total of stems is a multiple of the number of packs on every row, and a pack size is not. */
function isPackSizeColumn(heading, solvedRows, headings) {
  const indivisibleRows = solvedRows.filter(({ row, solution: { quantity } }) => {
    const count = row.tokens.find(
      (token) => isCount(token) && findOverlapping(headings, token) === heading,
    );
    return (
      findHeadingUnit(count, headings) === 'stem' &&
      !quantity.tokens.includes(count) &&
      count.number.value % quantity.value !== 0
    );
  });
  return indivisibleRows.length > MINIMUM_INDIVISIBLE_SHARE * solvedRows.length;
}

/**
 * Gives the role `packSize` to a heading such as "Stems" when its column cannot hold totals.
 *
 * @param {{ row: object, solution: import('./listSolutions').Solution }[]} solvedRows
 */
export function refineHeadings(headings, solvedRows) {
  return headings.map((heading) =>
    heading.role === 'quantity' && isPackSizeColumn(heading, solvedRows, headings)
      ? { ...heading, role: 'packSize' }
      : heading,
  );
}

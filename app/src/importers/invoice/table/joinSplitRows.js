import { createRow } from '../layout/buildRows';
import { listSolutions } from './listSolutions';

// One or two counts with their units, a multiplication sign, then a price and its unit.
const FACTORS =
  /^(?:(?:qte|qty|menge)\W*)?-?\d\S{0,5}(?: \S{1,8})?(?: ?x ?\d+(?: \S{1,8})?)? ?(?:[x×*@]|a|at) ?\S?\d+[.,] ?\d+(?: ?\/? ?[a-z.]{1,7})?$/;

/** Tells whether a row is only the "12 x 2,70" of an article whose name and total are elsewhere. */
function isFactorRow(row, hasCents) {
  return FACTORS.test(row.key) && listSolutions(row, hasCents).length === 0;
}

function joinRows(nameRow, factorRow) {
  return { ...createRow([...nameRow.cells, ...factorRow.cells]), y: nameRow.y, factorRow };
}

/**
 * Joins each "12 x 2,70" row of a receipt to the row that holds its name and total. Receipts print
 * it either below or above that row: the side on which more rows multiply out applies to the page.
 */
export function joinSplitRows(rows, hasCents) {
  const factorIndexes = [...rows.keys()].filter((index) => isFactorRow(rows[index], hasCents));
  const countSolved = (step) =>
    factorIndexes.filter(
      (index) =>
        rows[index + step] &&
        listSolutions(joinRows(rows[index + step], rows[index]), hasCents).length > 0,
    ).length;
  const step = countSolved(-1) >= countSolved(1) ? -1 : 1;
  return rows.flatMap((row, index) => {
    if (factorIndexes.includes(index) && rows[index + step]) return [];
    return factorIndexes.includes(index - step) ? joinRows(row, rows[index - step]) : row;
  });
}

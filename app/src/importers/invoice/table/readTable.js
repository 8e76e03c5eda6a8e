import { CARRY_OVER_LABEL, PAYMENT_LABEL, TAX_LABEL, TOTAL_LABEL } from '../vocabulary';
import { attachNames } from './attachNames';
import { attachTextRows } from './attachTextRows';
import { chooseSolution } from './chooseSolution';
import { findHeader } from './findHeader';
import { joinSplitRows } from './joinSplitRows';
import { learnColumns } from './learnColumns';
import { listSolutions } from './listSolutions';
import { isNameWord } from './readDescription';
import { readEntry, readEntryBelowTable } from './readEntry';
import { refineHeadings } from './refineHeadings';

const SUMMARY_LABELS = [TOTAL_LABEL, TAX_LABEL, CARRY_OVER_LABEL, PAYMENT_LABEL];
const NO_TABLE = { columns: {}, headings: [] };

function isSummaryRow(row, isSolved) {
  const textCells = row.cells.filter((cell) => cell.tokens.some(isNameWord));
  // A product's row can name its tax in a later column.
  const cells = isSolved ? textCells.slice(0, 1) : row.cells;
  return cells.some(({ key }) => SUMMARY_LABELS.some((label) => label.test(key)));
}

/** An entry without a name is kept only when its numbers multiply out. */
function isUsable({ solution, description }) {
  if (!solution) return false;
  return (
    description.length > 0 || (solution.status === 'exact' && solution.price.tokens.length > 0)
  );
}

function solveRows(rows, hasCents) {
  return rows.map((row) => {
    const solutions = listSolutions(row, hasCents);
    const isSummary = isSummaryRow(row, solutions.length > 0);
    const isSolved = !isSummary && chooseSolution(solutions, NO_TABLE) !== null;
    return { row, solutions, isSummary, isSolved };
  });
}

/** Finds the rows that can hold products: from the header to the summary after the last product. */
function locateTable(rows, candidates) {
  const solvedIndexes = [...candidates.keys()].filter((index) => candidates[index].isSolved);
  const header = findHeader(rows, solvedIndexes[1] ?? solvedIndexes[0] ?? rows.length);
  const firstAmountIndex = candidates.findIndex(
    ({ row, isSummary }) => !isSummary && row.tokens.some((token) => token.number?.hasDecimals),
  );
  // Without a header, the row before the first amount can still hold its name.
  const start = header.index >= 0 ? header.index + 1 : Math.max(firstAmountIndex - 1, 0);
  const lastProductIndex = solvedIndexes[solvedIndexes.length - 1] ?? start;
  const end = candidates.findIndex(({ isSummary }, index) => isSummary && index > lastProductIndex);
  return { headings: header.headings, start, end: end < 0 ? rows.length : end };
}

/**
 * Reads the priced rows of a page: first by arithmetic alone, then again with the columns that the
 * first pass reveals.
 *
 * @returns {{ entries: import('./readEntry').Entry[], headings: object[], rowsAbove: object[], rowsBelow: object[] }}
 */
export function readTable(pageRows, hasCents) {
  const rows = joinSplitRows(pageRows, hasCents);
  const candidates = solveRows(rows, hasCents);
  const { headings, start, end } = locateTable(rows, candidates);
  const firstPass = candidates
    .slice(start, end)
    .filter(({ isSolved }) => isSolved)
    .map(({ row, solutions }) => ({
      row,
      solution: chooseSolution(solutions, { ...NO_TABLE, headings }),
    }))
    .filter(({ solution }) => solution);
  const columns = learnColumns(
    firstPass.map(({ solution }) => solution),
    headings,
  );
  const isReceipt = !columns.price || rows.some((row) => row.factorRow);
  const table = { columns, headings, hasCents, isReceipt };

  const entries = [
    ...candidates.slice(start, end).map((candidate) => readEntry(candidate, table)),
    ...candidates.slice(end).map(readEntryBelowTable),
  ];
  attachNames(entries);
  attachTextRows(entries);

  return {
    entries: entries.filter(isUsable),
    headings: refineHeadings(headings, firstPass),
    rowsAbove: rows.slice(0, start + 1),
    rowsBelow: rows.slice(end),
  };
}

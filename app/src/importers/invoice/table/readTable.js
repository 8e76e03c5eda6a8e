import {
  CARRY_OVER_LABEL,
  CHARGE_LABEL,
  DISCOUNT_LABEL,
  PAYMENT_LABEL,
  TAX_LABEL,
  TOTAL_LABEL,
} from '../vocabulary';
import { attachNames } from './attachNames';
import { attachTextRows } from './attachTextRows';
import { chooseSolution } from './chooseSolution';
import { findHeader } from './findHeader';
import { joinSplitRows } from './joinSplitRows';
import { learnColumns } from './learnColumns';
import { listSolutions } from './listSolutions';
import { isNameWord, readDescription } from './readDescription';
import { repairRow } from './repairRow';

const SUMMARY_LABELS = [TOTAL_LABEL, TAX_LABEL, CARRY_OVER_LABEL, PAYMENT_LABEL];
const NO_TABLE = { columns: {}, headings: [] };
const MAXIMUM_CHARGE_WORD_COUNT = 7;

/**
 * @typedef {object} Entry A row of the table.
 * @property {import('../layout/buildRows').Row} row
 * @property {import('./listSolutions').Solution} solution With a `status`.
 * @property {object[]} usedTokens The tokens that the solution accounts for.
 * @property {object[]} description Tokens, from several rows when the text wraps.
 * @property {string[]} notes
 */

function isSummaryRow(row, isSolved) {
  const textCells = row.cells.filter((cell) => cell.tokens.some(isNameWord));
  // A product's row can name its tax in a later column.
  const cells = isSolved ? textCells.slice(0, 1) : row.cells;
  return cells.some(({ key }) => SUMMARY_LABELS.some((label) => label.test(key)));
}

function addStatus(solution) {
  const isRepaired = [solution.quantity, solution.price, solution.total].some(
    (factor) => factor.isRepaired,
  );
  return { ...solution, status: isRepaired ? 'repaired' : 'exact', alternatives: [] };
}

/** Reads a charge or a discount printed as a label and an amount, wherever the amount stands. */
function readLabelledAmount(row) {
  const amounts = row.tokens.filter(({ number }) => number?.hasDecimals && !number.isPercent);
  const total = amounts[amounts.length - 1];
  const isCharge = CHARGE_LABEL.test(row.key) || DISCOUNT_LABEL.test(row.key);
  if (!total || !isCharge || total.previous?.previous?.previous) return null;
  if (row.tokens.filter(isNameWord).length > MAXIMUM_CHARGE_WORD_COUNT) return null;
  return addStatus({
    quantity: { value: 1, tokens: [] },
    price: { tokens: [] },
    total: { tokens: [total] },
    adjustment: null,
    unitPrice: total.number.value,
    amount: total.number.value,
  });
}

function createEntry(row, solution, headings) {
  const factors = solution ? [solution.quantity, solution.price, solution.total] : [];
  const usedTokens = [...factors.flatMap((factor) => factor.tokens), solution?.adjustment].filter(
    Boolean,
  );
  const description = readDescription(row, usedTokens, headings);
  const hasSeveralNumbers = row.cells.filter((cell) => cell.tokens[0].number).length > 1;
  const isText = !solution && !hasSeveralNumbers;
  return { row, solution, usedTokens, description, notes: [], isText };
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
 * @returns {{ entries: Entry[], headings: object[], rowsAbove: object[], rowsBelow: object[] }}
 */
export function readTable(pageRows, hasCents) {
  const rows = joinSplitRows(pageRows, hasCents);
  const candidates = solveRows(rows, hasCents);
  const { headings, start, end } = locateTable(rows, candidates);
  const solved = candidates.slice(start, end).filter(({ isSolved }) => isSolved);
  const firstPass = solved.map(({ solutions }) =>
    chooseSolution(solutions, { ...NO_TABLE, headings }),
  );
  const columns = learnColumns(firstPass.filter(Boolean), headings);
  const isReceipt = !columns.price || rows.some((row) => row.factorRow);
  const table = { columns, headings, hasCents, isReceipt };

  const entries = candidates.slice(start).map(({ row, solutions, isSummary }, offset) => {
    if (isSummary) return { row, description: [] };
    const isInTable = start + offset < end;
    const chosen = isInTable ? chooseSolution(solutions, table) : null;
    if (chosen) return createEntry(row, addStatus(chosen), headings);
    const charge = readLabelledAmount(row);
    if (charge) return createEntry(row, charge, []);
    return isInTable ? createEntry(row, repairRow(row, table), headings) : { row, description: [] };
  });
  attachNames(entries);
  attachTextRows(entries);

  return {
    entries: entries.filter(isUsable),
    headings,
    rowsAbove: rows.slice(0, start + 1),
    rowsBelow: rows.slice(end),
  };
}

import { CHARGE_LABEL, DISCOUNT_LABEL } from '../vocabulary';
import { chooseSolution } from './chooseSolution';
import { isInColumn } from './learnColumns';
import { isNameWord, readDescription } from './readDescription';
import { repairRow } from './repairRow';

const MAXIMUM_CHARGE_WORD_COUNT = 7;

/**
 * @typedef {object} Entry A row of the table.
 * @property {import('../layout/buildRows').Row} row
 * @property {import('./listSolutions').Solution} solution With a `status`.
 * @property {object[]} usedTokens The tokens that the solution accounts for.
 * @property {object[]} description Tokens, from several rows when the text wraps.
 * @property {string[]} notes
 * @property {boolean} isText Whether it has no amount, and is not another entry's name.
 * @property {boolean} isDamaged
 */

function addStatus(solution) {
  const isRepaired = [solution.quantity, solution.price, solution.total].some(
    (factor) => factor.isRepaired,
  );
  return { ...solution, status: isRepaired ? 'repaired' : 'exact', alternatives: [] };
}

/** Reads a charge or a discount: a label, and the amount in `totalColumn` or else the last one. */
function readLabelledAmount(row, totalColumn = null) {
  const amounts = row.tokens.filter(({ number }) => number?.hasDecimals && !number.isPercent);
  const total = amounts.find((token) => isInColumn(token, totalColumn)) ?? amounts.pop();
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

/** Tells whether a row without amounts is a product that lost them, rather than more text. */
function hasLostAmounts(row, columns) {
  const numbers = row.tokens.filter((token) => token.number && !token.previous);
  return (
    numbers.length > 1 ||
    (row.tokens.some(isNameWord) && numbers.some((token) => isInColumn(token, columns.quantity)))
  );
}

function createEntry(row, solution, { columns = {}, headings = [] } = {}) {
  const factors = solution ? [solution.quantity, solution.price, solution.total] : [];
  const usedTokens = [...factors.flatMap((factor) => factor.tokens), solution?.adjustment].filter(
    Boolean,
  );
  const description = readDescription(row, usedTokens, headings);
  const isDamaged = !solution && hasLostAmounts(row, columns);
  return { row, solution, usedTokens, description, notes: [], isText: !solution, isDamaged };
}

/** @returns {Entry} */
export function readEntry({ row, solutions, isSummary }, table) {
  if (isSummary) return { row, description: [] };
  const solution = chooseSolution(solutions, table);
  if (solution) return createEntry(row, addStatus(solution), table);
  const charge = readLabelledAmount(row, table.columns.total);
  return charge ? createEntry(row, charge) : createEntry(row, repairRow(row, table), table);
}

/** Among the totals, only a charge or a discount is an entry. */
export function readEntryBelowTable({ row, isSummary }) {
  const charge = !isSummary && readLabelledAmount(row);
  return charge ? createEntry(row, charge) : { row, description: [] };
}

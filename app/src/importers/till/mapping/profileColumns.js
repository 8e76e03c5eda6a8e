import { listFilledCells } from '../values/getCell';
import { isDate } from '../values/parseDateTime';
import { isNumber } from '../values/parseNumber';
import { describeHeader } from './describeHeader';

const PROFILE_CELL_COUNT = 40;

/**
 * @typedef {object} Column What a column's header says and what its cells look like.
 * @property {number} index
 * @property {Set<string>} tags
 * @property {number} unknownWordCount
 * @property {import('..').Cell[]} cells The first non-blank cells.
 * @property {number} fillRatio
 * @property {'empty' | 'number' | 'percent' | 'date' | 'text'} valueType
 */

export function computeShare(values, predicate) {
  return values.length === 0 ? 0 : values.filter(predicate).length / values.length;
}

function getValueType(cells) {
  if (cells.length === 0) return 'empty';
  if (computeShare(cells, isNumber) >= 0.5) return 'number';
  if (computeShare(cells, isDate) >= 0.4) return 'date';
  return computeShare(cells, (cell) => /\d\s*%\)?$/.test(cell)) >= 0.5 ? 'percent' : 'text';
}

/** @returns {Column[]} */
export function profileColumns({ header, rows }) {
  return header.map((label, index) => {
    const filledCells = listFilledCells(rows, index);
    // A dash is a spreadsheet's accounting format for zero, and says nothing about the type.
    const cells = filledCells.filter((cell) => cell !== '-').slice(0, PROFILE_CELL_COUNT);
    const fillRatio = filledCells.length / rows.length;
    return { index, ...describeHeader(label), cells, fillRatio, valueType: getValueType(cells) };
  });
}

export function hasTag(column, ...tags) {
  return tags.some((tag) => column.tags.has(tag));
}

/** Sums the weights of the column's tags, less one per unknown word in its header. */
export function weighTags(column, weightByTag) {
  let score = -column.unknownWordCount;
  for (const tag of column.tags) score += weightByTag[tag] ?? 0;
  return score;
}

/** Returns the column with the highest score, the leftmost of equals, or null. */
export function findBestColumn(columns, getScore) {
  const scores = columns.map(getScore);
  return columns[scores.indexOf(Math.max(...scores))] ?? null;
}

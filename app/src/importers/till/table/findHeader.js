import { HEADER_SEARCH_ROW_COUNT } from '../limits';
import { describeHeader } from '../mapping/describeHeader';
import { isDate } from '../values/parseDateTime';
import { isNumber } from '../values/parseNumber';

// A header scores one point per group, and each of its cells counts for one group.
const TAG_GROUPS = [['date'], ['qty'], ['total', 'price', 'sales'], ['tax'], ['item', 'label']];
const MIN_SCORE = 2;

function isValue(cell) {
  return isNumber(cell) || isDate(cell);
}

function countLabels(cells) {
  return cells.some(isValue) ? 0 : cells.filter(Boolean).length;
}

function scoreHeader(cells) {
  if (
    cells.length < MIN_SCORE ||
    cells.some(isDate) ||
    cells.filter(isNumber).length > cells.length / 4
  )
    return 0;
  const groupIndexes = cells.filter(Boolean).map((cell) => {
    const { tags } = describeHeader(String(cell));
    return TAG_GROUPS.findIndex((group) => group.some((tag) => tags.has(tag)));
  });
  return new Set(groupIndexes.filter((index) => index >= 0)).size;
}

/**
 * @param {Array<{ cells: import('..').Cell[] }>} rows
 * @returns {{ index: number, score: number }} `index` is -1 when the file has no header. `score`
 *   counts the kinds of column that the header names.
 */
export function findHeader(rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells);
  const scores = candidates.map(scoreHeader);
  const score = Math.max(0, ...scores);
  if (score >= MIN_SCORE) return { index: scores.indexOf(score), score };

  // In an unknown language, the header is the widest row of labels above the first sale.
  const firstSaleIndex = candidates.findIndex(
    (cells) => cells.some(isDate) && cells.some(isNumber),
  );
  const labelCounts = candidates.slice(0, firstSaleIndex < 0 ? 1 : firstSaleIndex).map(countLabels);
  const labelCount = Math.max(0, ...labelCounts);
  return { index: labelCount >= 2 ? labelCounts.lastIndexOf(labelCount) : -1, score: 0 };
}

import { findAdjacentCell } from '../layout/geometry';

/**
 * Returns the normalized texts that can label a value, the nearest first: the text before it in its
 * cell or, when it starts its cell, the cell on its left and the cell above it.
 */
export function listLabels(rows, rowIndex, cell, textBefore) {
  if (/[a-z]{2}/.test(textBefore)) return [textBefore];
  const { cells } = rows[rowIndex];
  const leftCell = cells[cells.indexOf(cell) - 1];
  return [leftCell, findAdjacentCell(rows, rowIndex, cell, -1)]
    .filter((neighbour) => neighbour && !/\d{2}/.test(neighbour.key))
    .map((neighbour) => neighbour.key);
}

/** Returns the score of the first `[pattern, score]` rule that the nearest known label matches. */
export function scoreLabels(labels, rules) {
  for (const label of labels) {
    const rule = rules.find(([pattern]) => pattern.test(label));
    if (rule) return rule[1];
  }
  return 0;
}

/** @typedef {{ left: number, right: number }} Span */

export function getMedian(values) {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** Returns the width that two spans share, or their distance as a negative number. */
export function measureOverlap(first, second) {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Returns the first entry with the highest score, or null when `entries` is empty. */
export function findBest(entries, getScore) {
  let best = null;
  let bestScore = -Infinity;
  for (const entry of entries) {
    const score = getScore(entry);
    if (score > bestScore) {
      best = entry;
      bestScore = score;
    }
  }
  return best;
}

/** Returns the entry of `spans` that overlaps `span` most, or null when none overlaps it. */
export function findOverlapping(spans, span) {
  const best = findBest(spans, (candidate) => measureOverlap(candidate, span));
  return best && measureOverlap(best, span) > 0 ? best : null;
}

/** Returns the nearest cell directly above (`step` −1) or below (`step` 1) `cell`, or null. */
export function findAdjacentCell(rows, rowIndex, cell, step) {
  // A block of text beside this one can put a row of its own between two of this block's.
  for (const row of [rows[rowIndex + step], rows[rowIndex + 2 * step]]) {
    const neighbour = row && findOverlapping(row.cells, cell);
    if (neighbour) return Math.abs(neighbour.y - cell.y) < 3.5 * cell.height ? neighbour : null;
  }
  return null;
}

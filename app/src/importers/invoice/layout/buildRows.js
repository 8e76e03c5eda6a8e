import { deskewFragments } from './deskewFragments';
import { getMedian, measureOverlap } from './geometry';
import { splitIntoCells } from './splitIntoCells';

// In text heights.
const MAXIMUM_ROW_OFFSET = 0.62;
// In character widths.
const MAXIMUM_WORD_GAP = 1.8;

/**
 * @typedef {object} Row
 * @property {import('./splitIntoCells').Cell[]} cells From left to right.
 * @property {import('./splitIntoCells').Token[]} tokens
 * @property {string} key The normalized text.
 * @property {number} y
 * @property {number} height
 */

/** @returns {Row} */
export function createRow(cells) {
  return {
    cells,
    tokens: cells.flatMap((cell) => cell.tokens),
    key: cells.map((cell) => cell.key).join(' '),
    y: getMedian(cells.map((cell) => cell.y)),
    height: getMedian(cells.map((cell) => cell.height)),
  };
}

/** OCR can take a column of single digits for one vertical word. */
function isVertical(box, textHeight) {
  return box.height > 2.5 * textHeight && box.right - box.left < box.height;
}

/** Compares a box with the last box of each row, which follows a row that is slightly curved. */
function findRowOf(box, rows, textHeight) {
  let nearestRow = null;
  let nearestOffset = MAXIMUM_ROW_OFFSET * textHeight;
  for (const boxes of rows) {
    const previous = boxes[boxes.length - 1];
    const offset = Math.abs(previous.y - box.y);
    if (offset < nearestOffset && measureOverlap(previous, box) < textHeight) {
      nearestRow = boxes;
      nearestOffset = offset;
    }
  }
  return nearestRow;
}

/** Joins the boxes that only a space separates, which OCR returns apart in a monospaced font. */
function joinWords(boxes) {
  const joined = [];
  for (const box of boxes) {
    const previous = joined[joined.length - 1];
    const gap = previous ? box.left - previous.right : Infinity;
    const text = `${previous?.text} ${box.text}`;
    if (previous && gap < (MAXIMUM_WORD_GAP * (box.right - previous.left - gap)) / text.length) {
      joined[joined.length - 1] = { ...previous, text, right: box.right };
    } else {
      joined.push(box);
    }
  }
  return joined;
}

/**
 * Rebuilds the rows of a page, from top to bottom.
 *
 * @returns {Row[]}
 */
export function buildRows(fragments) {
  const boxes = deskewFragments(fragments).sort((a, b) => a.left - b.left);
  const textHeight = getMedian(boxes.map((box) => box.height));
  const rows = [];
  for (const box of boxes.filter((candidate) => !isVertical(candidate, textHeight))) {
    const row = findRowOf(box, rows, textHeight);
    if (row) row.push(box);
    else rows.push([box]);
  }
  return rows
    .map((row) => joinWords(row).flatMap(splitIntoCells))
    .filter((cells) => cells.length > 0)
    .map(createRow)
    .sort((a, b) => a.y - b.y);
}

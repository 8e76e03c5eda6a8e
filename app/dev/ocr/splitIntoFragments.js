// A gap wider than this many text heights separates two table cells.
const CELL_GAP_IN_HEIGHTS = 1;

function createFragment(words) {
  const left = words[0].bbox.x0;
  const right = words.at(-1).bbox.x1;
  const top = Math.min(...words.map((word) => word.bbox.y0));
  const bottom = Math.max(...words.map((word) => word.bbox.y1));
  return {
    text: words.map((word) => word.text).join(' '),
    cornerPoints: [
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ],
  };
}

/**
 * Splits the words of a tesseract line, which spans the page, into one fragment per table cell, as
 * ML Kit returns them.
 */
function splitIntoFragments(words) {
  const heights = words.map(({ bbox }) => bbox.y1 - bbox.y0).sort((a, b) => a - b);
  const maximumGap = heights[Math.floor(heights.length / 2)] * CELL_GAP_IN_HEIGHTS;
  const cells = [];
  words.forEach((word, index) => {
    if (index > 0 && word.bbox.x0 - words[index - 1].bbox.x1 <= maximumGap) cells.at(-1).push(word);
    else cells.push([word]);
  });
  return cells.map(createFragment);
}

module.exports = { splitIntoFragments };

import { getMedian } from '../layout/geometry';
import { isNameWord } from './readDescription';

// In text heights.
const MAXIMUM_LINE_PITCH = 2.3;
const SIGNIFICANT_DISTANCE = 0.12;

const NOTE = /:|^(priced|prix|preis|origine?|herkunft|lot|art\W+nr|ref|sku|ean|pass[ep])\b/;
const UNFINISHED_TEXT = /(,|-|\b(de|du|a|of|for|and|et|und|mit))$/;

function getLast(tokens) {
  return tokens[tokens.length - 1];
}

/** Text wraps only where its next word would not have fitted in the column. */
function isWrapped(upperTokens, lowerTokens, columnRight) {
  const end = getLast(upperTokens);
  const nextWordWidth = lowerTokens[0].right - lowerTokens[0].left;
  const columnWidth = columnRight - upperTokens[0].left;
  return UNFINISHED_TEXT.test(end.key) || end.right + nextWordWidth > columnRight - columnWidth / 8;
}

function measureDistance(entry, textEntry) {
  return entry?.solution ? Math.abs(entry.row.y - textEntry.row.y) / entry.row.height : Infinity;
}

function attachTextRow(textEntry, above, below, columnRight) {
  const { row } = textEntry;
  const tokens = row.cells.find((cell) => cell.tokens.some(isNameWord))?.tokens ?? row.tokens;
  const owner = above?.owner ?? above;
  const aboveDistance = owner?.solution ? (row.y - above.row.y) / above.row.height : Infinity;
  const belowDistance = measureDistance(below, textEntry);
  const isNote = NOTE.test(row.key);

  const startsNextLine =
    !isNote &&
    belowDistance < Math.min(MAXIMUM_LINE_PITCH, aboveDistance - SIGNIFICANT_DISTANCE) &&
    below.description.length > 0 &&
    isWrapped(tokens, below.description, columnRight);
  if (startsNextLine) {
    below.description = [...tokens, ...below.description];
  } else if (aboveDistance < MAXIMUM_LINE_PITCH && owner.description.length > 0) {
    const continuesText = !isNote && isWrapped(owner.description, tokens, columnRight);
    if (continuesText) owner.description = [...owner.description, ...tokens];
    else owner.notes.push(row.key);
    textEntry.owner = owner;
  }
}

/** Finds how far the description column reaches, ignoring labels that stand in other columns. */
function measureColumnRight(entries) {
  const named = entries.filter((entry) => entry.description.length > 0);
  const left = getMedian(named.map(({ description }) => description[0].left));
  return Math.max(
    ...named
      .filter(({ description, row }) => description[0].left < left + 3 * row.height)
      .map(({ description }) => getLast(description).right),
  );
}

/**
 * Adds each row without an amount to the `description` or the `notes` of the entry that it belongs
 * to. A section title belongs to none.
 */
export function attachTextRows(entries) {
  const columnRight = measureColumnRight(entries);
  entries.forEach((entry, index) => {
    if (entry.isText && !entry.isDamaged)
      attachTextRow(entry, entries[index - 1], entries[index + 1], columnRight);
  });
}

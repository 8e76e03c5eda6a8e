import { findBest } from '../layout/geometry';
import { joinTokens } from '../layout/splitIntoCells';
import { isPlantName } from '../../matching/dictionary';

// In text heights.
const MAXIMUM_DISTANCE = 3.5;
const [ABOVE, SAME_ROW, BELOW] = [-1, 0, 1];

function findNameRow(entries, index, step) {
  const { row } = entries[index];
  const neighbour = entries[index + step];
  const isName = neighbour?.isText && neighbour.description.length > 0;
  return isName && Math.abs(neighbour.row.y - row.y) < MAXIMUM_DISTANCE * row.height
    ? neighbour
    : null;
}

/** Finds where a page prints its product names, from the rows in which plants are named. */
function findNameStep(entries, pricedIndexes) {
  return findBest([SAME_ROW, ABOVE, BELOW], (step) => {
    const plantCount = pricedIndexes
      .map((index) => (step === SAME_ROW ? entries[index] : findNameRow(entries, index, step)))
      .filter((entry) => entry?.description.some(({ key }) => isPlantName(key))).length;
    // A section title can name a plant too, so another row must win clearly.
    return step === SAME_ROW ? Math.max(2 * plantCount, pricedIndexes.length / 3) : plantCount;
  });
}

/**
 * Gives a priced entry the name printed on an adjacent row, when it has none of its own or when the
 * whole page is laid out that way. Its own text then becomes a note.
 */
export function attachNames(entries) {
  const pricedIndexes = [...entries.keys()].filter((index) => entries[index].solution);
  const step = findNameStep(entries, pricedIndexes);
  for (const index of pricedIndexes) {
    const entry = entries[index];
    if (step === SAME_ROW && entry.description.length > 0) continue;
    const source =
      step === SAME_ROW
        ? (findNameRow(entries, index, ABOVE) ?? findNameRow(entries, index, BELOW))
        : findNameRow(entries, index, step);
    if (!source) continue;
    entry.notes.push(joinTokens(entry.description, 'key'));
    entry.description = source.description;
    Object.assign(source, { isText: false, owner: entry });
  }
}

import { parseDecimal } from './parseDecimal';

/**
 * The rows typed in a count that is not saved yet, by item id. A row keeps its own time, so that a
 * sale made while the count goes on still leaves the stock.
 * @typedef {Record<string, {text: string, at: number, expectedQty: number}>} CountDraft
 */

const MAX_COUNTED_QTY = 1e9;

/** Returns the quantity in `text`, or null if it is not a number from 0 to MAX_COUNTED_QTY. */
export function parseCountedQty(text) {
  const qty = parseDecimal(text);
  return qty !== null && qty >= 0 && qty <= MAX_COUNTED_QTY ? qty : null;
}

/** Returns `draft` with `text` typed for `item` at time `at`. Blank text removes the row. */
export function setCountText(draft, item, text, at) {
  const nextDraft = { ...draft, [item.id]: { text, at, expectedQty: item.stockQty } };
  if (text.trim() === '') delete nextDraft[item.id];
  return nextDraft;
}

/** Returns the input of `saveCounts` for the typed `items`. `countedQty` is null for invalid text. */
export function listDraftCounts(draft, items) {
  return items
    .filter((item) => draft[item.id])
    .map((item) => {
      const { text, at, expectedQty } = draft[item.id];
      return { itemId: item.id, countedQty: parseCountedQty(text), at, expectedQty };
    });
}

/**
 * The rows typed in a count that is not saved yet, by item id. A row keeps its own time, so that a
 * sale made while the count goes on still leaves the stock. `countedQty` is null for invalid text.
 * @typedef {Record<string, CountEntry>} CountDraft
 * @typedef {{text: string, countedQty: number | null, at: number, expectedQty: number}} CountEntry
 */

const MAX_COUNTED_QTY = 1e9;

/**
 * Returns `draft` with the row of `item` typed at time `at`. `qty` is the number parsed from `text`,
 * or null. Blank text removes the row.
 */
export function setCountEntry(draft, item, { text, qty, at }) {
  const countedQty = qty !== null && qty >= 0 && qty <= MAX_COUNTED_QTY ? qty : null;
  const nextDraft = { ...draft, [item.id]: { text, countedQty, at, expectedQty: item.stockQty } };
  if (text.trim() === '') delete nextDraft[item.id];
  return nextDraft;
}

/** Returns the input of `saveCounts` for the typed `items`. */
export function listDraftCounts(draft, items) {
  return items
    .filter((item) => draft[item.id])
    .map((item) => {
      const { countedQty, at, expectedQty } = draft[item.id];
      return { itemId: item.id, countedQty, at, expectedQty };
    });
}

/**
 * @typedef {object} PriceEntry
 * @property {number} packPrice
 * @property {number} unitsPerPack The size of the pack that `packPrice` paid for.
 * @property {string} date
 * @property {'manual' | 'invoice' | 'estimate'} source
 */

/** The purchase price of one stem or piece, before loss. */
export function getUnitPrice(priceEntry) {
  return priceEntry.packPrice / priceEntry.unitsPerPack;
}

/** The cost of one usable stem or piece. An item with no price costs 0. */
export function getUnitCost(priceEntry, lossPct) {
  return priceEntry ? getUnitPrice(priceEntry) / (1 - lossPct / 100) : 0;
}

/** The price of the item's usual pack, whatever pack its latest price was paid for. */
export function getUsualPackPrice(item) {
  return item.price ? getUnitPrice(item.price) * item.unitsPerPack : null;
}

/**
 * Returns the entry in force on `date`, or the earliest one if none precedes it. An estimate counts
 * only while the item has no real price.
 * @param {PriceEntry[]} entries One item's entries, oldest first.
 * @returns {PriceEntry | null}
 */
export function findPriceOnDate(entries, date) {
  const isReal = (entry) => entry.source !== 'estimate';
  return (
    entries.findLast((entry) => isReal(entry) && entry.date <= date) ??
    entries.find(isReal) ??
    entries[0] ??
    null
  );
}

/** Returns the change in percent, or null when there is no previous price to compare with. */
export function getChangePct(previousPrice, price) {
  return previousPrice ? (price / previousPrice - 1) * 100 : null;
}

import { convertToPacks, toPurchaseLine } from '../toPurchaseLine';

/**
 * @typedef {object} Entry One line of an invoice under review.
 * @property {number} id Unique within the review.
 * @property {import('../parseInvoice').InvoiceLine | null} printedLine Null if the user added it.
 * @property {import('../../../db/itemRepository').PricedItem | null} item
 * @property {{qty: number, unitPriceHT: number, unitsPerPack: number} | null} line In packs. It is
 *   null for as long as `item` is.
 * @property {boolean} isItemDoubtful
 * @property {boolean} areNumbersDoubtful
 * @property {boolean} isUnitDoubtful
 * @property {boolean} isSkipped
 * @property {boolean} [isLineTyped] Whether `line` comes from the user rather than the invoice.
 * @property {boolean} [isAnswered] Whether the user has changed or confirmed anything in it.
 */

/** Returns what to ask about `entry` next, or null. */
export function getQuestion(entry) {
  if (entry.isSkipped) return null;
  if (!entry.item) return 'unmatched';
  if (entry.isItemDoubtful) return 'item';
  if (entry.isUnitDoubtful) return 'unit';
  return entry.areNumbersDoubtful ? 'numbers' : null;
}

export function groupEntries(entries) {
  return {
    doubtful: entries.filter(getQuestion),
    matched: entries.filter((entry) => !entry.isSkipped && !getQuestion(entry)),
    skipped: entries.filter((entry) => entry.isSkipped),
  };
}

/** The printed line is converted again for `item`, unless the user typed the numbers. */
export function setItem(entry, item) {
  if (entry.isLineTyped || entry.item?.id === item.id) {
    return { ...entry, item, isItemDoubtful: false };
  }
  const { priceUnit, isUnitGuessed, ...line } = toPurchaseLine(entry.printedLine, item);
  return { ...entry, item, line, isItemDoubtful: false, isUnitDoubtful: isUnitGuessed };
}

export function setPriceUnit(entry, priceUnit, unitsPerPack = entry.line.unitsPerPack) {
  const line = convertToPacks(entry.printedLine, priceUnit, unitsPerPack);
  return { ...entry, line, isUnitDoubtful: false };
}

export function setLine(entry, { qty, unitPriceHT, unitsPerPack }) {
  return {
    ...entry,
    line: { qty, unitPriceHT, unitsPerPack },
    isLineTyped: true,
    isUnitDoubtful: false,
    areNumbersDoubtful: false,
  };
}

/** Returns an entry with no item yet. */
export function createEntry(id, printedLine) {
  return {
    id,
    printedLine,
    item: null,
    line: null,
    isItemDoubtful: false,
    areNumbersDoubtful: printedLine !== null && printedLine.status !== 'exact',
    isUnitDoubtful: false,
    isSkipped: false,
  };
}

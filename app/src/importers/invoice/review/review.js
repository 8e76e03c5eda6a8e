import fieldLimits from '../../../api/fieldLimits.json';
import { createEntryProposer } from './createEntryProposer';
import { createEntry, setItem, setLine } from './entries';
import { proposeSupplier } from './proposeSupplier';
import { getEntryTotal } from './totals';

/**
 * @typedef {object} Review A scanned invoice while the user checks it.
 * @property {string | null} supplierId
 * @property {string} newSupplierName Without `supplierId`, the supplier to create; empty for none.
 * @property {boolean} isSupplierConfirmed
 * @property {string | null} date Null until given, if the printed one is missing or in the future.
 * @property {string} invoiceNumber
 * @property {number | null} printedTotal What the entries and surcharges should add up to.
 * @property {number | null} taxAmount The tax that comes on top of `printedTotal`.
 * @property {boolean} isTaxRemoved Whether the printed prices were converted to prices before tax.
 * @property {boolean} isVatRegistered
 * @property {boolean} isOrderReceived
 * @property {import('./entries').Entry[]} entries
 * @property {{label: string, amount: number}[]} surcharges
 */

function truncateText(text, { maxLength }) {
  return (text ?? '').slice(0, maxLength).trim();
}

function createSurcharge(description, amount, defaultLabel) {
  const label = truncateText(description, fieldLimits.PurchaseSurcharge.label) || defaultLabel;
  return { label, amount };
}

/**
 * @param {import('../parseInvoice').Invoice} invoice Parsed with `keepsIncludedTax` if the shop is
 *   not registered for VAT.
 * @param {{items: object[], suppliers: object[], aliases: object[], today: string,
 *   isVatRegistered: boolean}} shop
 * @param {string} defaultChargeLabel For a charge whose description was not legible.
 * @returns {Review}
 */
export function createReview(invoice, shop, defaultChargeLabel) {
  const { isVatRegistered, today } = shop;
  const supplierFields = proposeSupplier(invoice, shop);
  const proposeEntry = createEntryProposer(shop, supplierFields.supplierId);
  const hasGrossPrices = invoice.isTaxIncluded && !isVatRegistered;
  return {
    ...supplierFields,
    newSupplierName: truncateText(invoice.supplier, fieldLimits.Supplier.name),
    date: invoice.date && invoice.date <= today ? invoice.date : null,
    invoiceNumber: truncateText(invoice.invoiceNumber, fieldLimits.Purchase.invoiceNumber),
    printedTotal: hasGrossPrices ? invoice.totalTTC : invoice.totalHT,
    taxAmount: hasGrossPrices ? null : invoice.taxAmount,
    isTaxRemoved: invoice.isTaxIncluded && isVatRegistered,
    isVatRegistered,
    isOrderReceived: true,
    entries: invoice.lines.map((printedLine, index) => proposeEntry(index, printedLine)),
    surcharges: invoice.charges.map(({ description, totalHT }) =>
      createSurcharge(description, totalHT, defaultChargeLabel),
    ),
  };
}

/** Another supplier has other aliases, so it rematches the entries that the user has not answered. */
export function updateDetails(review, changes, shop) {
  const updatedReview = { ...review, ...changes };
  if (updatedReview.supplierId === review.supplierId) return updatedReview;
  const proposeEntry = createEntryProposer(shop, updatedReview.supplierId);
  const entries = review.entries.map((entry) =>
    entry.isAnswered ? entry : proposeEntry(entry.id, entry.printedLine),
  );
  return { ...updatedReview, entries };
}

export function replaceEntry(review, updatedEntry) {
  const entries = review.entries.map((entry) =>
    entry.id === updatedEntry.id ? { ...updatedEntry, isAnswered: true } : entry,
  );
  return { ...review, entries };
}

export function addEntry(review, item, line) {
  const id = Math.max(-1, ...review.entries.map((entry) => entry.id)) + 1;
  const entry = setItem(setLine(createEntry(id, null), line), item);
  return { ...review, entries: [...review.entries, { ...entry, isAnswered: true }] };
}

function removeEntry(review, { id }) {
  return { ...review, entries: review.entries.filter((entry) => entry.id !== id) };
}

/** A printed line stays in the review, so that it can be restored. An added one is removed. */
export function skipEntry(review, entry) {
  return entry.printedLine
    ? replaceEntry(review, { ...entry, isSkipped: true })
    : removeEntry(review, entry);
}

export function convertToSurcharge(review, entry, defaultLabel) {
  const description = entry.printedLine?.description ?? entry.item.name;
  const surcharge = createSurcharge(description, getEntryTotal(entry), defaultLabel);
  return { ...removeEntry(review, entry), surcharges: [...review.surcharges, surcharge] };
}

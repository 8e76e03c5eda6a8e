import { AppError } from '../../domain/AppError';
import { sumBy } from '../../domain/collections';
import { roundTo } from '../../domain/rounding';
import { readDate } from './fields/readDate';
import { readInvoiceNumber } from './fields/readInvoiceNumber';
import { readSupplier } from './fields/readSupplier';
import { readTotals } from './fields/readTotals';
import { buildRows } from './layout/buildRows';
import { isTaxIncluded, removeIncludedTax } from './removeIncludedTax';
import { classifyEntries } from './table/classifyEntries';
import { isSameAmount } from './table/listSolutions';
import { readTable } from './table/readTable';

const MAXIMUM_FRAGMENTS_PER_PAGE = 3000;

/**
 * @typedef {object} InvoiceLine
 * @property {string} description Empty when only the numbers were legible.
 * @property {number} quantity Counts priced units: "2 x 50 at 0,85" is 100.
 * @property {number} unitPriceHT Net of discount and tax.
 * @property {'stem' | 'pack' | 'piece' | null} priceUnit Null when the invoice does not say.
 * @property {number | null} unitsPerPack
 * @property {number} totalHT
 * @property {'exact' | 'repaired' | 'mismatch'} status Whether the printed numbers multiply out,
 *   did so once one was corrected or derived, or do not.
 *
 * @typedef {object} Invoice A field that was not found is null.
 * @property {string | null} supplier
 * @property {string | null} date
 * @property {string | null} invoiceNumber
 * @property {InvoiceLine[]} lines
 * @property {{ description: string, totalHT: number }[]} charges Negative for a credit.
 * @property {number | null} totalHT As printed, so that it can be checked against the lines.
 * @property {number | null} taxAmount
 * @property {number | null} totalTTC
 * @property {boolean} isTaxIncluded Whether the printed prices included tax, which was removed
 *   unless `keepsIncludedTax`.
 */

function sumTotals(entries) {
  return sumBy(entries, (entry) => entry.totalHT);
}

/** Where a damaged row allows several repairs, takes the one that makes the invoice add up. */
function reconcileRepairs(lines, missingAmount) {
  if (isSameAmount(missingAmount, 0)) return lines;
  const findFit = (line) =>
    line.alternatives.find(({ amount }) => isSameAmount(amount - line.totalHT, missingAmount));
  const damagedLine = lines.find(findFit);
  if (!damagedLine) return lines;
  const { quantity, unitPrice, amount } = findFit(damagedLine);
  const repair = { quantity, unitPriceHT: roundTo(unitPrice, 4), totalHT: amount };
  return lines.map((line) => (line === damagedLine ? { ...line, ...repair } : line));
}

function readPages(pages) {
  if (pages.some((fragments) => fragments.length > MAXIMUM_FRAGMENTS_PER_PAGE)) {
    const message = `A page has more than ${MAXIMUM_FRAGMENTS_PER_PAGE} fragments`;
    throw new AppError('invoice_too_dense', message);
  }
  const rowsByPage = pages.map(buildRows).filter((rows) => rows.length > 0);
  const hasCents = rowsByPage
    .flat()
    .some((row) => row.tokens.some(({ text, number }) => number && /\d[.,]\d\d\D*$/.test(text)));
  return { tables: rowsByPage.map((rows) => readTable(rows, hasCents)), hasCents };
}

/**
 * Reads an invoice from the text of its pages, with no template.
 *
 * @param {{ text: string, cornerPoints: { x: number, y: number }[] }[][]} pages
 * @param {{ country: string, shopName?: string, keepsIncludedTax?: boolean }} options The shop's
 *   country decides whether 03/04 is in March. Its name, when given, is never taken for the
 *   supplier's. `keepsIncludedTax` leaves tax-included lines and charges as printed.
 * @returns {Invoice}
 * @throws {AppError} `invoice_too_dense` for a page of more than 3,000 fragments.
 */
export function parseInvoice(pages, { country, shopName = '', keepsIncludedTax = false }) {
  const { tables, hasCents } = readPages(pages);
  const entries = tables.map(classifyEntries);
  const printedLines = entries.flatMap(({ lines }) => lines);
  const printedCharges = entries.flatMap(({ charges }) => charges);
  const rowsAbove = tables.flatMap((table) => table.rowsAbove);
  const rowsBelow = tables.flatMap((table) => table.rowsBelow);

  const [lineSum, chargeSum] = [sumTotals(printedLines), sumTotals(printedCharges)];
  const totals = readTotals(rowsBelow, { lineSum, chargeSum, hasCents });
  const includesTax = isTaxIncluded(lineSum + chargeSum, totals, rowsBelow);
  const printedSum = (includesTax ? totals.totalTTC : totals.totalHT) ?? lineSum + chargeSum;
  const lines = reconcileRepairs(printedLines, printedSum - lineSum - chargeSum);
  const removesTax = includesTax && !keepsIncludedTax;
  const convertToNet = (list) => (removesTax ? removeIncludedTax(list, totals, rowsBelow) : list);

  return {
    supplier: tables.length > 0 ? readSupplier(tables[0], shopName) : null,
    date: readDate(rowsAbove, country) ?? readDate(rowsBelow, country),
    invoiceNumber: readInvoiceNumber(rowsAbove) ?? readInvoiceNumber(rowsBelow),
    lines: convertToNet(lines).map(({ alternatives, taxMark, ...line }) => line),
    charges: convertToNet(printedCharges).map(({ taxMark, ...charge }) => charge),
    ...totals,
    isTaxIncluded: includesTax,
  };
}

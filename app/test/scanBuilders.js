import { createReview } from '../src/importers/invoice/review/review';

// Plain inputs of the invoice review, with defaults for the fields that a test does not care about.

export const SUPPLIER = { id: 'valcourbe', name: 'Valcourbe Fleurs' };

/** By default, a stem is known to cost 1.00. */
export function buildItem(name, fields) {
  const price = { packPrice: 10, unitsPerPack: 10, source: 'invoice' };
  return { id: name, name, unit: 'stem', unitsPerPack: 10, price, ...fields };
}

export const ROSE = buildItem('Rose Red Naomi');

export function buildPrintedLine({ quantity = 20, unitPriceHT = 1, ...fields } = {}) {
  return {
    description: ROSE.name,
    quantity,
    unitPriceHT,
    priceUnit: 'stem',
    unitsPerPack: null,
    totalHT: quantity * unitPriceHT,
    status: 'exact',
    ...fields,
  };
}

export function buildShop(fields) {
  const defaults = { items: [ROSE], suppliers: [SUPPLIER], aliases: [] };
  return { ...defaults, today: '2027-04-10', isVatRegistered: true, ...fields };
}

/** By default, 20 roses at 1.00, with 2.00 of tax. */
export function buildInvoice(fields) {
  return {
    supplier: SUPPLIER.name,
    date: '2027-04-09',
    invoiceNumber: 'FA-1',
    lines: [buildPrintedLine()],
    charges: [],
    totalHT: 20,
    taxAmount: 2,
    totalTTC: 22,
    isTaxIncluded: false,
    ...fields,
  };
}

export function buildReview(invoiceFields, shopFields) {
  return createReview(buildInvoice(invoiceFields), buildShop(shopFields), 'Other charge');
}

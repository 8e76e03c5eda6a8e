import { parseNumber, parsePercent } from '../values/parseNumber';
import { listVatRates, SALES_TAX_COUNTRIES } from '../values/taxRates';
import { hasTag } from './profileColumns';

const AMOUNT_TAGS = ['total', 'subtotal', 'sales', 'price', 'net', 'gross'];
const BASIS_TAGS = ['includesTax', 'excludesTax', 'afterDiscount', 'beforeDiscount'];
const EXCLUDED_TAGS = ['id', 'date', 'qty', 'refund', 'cancellation', 'afterRefund'];
const MIN_PAID_FILL_RATIO = 0.8;

function hasOnlyTag(column, tag) {
  return hasTag(column, tag) && column.tags.size === 1 && column.unknownWordCount === 0;
}

// A column named just "VAT" holds amounts in some tills and rates in others.
function holdsRates({ cells }, country) {
  if (SALES_TAX_COUNTRIES.includes(country) || cells.some((cell) => /[^\d.,]/.test(cell)))
    return false;
  const rateCells = cells.filter(parsePercent);
  const scaleCount = new Set(rateCells.map((cell) => parseNumber(cell, '.') < 1)).size;
  return (
    scaleCount === 1 &&
    rateCells.every((cell) => listVatRates(country).includes(parsePercent(cell)))
  );
}

function getTaxKind(column, country) {
  if (column.valueType === 'percent') return hasTag(column, 'numbered') ? null : 'rate';
  if (hasTag(column, 'rate', 'type')) return 'rate';
  if (hasTag(column, 'unit', 'label')) return null;
  return !hasTag(column, 'total', 'order', 'numbered') && holdsRates(column, country)
    ? 'rateOrTax'
    : 'tax';
}

function getMoneyKind(column, country) {
  const isUnrelated = hasTag(column, 'unrelated') && !hasTag(column, 'regionalTax');
  if (isUnrelated || hasTag(column, ...EXCLUDED_TAGS)) return null;
  if (column.valueType === 'date') return null;
  if (column.valueType === 'text') {
    // Invalid cells can outnumber valid ones in a short file.
    const isAmount = hasTag(column, 'total') && column.cells.some((cell) => parseNumber(cell, '.'));
    if (!isAmount) return null;
  }
  if (hasTag(column, 'shipping')) {
    return column.valueType === 'number' && !hasTag(column, 'discount') ? 'shipping' : null;
  }
  if (hasTag(column, 'fee')) return null;
  if (hasTag(column, 'discount')) {
    if (hasTag(column, 'tax', 'label', 'type')) return null;
    if (hasTag(column, 'price')) return 'amount';
    return hasTag(column, 'rate') || column.valueType === 'percent'
      ? 'discountPercent'
      : 'discount';
  }
  if (hasTag(column, 'tax')) return getTaxKind(column, country);
  if (hasTag(column, 'rate'))
    return hasOnlyTag(column, 'rate') && holdsRates(column, country) ? 'rate' : null;
  if (column.valueType === 'empty' || column.valueType === 'percent') return null;
  // WooCommerce calls the selling price "Item Cost".
  if (hasTag(column, 'cost')) return hasTag(column, 'item') ? 'itemCost' : null;
  return hasTag(column, ...AMOUNT_TAGS, ...BASIS_TAGS) ? 'amount' : null;
}

// Many blanks, 0 or 1 would make "Paid" a flag or a record of what is still owed.
function holdsPaidAmounts(column) {
  return (
    hasOnlyTag(column, 'payment') &&
    column.valueType === 'number' &&
    column.fillRatio >= MIN_PAID_FILL_RATIO &&
    !column.cells.some((cell) => [0, 1].includes(parseNumber(cell, '.')))
  );
}

/**
 * @param {import('./profileColumns').Column[]} columns
 * @returns The columns about money, each with its `kind`: 'amount', 'tax', 'rate', 'rateOrTax',
 *   'discount', 'discountPercent', 'shipping' or 'itemCost'.
 */
export function classifyMoneyColumns(columns, country) {
  const classifiedColumns = columns.map((column) => ({
    ...column,
    kind: getMoneyKind(column, country),
  }));
  // "Paid" is the line's total only where no other column can be: tills use it for the tender.
  const hasTotal = filterByKind(classifiedColumns, 'amount').some(
    (column) => !hasTag(column, 'price') || hasTag(column, 'total'),
  );
  return classifiedColumns
    .map((column) =>
      !hasTotal && holdsPaidAmounts(column) ? { ...column, kind: 'amount' } : column,
    )
    .filter(({ kind }) => kind !== null);
}

export function filterByKind(columns, kind) {
  return columns.filter((column) => column.kind === kind);
}

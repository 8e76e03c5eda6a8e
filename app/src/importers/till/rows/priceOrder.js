import { allocateAmount } from '../../../domain/allocateAmount';
import { sumBy } from '../../../domain/collections';
import { listRoleColumns } from '../mapping/columnRoles';
import { KNOWN_VAT_RATES, matchesTaxRate } from '../values/taxRates';
import { createRejection } from './createLineReader';
import { sumMagnitudes } from './readAdjustments';

function readOrderValue(orderRows, columnIndexes, decimalMark) {
  if (columnIndexes[0] === null || columnIndexes.length === 0) return undefined;
  const values = orderRows.map((row) => sumMagnitudes(row, columnIndexes, decimalMark));
  return values.includes(null) ? null : (values.find(Boolean) ?? values[0]);
}

// Tax included in an order may cover shipping or several rates, so only a legal rate is trusted.
function findIncludedRate(orderAmount, orderTax) {
  return KNOWN_VAT_RATES.find((rate) => matchesTaxRate(orderAmount - orderTax, orderTax, rate));
}

/**
 * Applies discounts and tax to the lines of one order.
 * @param {import('./createLineReader').Line[]} lines
 * @param {{ rows: import('..').Row[], hasRejectedLine: boolean }} order
 * @returns Per line, `{ line, total, tax, vatRate }` in magnitudes, or a rejection.
 */
export function priceOrder(lines, order, mapping) {
  const { columns, decimalMark, isTaxAdded } = mapping;
  const rejectLines = (reason, index) =>
    lines.map(({ row }) => createRejection(row, reason, index));
  const statedDiscount = readOrderValue(order.rows, [columns.orderDiscount], decimalMark);
  const orderTax = readOrderValue(order.rows, listRoleColumns(mapping, 'orderTax'), decimalMark);
  if (statedDiscount === null) return rejectLines('invalid_discount', columns.orderDiscount);
  if (orderTax === null && isTaxAdded) return rejectLines('invalid_tax', columns.orderTax);

  const lineDiscount = sumBy(lines, (line) => line.discount);
  const overlap = mapping.isLineDiscountInOrderDiscount ? lineDiscount : 0;
  const orderDiscount = Math.max(0, (statedDiscount ?? 0) - overlap);
  const addedOrderTax = isTaxAdded ? (orderTax ?? 0) : 0;
  if (order.hasRejectedLine && orderDiscount + addedOrderTax > 0) {
    return rejectLines('incomplete_order', columns.orderId);
  }
  const orderAmount = sumBy(lines, (line) => line.amount) - lineDiscount - orderDiscount;
  if (orderAmount < -0.01) return rejectLines('invalid_discount', columns.orderDiscount);

  const weights = lines.map((line) => line.amount);
  const discountShares = allocateAmount(orderDiscount, weights);
  const taxShares = allocateAmount(addedOrderTax, weights);
  const includedRate =
    !isTaxAdded && orderTax > 0 ? findIncludedRate(orderAmount, orderTax) : undefined;
  return lines.map((line, index) => {
    const amount = Math.max(0, line.amount - line.discount - discountShares[index]);
    const vatRate = line.vatRate ?? includedRate;
    if (!isTaxAdded) return { line, total: amount, tax: line.tax, vatRate };
    const tax = line.tax ?? (orderTax === undefined ? undefined : taxShares[index]);
    return { line, total: amount + (tax ?? (amount * (vatRate ?? 0)) / 100), tax, vatRate };
  });
}

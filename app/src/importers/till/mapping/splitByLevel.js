// Web shops export an order's total, tax and discount beside its lines: repeated on each, or on the
// first only. Read as line amounts, they would be counted several times.
import { filterByKind } from './classifyMoneyColumns';
import { hasTag } from './profileColumns';
import { getValue, isClose } from './sampleLines';

const CONCLUSIVE_ORDER_COUNT = 3;

function hasOneValuePerOrder(orders, { index, kind }) {
  // Etsy writes 0 as the tax and discount of an order's other lines. An amount of 0 is a free item.
  const fillers = kind === 'tax' || kind === 'discount' ? [null, 0] : [null];
  return orders.every(([firstLine, ...otherLines]) =>
    otherLines.every(({ values }) => [...fillers, firstLine.values[index]].includes(values[index])),
  );
}

// A line total whose neighbour happens to be blank still equals its own line's price.
function exceedsOwnLine(line, column, amounts) {
  const value = getValue(line, column);
  const isOwnPrice = (other) =>
    other !== column && hasLineHeader(other) && isClose(getValue(line, other) * line.qty, value);
  return value > 0 && !amounts.some(isOwnPrice);
}

function hasLineHeader(column) {
  return (
    hasTag(column, 'line', 'item', 'unit') ||
    (hasTag(column, 'price') && !hasTag(column, 'total', 'order'))
  );
}

/**
 * @param {import('./sampleLines').SampleLine[][]} orders
 * @returns The money columns that describe a line, and those that describe a whole order.
 */
export function splitByLevel(orders, moneyColumns) {
  const mixedOrders = orders.filter((lines) => lines.some(({ name }) => name !== lines[0].name));
  const amounts = moneyColumns.filter(({ kind }) => kind === 'amount' || kind === 'itemCost');
  const candidates = moneyColumns.filter(
    (column) =>
      ['amount', 'tax', 'discount'].includes(column.kind) &&
      !hasLineHeader(column) &&
      hasOneValuePerOrder(mixedOrders, column),
  );

  const isConclusive = mixedOrders.length >= CONCLUSIVE_ORDER_COUNT;
  const hasVaryingAmount = amounts.some((column) => !hasOneValuePerOrder(mixedOrders, column));
  const hasShipping = filterByKind(moneyColumns, 'shipping').length > 0;
  const orderAmounts = filterByKind(candidates, 'amount').filter(
    (column) =>
      hasTag(column, 'order') ||
      isConclusive ||
      hasShipping ||
      (hasVaryingAmount && mixedOrders.some(([line]) => exceedsOwnLine(line, column, amounts))),
  );
  // With one row per order, the order's amounts are the line's.
  if (orderAmounts.length === amounts.length && !isConclusive) {
    return { lineColumns: moneyColumns, orderColumns: [] };
  }

  const isOrderExport =
    hasShipping ||
    orderAmounts.length > 0 ||
    candidates.some((column) => column.kind === 'tax' && hasTag(column, 'order'));
  const orderColumns = candidates.filter((column) =>
    column.kind === 'amount'
      ? orderAmounts.includes(column)
      : isOrderExport || hasTag(column, 'order'),
  );
  const lineColumns = moneyColumns.filter((column) => !orderColumns.includes(column));
  return { lineColumns, orderColumns };
}

import { getLineAmount } from './findBaseAmount';
import { getValue, isClose, sumValues } from './sampleLines';

// How much of the discounts is still to be deducted from the lines, the likeliest first.
const DISCOUNT_MODES = {
  orderIncludesLines: ({ lineDiscount, orderDiscount }) => Math.max(lineDiscount, orderDiscount),
  orderAndLines: ({ lineDiscount, orderDiscount }) => lineDiscount + orderDiscount,
  linesOnly: ({ lineDiscount }) => lineDiscount,
};

function summarizeOrder(lines, { base, formulas, isDiscountPending, columns }) {
  const order = { subtotal: 0, lineDiscount: 0, tax: sumValues(lines[0], columns.taxes) };
  for (const line of lines) {
    const amount = getLineAmount(line, base);
    const discount = isDiscountPending ? formulas.getDiscount(line, amount) : 0;
    order.subtotal += amount;
    order.lineDiscount += discount;
    if (columns.taxes.length === 0) order.tax += formulas.getTax(line, amount - discount);
  }
  return {
    ...order,
    orderDiscount: getValue(lines[0], columns.discount),
    total: getValue(lines[0], columns.total),
    shippingAmounts: [0, ...columns.shippings.map((column) => getValue(lines[0], column))],
    roundingCount: lines.reduce((count, line) => count + line.qty, 2),
  };
}

/**
 * Finds the calculation that leads from the lines to their orders' totals.
 * @returns {{ discountMode: keyof DISCOUNT_MODES, isTaxAdded: boolean | null } | null} null when
 *   none does. `isTaxAdded` is null when both choices fit.
 */
export function reconcileOrders(sampledOrders, context) {
  const orders = sampledOrders.map((lines) => summarizeOrder(lines, context));

  function countMatches(discountMode, isTaxAdded) {
    return orders.filter((order) => {
      const amount =
        order.subtotal - DISCOUNT_MODES[discountMode](order) + (isTaxAdded ? order.tax : 0);
      return order.shippingAmounts.some((shipping) =>
        isClose(amount + shipping, order.total, order.roundingCount),
      );
    }).length;
  }

  const calculations = Object.keys(DISCOUNT_MODES).map((discountMode) => ({
    discountMode,
    addedCount: countMatches(discountMode, true),
    includedCount: countMatches(discountMode, false),
  }));
  const matchCounts = calculations.map((entry) => Math.max(entry.addedCount, entry.includedCount));
  const matchCount = Math.max(...matchCounts);
  if (matchCount === 0 || matchCount < orders.length / 2) return null;
  const { discountMode, addedCount, includedCount } = calculations[matchCounts.indexOf(matchCount)];
  return {
    discountMode,
    isTaxAdded: addedCount === includedCount ? null : addedCount > includedCount,
  };
}

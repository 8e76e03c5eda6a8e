import { filterByKind } from './classifyMoneyColumns';
import { createLineFormulas } from './createLineFormulas';
import { decideTaxAdded, isDiscountDeducted, isLineDiscountPending } from './decideAdjustments';
import { findBaseAmount, scoreAmountHeader } from './findBaseAmount';
import { findTaxColumns, resolveTaxKinds } from './findTaxColumns';
import { findBestColumn, weighTags } from './profileColumns';
import { reconcileOrders } from './reconcileOrders';
import { getValue } from './sampleLines';
import { splitByLevel } from './splitByLevel';

function findColumnOfKind(columns, kind) {
  return findBestColumn(
    filterByKind(columns, kind),
    (column) => weighTags(column, { total: 0.5, order: 1 }) + column.fillRatio,
  );
}

function decideOrderDiscountMode(orders, amounts, formulas, orderDiscount) {
  const singleLines = orders.filter((lines) => lines.length === 1).flat();
  const isDeducted = isDiscountDeducted(singleLines, amounts, {
    getTax: formulas.getTax,
    getDiscount: (line) => getValue(line, orderDiscount),
  });
  return isDeducted ? 'linesOnly' : 'orderAndLines';
}

/**
 * Works out how a line's total including tax follows from the columns about money.
 * @param {import('./sampleLines').SampleLine[][]} orders
 * @returns null when no column gives a line's amount.
 */
export function findAmountColumns(orders, moneyColumns, country) {
  const lines = orders.flat();
  const { lineColumns, orderColumns } = splitByLevel(orders, resolveTaxKinds(lines, moneyColumns));
  const taxes = findTaxColumns(lineColumns);
  const rate = findColumnOfKind(lineColumns, 'rate');
  const discounts = filterByKind(lineColumns, 'discount');
  const discount = findColumnOfKind(lineColumns, 'discount');
  const discountPercent = discount ? null : findColumnOfKind(lineColumns, 'discountPercent');
  const formulas = createLineFormulas({ taxes, rate, discounts, discountPercent, country });

  const amounts = findBaseAmount(lines, lineColumns, formulas);
  const { base } = amounts;
  if (!base) return null;
  const isDiscountPending = isLineDiscountPending(
    lines,
    amounts,
    formulas,
    discount ?? discountPercent,
  );

  const orderTaxes = formulas.hasTax ? [] : findTaxColumns(orderColumns);
  const orderDiscount = findColumnOfKind(orderColumns, 'discount');
  const orderTotal = findBestColumn(filterByKind(orderColumns, 'amount'), scoreAmountHeader);
  const shippings = filterByKind(lineColumns, 'shipping');
  const columns = { taxes: orderTaxes, discount: orderDiscount, total: orderTotal, shippings };
  const calculation =
    orderTotal && reconcileOrders(orders, { base, formulas, isDiscountPending, columns });
  const discountMode =
    calculation?.discountMode ?? decideOrderDiscountMode(orders, amounts, formulas, orderDiscount);

  const hasOrderTax = orderTaxes.length > 0;
  const reconciledTaxAdded = calculation?.isTaxAdded ?? null;
  // An order total may itself exclude tax, so only a match with added tax overrides a line's own.
  const taxAdded =
    reconciledTaxAdded || (reconciledTaxAdded === false && hasOrderTax)
      ? { value: reconciledTaxAdded, isAmbiguous: false }
      : decideTaxAdded(lines, amounts, formulas, { country, isDiscountPending, hasOrderTax });

  return {
    columns: {
      [base.isUnitPrice ? 'unitPrice' : 'total']: base.column,
      tax: taxes[0],
      vatRate: rate,
      discount: isDiscountPending ? discount : null,
      discountPercent: isDiscountPending ? discountPercent : null,
      orderDiscount: discountMode === 'linesOnly' ? null : orderDiscount,
      orderTax: orderTaxes[0],
    },
    additionalTaxes: [...taxes.slice(1), ...orderTaxes.slice(1)],
    taxAdded,
    isLineDiscountInOrderDiscount: discountMode === 'orderIncludesLines',
    isPriceBasisAmbiguous: Boolean(base.isBasisAmbiguous) && !calculation,
  };
}

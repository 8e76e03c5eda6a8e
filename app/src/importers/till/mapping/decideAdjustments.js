// Decides whether the base amount still lacks its discount and its tax.
import { SALES_TAX_COUNTRIES } from '../values/taxRates';
import { getLineAmount, isDerived } from './findBaseAmount';
import { hasTag } from './profileColumns';
import { holdsForMost, isClose } from './sampleLines';

/** Whether the values show that `base` is another amount less the discount. */
export function isDiscountDeducted(lines, { base, others }, { getTax, getDiscount }) {
  const discountedLines = lines.filter((line) => getDiscount(line, 1) > 0);
  return others.some((other) =>
    [0, 1, -1].some((taxSign) =>
      isDerived(discountedLines, other, base, (line, amount) => {
        const discount = getDiscount(line, amount);
        return taxSign * getTax(line, amount - discount) - discount;
      }),
    ),
  );
}

export function isLineDiscountPending(lines, amounts, formulas, discountColumn) {
  const { base, others } = amounts;
  if (!discountColumn || hasTag(base.column, 'afterDiscount')) return false;
  if (isDiscountDeducted(lines, amounts, formulas)) return false;
  if (base.isUnitPrice || hasTag(base.column, 'beforeDiscount')) return true;

  // Tills write columns in the order of the calculation, so a later discount may still apply.
  if (discountColumn.index < base.column.index) return false;
  const discountedLines = lines.filter((line) => formulas.getDiscount(line, 1) > 0);
  const isUndiscounted = others.some(
    (other) =>
      other.isUnitPrice &&
      holdsForMost(discountedLines, (line) =>
        isClose(getLineAmount(line, other), getLineAmount(line, base)),
      ),
  );
  if (isUndiscounted) return true;
  // Odoo's "Subtotal" is its discounted "Subtotal w/o tax" plus a tax that has no column.
  const hasDiscountedNetAmount = others.some(
    (other) =>
      hasTag(other.column, 'excludesTax') &&
      isDiscountDeducted(lines, { base: other, others }, formulas),
  );
  return !hasDiscountedNetAmount && hasTag(base.column, 'gross', 'subtotal');
}

function compareWithOtherAmounts(lines, { base, others }, { getTax, getDiscount }) {
  // A gap that equals both the tax and the discount shows nothing.
  const taxedLines = lines.filter(
    (line) => getTax(line, 1) > 0 && getTax(line, 1) !== getDiscount(line, 1),
  );
  const differsByTax = (source, target) =>
    isDerived(taxedLines, source, target, getTax) ||
    isDerived(taxedLines, source, target, (line, amount) => {
      const discount = getDiscount(line, amount);
      return getTax(line, amount - discount) - discount;
    });
  if (others.some((other) => differsByTax(other, base))) return false;
  if (others.some((other) => differsByTax(base, other))) return true;
  return null;
}

function compareWithRates(lines, getAmount, { getTax, fitsNetAmount }) {
  const taxedLines = lines.filter((line) => getTax(line, 0) > 0);
  const countFits = (getNetAmount) =>
    taxedLines.filter((line) => fitsNetAmount(line, getNetAmount(line))).length;
  const addedCount = countFits(getAmount);
  const includedCount = countFits((line) => getAmount(line) - getTax(line, 0));
  if (addedCount === includedCount) return null;
  return Math.max(addedCount, includedCount) >= taxedLines.length / 2
    ? addedCount > includedCount
    : null;
}

/** @returns {{ value: boolean, isAmbiguous: boolean }} */
export function decideTaxAdded(
  lines,
  amounts,
  formulas,
  { country, isDiscountPending, hasOrderTax },
) {
  const { column } = amounts.base;
  const isSalesTaxCountry = SALES_TAX_COUNTRIES.includes(country);
  const getAmount = (line) => {
    const amount = getLineAmount(line, amounts.base);
    return isDiscountPending ? amount - formulas.getDiscount(line, amount) : amount;
  };

  if (hasTag(column, 'includesTax', 'excludesTax')) {
    return { value: hasTag(column, 'excludesTax'), isAmbiguous: false };
  }
  if (!formulas.hasTax && !hasOrderTax) {
    return { value: false, isAmbiguous: hasTag(column, 'net') };
  }
  const hasComparableRates = formulas.hasTaxAmount && (formulas.hasRate || !isSalesTaxCountry);
  const value =
    compareWithOtherAmounts(lines, amounts, formulas) ??
    (hasComparableRates ? compareWithRates(lines, getAmount, formulas) : null);
  if (value !== null) return { value, isAmbiguous: false };

  const isFinalTotal =
    (hasTag(column, 'final') && !hasTag(column, 'item', 'line')) ||
    (!amounts.base.isUnitPrice && column.index > formulas.taxColumnIndex);
  const isNetByHeader = hasTag(column, 'net', 'subtotal');
  return {
    value: isNetByHeader || (isSalesTaxCountry && (hasOrderTax || !isFinalTotal)),
    isAmbiguous: hasOrderTax || lines.some((line) => formulas.getTax(line, 1) > 0),
  };
}

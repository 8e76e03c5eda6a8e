// Chooses, among a line's amounts, the one closest to what the customer paid.
import { filterByKind } from './classifyMoneyColumns';
import { decideBasis } from './decideBasis';
import { findBestColumn, hasTag, weighTags } from './profileColumns';
import { getValue, hasValue, holdsForMost, isClose } from './sampleLines';

// "Net" outweighs "gross" because most tills mean "after discounts". Where they mean "before tax",
// the values say so.
const WEIGHTS = {
  includesTax: 4,
  afterDiscount: 2,
  total: 1,
  line: 1,
  net: 0.5,
  gross: -0.5,
  subtotal: -1.5,
  payment: -2,
  excludesTax: -2,
  beforeDiscount: -5,
};
const DERIVED_AMOUNT_WEIGHT = 2;
const MAX_TAX_FACTOR = 1.28;

export function scoreAmountHeader(column) {
  return weighTags(column, WEIGHTS) + column.fillRatio;
}

/** Returns the amount of the whole line according to `amount`, `{ column, isUnitPrice }`. */
export function getLineAmount(line, { column, isUnitPrice }) {
  return getValue(line, column) * (isUnitPrice ? line.qty : 1);
}

/** Whether `target` is `source` plus `getChange(line, sourceAmount)`, where that is not zero. */
export function isDerived(lines, source, target, getChange) {
  const getLineChange = (line) => getChange(line, getLineAmount(line, source));
  return holdsForMost(
    lines.filter(
      (line) =>
        getValue(line, source.column) > 0 &&
        hasValue(line, target.column) &&
        getLineChange(line) !== 0,
    ),
    (line) =>
      isClose(
        getLineAmount(line, source) + getLineChange(line),
        getLineAmount(line, target),
        source.isUnitPrice || target.isUnitPrice ? 2 + line.qty : 2,
      ),
  );
}

function isSuperseded(lines, source, target, { getTax, getDiscount, hasTax }) {
  if (!hasTax && hasTag(target.column, 'excludesTax') && !hasTag(source.column, 'excludesTax'))
    return false;
  const getBoth = (line, amount) =>
    getTax(line, amount - getDiscount(line, amount)) - getDiscount(line, amount);
  const changes = [getTax, (line, amount) => -getDiscount(line, amount), getBoth];
  if (changes.some((getChange) => isDerived(lines, source, target, getChange))) return true;

  // With no tax column, "gross" includes tax when it exceeds "net" on lines without a discount.
  return (
    hasTag(source.column, 'net') &&
    hasTag(target.column, 'gross') &&
    !hasTag(target.column, 'beforeDiscount') &&
    holdsForMost(
      lines.filter((line) => getValue(line, source.column) > 0 && getDiscount(line, 1) === 0),
      (line) => {
        const factor = getLineAmount(line, target) / getLineAmount(line, source);
        return factor > 1 && factor < MAX_TAX_FACTOR;
      },
    )
  );
}

// The amount that no other is derived from, preferably one that is itself derived.
function findFinalAmount(lines, amounts, formulas) {
  const steps = amounts
    .flatMap((source) => amounts.map((target) => ({ source, target })))
    .filter(
      ({ source, target }) => source !== target && isSuperseded(lines, source, target, formulas),
    );
  const finalAmounts = amounts.filter((amount) => !steps.some(({ source }) => source === amount));
  return findBestColumn(
    finalAmounts.length > 0 ? finalAmounts : amounts,
    (amount) =>
      scoreAmountHeader(amount.column) +
      (steps.some(({ target }) => target === amount) ? DERIVED_AMOUNT_WEIGHT : 0),
  );
}

/**
 * @param {import('./sampleLines').SampleLine[]} lines
 * @param {import('./createLineFormulas').LineFormulas} formulas
 * @returns {{ base: object | null, others: object[] }} Amounts of the form
 *   `{ column, isUnitPrice, isBasisAmbiguous }`.
 */
export function findBaseAmount(lines, lineColumns, formulas) {
  const columns = filterByKind(lineColumns, 'amount');
  if (columns.length === 0) {
    const [column] = filterByKind(lineColumns, 'itemCost');
    return { base: column ? { column, isUnitPrice: true } : null, others: [] };
  }

  // A till that shows a price before and after its discount is describing the whole line.
  const showsCalculation =
    columns.length > 1 && columns.some((column) => hasTag(column, 'beforeDiscount'));
  const amounts = columns.map((column) => {
    const basis = decideBasis(lines, column, { columns, ...formulas });
    const isBasisAmbiguous = basis === 'unknown';
    return {
      column,
      isUnitPrice: isBasisAmbiguous ? !showsCalculation : basis === 'unit',
      isBasisAmbiguous,
    };
  });
  const totals = amounts.filter(({ isUnitPrice }) => !isUnitPrice);
  // A unit price with tax is of more use than a total to which no tax can be added.
  const hasUsableTotal = totals.some(
    ({ column }) => formulas.hasTax || !hasTag(column, 'excludesTax'),
  );
  const candidates = hasUsableTotal ? totals : amounts;
  const base = findFinalAmount(lines, candidates, formulas);
  return { base, others: amounts.filter((amount) => amount !== base) };
}

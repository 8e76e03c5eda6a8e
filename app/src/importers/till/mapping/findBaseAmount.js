// Chooses, among a line's amounts, the one closest to what the customer paid.
import { filterByKind } from './classifyMoneyColumns';
import { findBestColumn, hasTag, weighTags } from './profileColumns';
import { getValue, holdsForMost, isClose } from './sampleLines';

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
const MAX_TAX_FACTOR = 1.28;

export function findBestAmount(columns) {
  return findBestColumn(columns, (column) => weighTags(column, WEIGHTS) + column.fillRatio);
}

/** Returns the amount of the whole line according to `amount`, `{ column, isUnitPrice }`. */
export function getLineAmount(line, { column, isUnitPrice }) {
  return getValue(line, column) * (isUnitPrice ? line.qty : 1);
}

/** Whether `target` is `source` plus `getChange(line, sourceAmount)`, where that is not zero. */
export function isDerived(lines, source, target, getChange) {
  const getLineChange = (line) => getChange(line, getLineAmount(line, source));
  return holdsForMost(
    lines.filter((line) => getValue(line, source.column) > 0 && getLineChange(line) !== 0),
    (line) =>
      isClose(
        getLineAmount(line, source) + getLineChange(line),
        getLineAmount(line, target),
        source.isUnitPrice || target.isUnitPrice ? 2 + line.qty : 2,
      ),
  );
}

// Compares the lines of one product: a unit price stays, and a total follows the quantity.
function compareAcrossQuantities(lines, column) {
  const firstLineByName = new Map();
  let balance = 0;
  for (const line of lines.filter((candidate) => getValue(candidate, column) > 0)) {
    const firstLine = firstLineByName.get(line.name) ?? line;
    firstLineByName.set(line.name, firstLine);
    if (firstLine.qty === line.qty) continue;
    const [firstValue, value] = [getValue(firstLine, column), getValue(line, column)];
    if (isClose(firstValue, value)) balance += 1;
    else if (isClose(firstValue / firstLine.qty, value / line.qty)) balance -= 1;
  }
  return balance;
}

function decideBasis(lines, column, { columns, getTax, hasTaxAmount, fitsTax }) {
  const bulkLines = lines.filter((line) => line.qty !== 1 && getValue(line, column) > 0);
  const others = columns.filter((other) => other !== column);
  const isMultiple = (price, total) =>
    holdsForMost(bulkLines, (line) =>
      isClose(getValue(line, price) * line.qty, getValue(line, total), 1 + line.qty),
    );
  if (hasTag(column, 'unit') || others.some((other) => isMultiple(column, other))) return 'unit';
  if (!hasTag(column, 'price') || hasTag(column, 'total')) return 'line';
  if (others.some((other) => isMultiple(other, column))) return 'line';

  const taxedLines = hasTaxAmount ? bulkLines.filter((line) => getTax(line, 0) > 0) : [];
  const isTaxGap = (other) =>
    holdsForMost(taxedLines, (line) =>
      isClose(Math.abs(getValue(line, column) - getValue(line, other)), getTax(line, 0)),
    );
  if (others.some(isTaxGap)) return 'line';
  const balance = compareAcrossQuantities(lines, column);
  if (balance !== 0) return balance > 0 ? 'unit' : 'line';
  if (holdsForMost(taxedLines, (line) => fitsTax(line, getValue(line, column) * line.qty)))
    return 'unit';
  if (holdsForMost(taxedLines, (line) => fitsTax(line, getValue(line, column)))) return 'line';
  return bulkLines.length > 0 ? 'unknown' : 'unit';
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
  const finalAmounts = candidates.filter(
    (source) =>
      !candidates.some(
        (target) => target !== source && isSuperseded(lines, source, target, formulas),
      ),
  );
  const best = findBestAmount(
    (finalAmounts.length > 0 ? finalAmounts : candidates).map(({ column }) => column),
  );
  return {
    base: amounts.find(({ column }) => column === best),
    others: amounts.filter(({ column }) => column !== best),
  };
}

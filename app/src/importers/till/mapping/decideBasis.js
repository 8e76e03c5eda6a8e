import { hasTag } from './profileColumns';
import { getValue, hasValue, holdsForMost, isClose } from './sampleLines';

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

/** @returns {'unit' | 'line' | 'unknown'} Whether `column` is per unit or for the whole line. */
export function decideBasis(lines, column, { columns, getTax, hasTaxAmount, fitsTax }) {
  const bulkLines = lines.filter((line) => line.qty !== 1 && getValue(line, column) > 0);
  const others = columns.filter((other) => other !== column);
  const isMultiple = (price, total) =>
    holdsForMost(
      bulkLines.filter((line) => hasValue(line, price) && hasValue(line, total)),
      (line) => isClose(getValue(line, price) * line.qty, getValue(line, total), 1 + line.qty),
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

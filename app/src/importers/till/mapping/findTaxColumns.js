import { filterByKind } from './classifyMoneyColumns';
import { findBestColumn, hasTag, weighTags } from './profileColumns';
import { getValue, holdsForMost, isClose } from './sampleLines';

function isPartialTax(column) {
  return hasTag(column, 'numbered', 'regionalTax');
}

/** Returns the column of all tax or else the columns that add up to it, such as GST and PST. */
export function findTaxColumns(columns) {
  const taxes = filterByKind(columns, 'tax');
  const wholeTax = findBestColumn(
    taxes.filter((column) => !isPartialTax(column)),
    (column) => weighTags(column, { total: 0.5, line: 0.5, subtotal: -1 }) + column.fillRatio,
  );
  if (wholeTax) return [wholeTax];
  return taxes.filter(({ valueType }) => valueType === 'number');
}

/** Settles each 'rateOrTax' column: it holds amounts if it is the gap between two others. */
export function resolveTaxKinds(lines, moneyColumns) {
  const amounts = filterByKind(moneyColumns, 'amount');
  const hasRateColumn = filterByKind(moneyColumns, 'rate').length > 0;
  return moneyColumns.map((column) => {
    if (column.kind !== 'rateOrTax') return column;
    const isGap = amounts.some((net) =>
      amounts.some((gross) =>
        holdsForMost(lines, (line) =>
          isClose(getValue(line, net) + getValue(line, column), getValue(line, gross)),
        ),
      ),
    );
    return { ...column, kind: isGap || hasRateColumn ? 'tax' : 'rate' };
  });
}

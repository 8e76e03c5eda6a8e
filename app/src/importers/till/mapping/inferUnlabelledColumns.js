import { getCell } from '../values/getCell';
import { parseTime } from '../values/parseDateTime';
import { parseNumber } from '../values/parseNumber';
import { computeShare } from './profileColumns';

const SAMPLE_ROW_COUNT = 50;
const MAX_NUMBER_COLUMN_COUNT = 8;

function isQuantityColumn({ cells }) {
  const isRunningNumber =
    cells.length > 2 && cells.slice(1).every((cell, index) => Number(cell) > Number(cells[index]));
  return !isRunningNumber && computeShare(cells, (cell) => /^-?\d{1,3}$/.test(cell)) >= 0.8;
}

function getSingle(columns) {
  return columns.length === 1 ? columns[0] : null;
}

function isProduct(rows, columns) {
  const productShare = computeShare(rows, (row) => {
    const [qty, price, total] = columns.map(({ index }) => parseNumber(getCell(row, index), '.'));
    return total !== null && Math.abs(Math.abs(qty * price) - Math.abs(total)) < 0.011;
  });
  return productShare >= 0.8;
}

function inferNumberColumns(rows, numberColumns) {
  if (numberColumns.length > MAX_NUMBER_COLUMN_COUNT) return {};
  const quantityColumns = numberColumns.filter(isQuantityColumn);
  for (const qty of quantityColumns) {
    const others = numberColumns.filter((column) => column !== qty);
    const total = others.find((candidate) =>
      others.some((price) => price !== candidate && isProduct(rows, [qty, price, candidate])),
    );
    if (total) return { qty, total };
  }
  const qty = numberColumns.length > 1 ? getSingle(quantityColumns) : null;
  const total = getSingle(numberColumns.filter((column) => column !== qty));
  return total ? { qty, total } : {};
}

/**
 * Infers the name, quantity and total from the values of columns whose header is missing or
 * unknown. A role stays null unless the values leave one candidate.
 */
export function inferUnlabelledColumns(rows, columns, { hasLabelledAmount }) {
  const unlabelledColumns = columns.filter(({ tags }) => tags.size === 0);
  const numberColumns = unlabelledColumns.filter(({ valueType }) => valueType === 'number');
  const textColumns = unlabelledColumns.filter(
    ({ valueType, cells }) => valueType === 'text' && !parseTime(cells[0]),
  );
  const { qty = null, total = null } = hasLabelledAmount
    ? { qty: getSingle(numberColumns.filter(isQuantityColumn)) }
    : inferNumberColumns(rows.slice(0, SAMPLE_ROW_COUNT), numberColumns);
  return { name: getSingle(textColumns), qty, total };
}

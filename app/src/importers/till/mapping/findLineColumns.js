// The columns that identify a line: when, what, how many, on which receipt and in which state.
import { parseDateTime, parseTime, removeTime } from '../values/parseDateTime';
import { computeShare, findBestColumn, hasTag, weighTags } from './profileColumns';

const MONEY_TAGS = ['total', 'subtotal', 'sales', 'price', 'tax', 'discount', 'rate', 'cost'];
const MIN_ORDER_NAME_SHARE = 2 / 3;
const OTHER_EVENT_TAGS = ['shipping', 'cancellation', 'refund'];

function isCode(cell) {
  return /^\S*\d\S*$/.test(cell);
}

// Shopify's order number is the column "Name", with values such as #1001 or FL1001.
// A totals row or a footer may put other text in it.
function holdsOrderNames({ cells }) {
  return computeShare(cells, (cell) => /^\S*\d{4}\S*$/.test(cell)) >= MIN_ORDER_NAME_SHARE;
}

function findDateColumn(columns) {
  const candidates = columns.filter((column) => {
    if (hasTag(column, 'cancellation', 'refund')) return false;
    if (column.valueType === 'date') return true;
    const dateShare = computeShare(column.cells, (cell) => parseDateTime(cell, 'dayFirst'));
    return hasTag(column, 'date') && dateShare >= 0.5;
  });
  const weights = {
    date: 2,
    order: 0.1,
    transaction: 0.1,
    payment: -1,
    unrelated: -4,
    shipping: -4,
  };
  return findBestColumn(candidates, (column) => weighTags(column, weights) + column.fillRatio);
}

function findTimeColumn(columns) {
  return columns.find(
    (column) =>
      !hasTag(column, 'unrelated', ...OTHER_EVENT_TAGS) &&
      computeShare(column.cells, (cell) => parseTime(cell) && removeTime(cell) === '') >= 0.5,
  );
}

function findNameColumn(columns) {
  const excludedTags = ['unrelated', 'status', 'type', 'payment', 'date', 'time', 'qty', 'unit'];
  const candidates = columns.filter((column) => {
    if (column.valueType === 'empty' || column.valueType === 'date') return false;
    if (hasTag(column, ...excludedTags, ...OTHER_EVENT_TAGS, ...MONEY_TAGS)) return false;
    if (hasTag(column, 'id') && !hasTag(column, 'label')) return false;
    if (hasTag(column, 'item')) return column.valueType !== 'number' || !hasTag(column, 'count');
    return (
      hasTag(column, 'label', 'details') &&
      column.valueType !== 'number' &&
      !holdsOrderNames(column) &&
      column.unknownWordCount === 0 &&
      (!hasTag(column, 'order') || hasTag(column, 'line'))
    );
  });
  return findBestColumn(
    candidates,
    (column) =>
      weighTags(column, { item: 3, label: 2, line: 0.5 }) +
      2 * column.fillRatio -
      4 * computeShare(column.cells, isCode),
  );
}

function findQuantityColumn(columns) {
  const excludedTags = ['unrelated', 'id', 'price', 'tax', 'discount', 'cost', ...OTHER_EVENT_TAGS];
  const candidates = columns.filter((column) => {
    if (hasTag(column, ...excludedTags)) return false;
    if (hasTag(column, 'qty')) return column.valueType !== 'date';
    if (column.valueType !== 'number' || hasTag(column, ...MONEY_TAGS)) return false;
    return hasTag(column, 'count');
  });
  const weights = { qty: 3, line: 1, item: 0.5, order: -1, total: -1, afterRefund: -0.5 };
  return findBestColumn(
    candidates,
    (column) => weighTags(column, weights) + (column.valueType === 'number' ? 2 : 0),
  );
}

function findOrderIdColumn(columns) {
  const allowedTags = ['order', 'transaction', 'id', 'label'];
  const candidates = columns.filter((column) => {
    if (![...column.tags].every((tag) => allowedTags.includes(tag))) return false;
    if (
      column.valueType === 'date' ||
      computeShare(column.cells, (cell) => /\d/.test(cell)) < 0.5
    ) {
      return false;
    }
    return (
      hasTag(column, 'order', 'transaction') || (hasTag(column, 'label') && holdsOrderNames(column))
    );
  });
  return findBestColumn(
    candidates,
    (column) => weighTags(column, { order: 1, id: 0.5 }) + 3 * column.fillRatio,
  );
}

function listStatusColumns(columns) {
  const candidates = columns.filter((column) => {
    if (hasTag(column, 'qty', 'id', 'shipping', ...MONEY_TAGS)) return false;
    if (hasTag(column, 'cancellation', 'refund')) return true;
    // Wix marks a cancelled order in its fulfilment status only.
    if (hasTag(column, 'fulfilment')) return hasTag(column, 'status');
    if (column.valueType === 'number' || hasTag(column, 'unrelated')) return false;
    if (hasTag(column, 'status')) return true;
    const isOtherType =
      hasTag(column, 'payment') || (hasTag(column, 'item') && !hasTag(column, 'line'));
    return hasTag(column, 'type') && !isOtherType;
  });
  return [
    ...candidates.filter((column) => hasTag(column, 'status')),
    ...candidates.filter((column) => !hasTag(column, 'status')),
  ];
}

/** @param {import('./profileColumns').Column[]} columns */
export function findLineColumns(columns) {
  const name = findNameColumn(columns);
  const otherColumns = columns.filter((column) => column !== name);
  return {
    date: findDateColumn(columns),
    time: findTimeColumn(columns),
    name,
    qty: findQuantityColumn(otherColumns),
    orderId: findOrderIdColumn(otherColumns),
    statuses: listStatusColumns(otherColumns),
  };
}

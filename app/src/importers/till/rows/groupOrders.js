import { getCell } from '../values/getCell';
import { removeTime } from '../values/parseDateTime';

/**
 * Groups rows by receipt or order. Without an order column, each row is its own order.
 * @returns {import('..').Row[][]}
 */
export function groupOrders(rows, columns) {
  if (columns.orderId === null) return rows.map((row) => [row]);

  const orders = [];
  const orderById = new Map();
  let previousOrder = null;
  for (const row of rows) {
    const id = getCell(row, columns.orderId);
    let order = id === '' ? previousOrder : orderById.get(id);
    if (!order || !isSameDay(getCell(order[0], columns.date), getCell(row, columns.date))) {
      order = [];
      orders.push(order);
      orderById.set(id, order);
    }
    order.push(row);
    previousOrder = order;
  }
  return orders;
}

// Some tills restart their receipt numbers every day.
function isSameDay(orderCell, rowCell) {
  return rowCell === '' || rowCell === orderCell || removeTime(rowCell) === removeTime(orderCell);
}

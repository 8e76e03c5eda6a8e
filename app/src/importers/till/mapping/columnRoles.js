export const COLUMN_ROLES = [
  'date',
  'time',
  'name',
  'qty',
  'total',
  'unitPrice',
  'tax',
  'vatRate',
  'discount',
  'discountPercent',
  'status',
  'orderId',
  'orderDiscount',
  'orderTax',
];

/**
 * Lists what `mapping` needs before rows can be parsed. A unit price stands in for 'total', and a
 * rate or an order's tax for 'tax'.
 * @returns {Array<'date' | 'name' | 'total' | 'tax'>}
 */
export function listMissingRoles({ columns, isTaxAdded }) {
  const alternativesByRole = {
    date: ['date'],
    name: ['name'],
    total: ['total', 'unitPrice'],
    ...(isTaxAdded && { tax: ['tax', 'vatRate', 'orderTax'] }),
  };
  return Object.keys(alternativesByRole).filter((role) =>
    alternativesByRole[role].every((alternative) => columns[alternative] === null),
  );
}

/** Lists the column of `role` and its additional columns. */
export function listRoleColumns({ columns, additionalColumns }, role) {
  if (columns[role] === null) return [];
  return [columns[role], ...additionalColumns[role === 'orderTax' ? 'tax' : role]];
}

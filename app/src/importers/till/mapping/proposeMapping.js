import { classifyMoneyColumns, filterByKind } from './classifyMoneyColumns';
import { COLUMN_ROLES } from './columnRoles';
import { decideDateOrder, decideDecimalMark } from './decideFormats';
import { findAmountColumns } from './findAmountColumns';
import { findLineColumns } from './findLineColumns';
import { inferUnlabelledColumns } from './inferUnlabelledColumns';
import { profileColumns } from './profileColumns';
import { sampleOrders } from './sampleLines';
import { selectSampleRows } from './selectSampleRows';

const AMOUNT_ROLES = ['total', 'unitPrice', 'tax', 'discount', 'orderDiscount', 'orderTax'];

function getIndexes(columns) {
  return columns.map(({ index }) => index);
}

function getIndexByRole(columnByRole) {
  return Object.fromEntries(COLUMN_ROLES.map((role) => [role, columnByRole[role]?.index ?? null]));
}

function listTrueKeys(flags) {
  return Object.keys(flags).filter((key) => flags[key]);
}

function getProposalKey({ columns, isTaxAdded }) {
  return [...COLUMN_ROLES.map((role) => columns[role]), isTaxAdded].join();
}

function proposeColumns(table, country) {
  const sample = { ...table, rows: selectSampleRows(table) };
  const columns = profileColumns(sample);
  const { statuses, ...labelled } = findLineColumns(columns);
  const moneyColumns = classifyMoneyColumns(
    columns.filter((column) => column !== labelled.qty),
    country,
  );
  const hasLabelledAmount = filterByKind(moneyColumns, 'amount').length > 0;
  const inferred = inferUnlabelledColumns(sample.rows, columns, { hasLabelledAmount });
  const inferredRoles = Object.keys(inferred).filter((role) => inferred[role] && !labelled[role]);
  const columnByRole = { ...labelled, status: statuses[0] };
  for (const role of inferredRoles) columnByRole[role] = inferred[role];

  const additionalStatuses = getIndexes(statuses.slice(1));
  const lineMapping = {
    columns: getIndexByRole(columnByRole),
    additionalColumns: { status: additionalStatuses },
    decimalMark: decideDecimalMark(sample.rows, getIndexes(moneyColumns), { country }).value,
  };
  const orders = sampleOrders(sample, lineMapping, moneyColumns);
  const amounts = findAmountColumns(orders, moneyColumns, country);
  return {
    columns: getIndexByRole({ ...columnByRole, ...amounts?.columns }),
    additionalColumns: {
      status: additionalStatuses,
      tax: getIndexes(amounts?.additionalTaxes ?? []),
    },
    isTaxAdded: amounts?.taxAdded.value ?? false,
    isLineDiscountInOrderDiscount: amounts?.isLineDiscountInOrderDiscount ?? false,
    decimalMark: lineMapping.decimalMark,
    ambiguities: listTrueKeys({
      columns: inferredRoles.length > 0,
      priceBasis: amounts?.isPriceBasisAmbiguous,
      isTaxAdded: amounts?.taxAdded.isAmbiguous,
    }),
  };
}

// The file's own evidence comes first, then the mapping's current choice, then the country.
function decideFormats({ rows }, mapping, country) {
  const dateOrder = decideDateOrder(rows, mapping.columns.date, {
    country,
    preferredValue: mapping.dateOrder,
  });
  const amountIndexes = AMOUNT_ROLES.map((role) => mapping.columns[role]).filter(
    (index) => index !== null,
  );
  const decimalMark = decideDecimalMark(rows, amountIndexes, {
    country,
    preferredValue: mapping.decimalMark,
  });
  const flags = { dateOrder: dateOrder.isAmbiguous, decimalMark: decimalMark.isAmbiguous };
  return {
    ...mapping,
    dateOrder: dateOrder.value,
    decimalMark: decimalMark.value,
    ambiguities: [...mapping.ambiguities.filter((key) => !(key in flags)), ...listTrueKeys(flags)],
  };
}

/**
 * Never throws: a role that cannot be proposed is null, for the user to assign.
 * @param {import('..').Table} table
 * @param {object} options
 * @param {string} options.country ISO 3166 code of the shop, for what the file leaves open.
 * @param {import('..').Mapping} [options.rememberedMapping] The mapping that the user confirmed
 *   for `table.signature`.
 * @returns {import('..').Mapping}
 */
export function proposeMapping(table, { country, rememberedMapping }) {
  if (rememberedMapping && rememberedMapping.proposalKey !== getProposalKey(rememberedMapping)) {
    return decideFormats(table, { ...rememberedMapping, ambiguities: [] }, country);
  }

  // An unedited proposal is made again: the earlier file may have had no discount or tax to go by.
  const proposal = proposeColumns(table, country);
  const mapping = { ...proposal, proposalKey: getProposalKey(proposal) };
  if (rememberedMapping) {
    mapping.dateOrder = rememberedMapping.dateOrder;
    mapping.decimalMark = rememberedMapping.decimalMark;
  }
  return decideFormats(table, mapping, country);
}

/**
 * Gives `role` to the column at `columnIndex` (null for none), which loses any other role.
 * @returns {import('..').Mapping}
 */
export function assignColumn(table, mapping, { role, columnIndex, country }) {
  const columns = { ...mapping.columns };
  for (const otherRole of COLUMN_ROLES) {
    if (columns[otherRole] === columnIndex) columns[otherRole] = null;
  }
  columns[role] = columnIndex;
  const additionalColumns = { ...mapping.additionalColumns };
  if (role === 'status') additionalColumns.status = [];
  if (role === 'tax' || role === 'orderTax') additionalColumns.tax = [];
  return decideFormats(table, { ...mapping, columns, additionalColumns }, country);
}

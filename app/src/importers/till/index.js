// bytes → readTillFile → Table → proposeMapping → Mapping → parseRows → sale rows.

/**
 * @typedef {string | number} Cell Trimmed text, or a workbook's number. A workbook's dates are
 *   ISO 8601 text.
 * @typedef {{ line: number, cells: Cell[], sheetName?: string }} Row
 *
 * @typedef {object} Table
 * @property {string[]} header One label per column; '' where the file has none.
 * @property {Row[]} rows The non-blank rows below the header.
 * @property {string | null} signature Key for remembering a mapping; null without a header.
 * @property {string[]} sheetNames The sheets that were read; empty for a text file.
 *
 * @typedef {object} Mapping Plain JSON.
 * @property {Record<string, number | null>} columns Column index for each of COLUMN_ROLES.
 * @property {{ status: number[], tax: number[] }} additionalColumns Columns that are read together
 *   with the column of that role.
 * @property {boolean} isTaxAdded Whether the mapped total or unit price excludes tax.
 * @property {boolean} isLineDiscountInOrderDiscount
 * @property {string} proposalKey Tells whether the user changed `columns` or `isTaxAdded`.
 * @property {'dayFirst' | 'monthFirst' | 'yearFirst'} dateOrder
 * @property {'.' | ','} decimalMark
 * @property {Array<'dateOrder' | 'decimalMark' | 'isTaxAdded' | 'priceBasis' | 'columns'>}
 *   ambiguities The choices that the file does not settle.
 */

export { assertFileSize, MAX_FILE_BYTES, MAX_ROW_COUNT } from './limits';
export { COLUMN_ROLES, listMissingRoles } from './mapping/columnRoles';
export { assignColumn, proposeMapping } from './mapping/proposeMapping';
export { parseRows } from './rows/parseRows';
export { readTillFile } from './table/readTillFile';
export { rejectFutureRows } from './rows/rejectFutureRows';

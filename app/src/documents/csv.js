import Papa from 'papaparse';
import { formatCents } from '../domain/rounding';

/** What Excel expects of a CSV file under each family of regional settings. */
export const CSV_DIALECTS = {
  comma: { delimiter: ';', decimalMark: ',' },
  point: { delimiter: ',', decimalMark: '.' },
  swiss: { delimiter: ';', decimalMark: '.' },
};

const DECIMAL_POINT_COUNTRIES =
  'AE AU CA CN EG GB GH HK IE IL IN JP KE KR MT MX MY NG NZ PH PK SA SG TH TW US'.split(' ');

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

export function suggestCsvDialect(country, language) {
  if (country === 'CH' || country === 'LI') return 'swiss';
  if (country === 'CA' && language === 'fr') return 'comma';
  return DECIMAL_POINT_COUNTRIES.includes(country) ? 'point' : 'comma';
}

/** null gives an empty cell. */
export function toMoneyCell(amount) {
  return amount === null ? null : { digits: formatCents(amount) };
}

export function toNumberCell(value) {
  return value === null ? null : { digits: String(value) };
}

function formatCell(cell, decimalMark) {
  if (cell === null) return '';
  if (typeof cell !== 'string') return cell.digits.replace('.', decimalMark);
  // Papa's escapeFormulae cannot tell a name from a negative amount with a decimal comma.
  return /^\s*[=+\-@]/.test(cell) ? `'${cell}` : cell;
}

/** @param {(string | null | {digits: string})[][]} rows A string stays text in a spreadsheet. */
export function renderCsv(rows, dialectName) {
  const { delimiter, decimalMark } = CSV_DIALECTS[dialectName];
  const cells = rows.map((row) => row.map((cell) => formatCell(cell, decimalMark)));
  return `${BYTE_ORDER_MARK}${Papa.unparse(cells, { delimiter })}\r\n`;
}

import { AppError } from '../../../domain/AppError';
import { assertFileSize, createTooManyRowsError, MAX_ROW_COUNT } from '../limits';
import { buildTable } from './buildTable';
import { readDelimitedRows } from './readDelimitedRows';
import { readWorkbookSheets } from './readWorkbookSheets';

const ZIP_SIGNATURE = /^PK(\x03\x04|\x05\x06)/;
const REFUSED_FORMATS = [
  { signature: /^%PDF/, code: 'till_file_is_pdf', label: 'a PDF document' },
  {
    signature: /^(\x89PNG|\xff\xd8\xff|GIF8|II\*\0|MM\0\*|RIFF[^]{4}WEBP|[^]{4}ftyp)/,
    code: 'till_file_is_image',
    label: 'an image',
  },
  {
    signature: /^\xd0\xcf\x11\xe0/,
    code: 'till_file_is_xls',
    label: 'an Excel 97-2003 or password-protected workbook',
  },
];

/**
 * Reads a CSV, TSV or XLSX file, whatever its name.
 * @param {Uint8Array} bytes
 * @returns {Promise<import('..').Table>}
 * @throws {AppError} With one of the codes in docs/till-import.md.
 */
export async function readTillFile(bytes) {
  assertFileSize(bytes.length);
  const leadingBytes = String.fromCharCode(...bytes.subarray(0, 12));
  const refusedFormat = REFUSED_FORMATS.find(({ signature }) => signature.test(leadingBytes));
  if (refusedFormat) {
    const message = `The file is ${refusedFormat.label}; expected CSV, TSV or XLSX`;
    throw new AppError(refusedFormat.code, message);
  }

  const sheets = ZIP_SIGNATURE.test(leadingBytes)
    ? await readWorkbookSheets(bytes)
    : [{ name: null, rows: readDelimitedRows(bytes) }];
  const table = buildTable(sheets);
  if (table.rows.length > MAX_ROW_COUNT) throw createTooManyRowsError();
  return table;
}

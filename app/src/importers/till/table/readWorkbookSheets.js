import { strFromU8, strToU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { AppError } from '../../../domain/AppError';
import { createTooLargeError, createTooManyRowsError, MAX_RECORD_COUNT } from '../limits';
import { unzipWorkbook } from './unzipWorkbook';

// Cells with content, from row 100000 on and from column JA (261) on.
const DISTANT_ROW_CELL = / r="[A-Z]+(\d{6,})"[^>/]*>/g;
const DISTANT_COLUMN_CELL = / r="([J-Z][A-Z]|[A-Z]{3,})\d+"[^>/]*>/;

/** @returns {Promise<Array<{ name: string, rows: import('..').Row[] }>>} */
export async function readWorkbookSheets(bytes) {
  try {
    const entries = unzipWorkbook(bytes);
    if (!entries['xl/workbook.xml']) {
      throw new AppError('till_file_unsupported', 'The ZIP archive is not an XLSX workbook');
    }
    for (const [path, content] of Object.entries(entries)) {
      if (path.startsWith('xl/worksheets/')) entries[path] = prepareSheet(content);
    }
    // read-excel-file inflates large entries in a Worker, which Hermes lacks.
    const sheets = await readXlsxFile(zipSync(entries, { level: 0 }));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: convertRows(data, sheet) }));
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('till_file_damaged', `The workbook is unreadable: ${error.message}`);
  }
}

function prepareSheet(content) {
  const sheetXml = strFromU8(content);
  assertSheetExtent(sheetXml);
  // read-excel-file returns a formula error as a blank cell, which would count as zero tax.
  return sheetXml.includes(' t="e"') ? strToU8(sheetXml.replace(/ t="e"/g, ' t="str"')) : content;
}

// read-excel-file allocates the whole rectangle up to the last cell.
function assertSheetExtent(sheetXml) {
  for (const [, rowNumber] of sheetXml.matchAll(DISTANT_ROW_CELL)) {
    if (Number(rowNumber) > MAX_RECORD_COUNT) throw createTooManyRowsError();
  }
  if (DISTANT_COLUMN_CELL.test(sheetXml)) {
    throw createTooLargeError('A sheet has more than 260 columns');
  }
}

function convertRows(data, sheetName) {
  return data
    .map((values, index) => ({ line: index + 1, sheetName, cells: values.map(convertCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}

function convertCell(value) {
  if (value instanceof Date) return formatDateCell(value);
  return typeof value === 'number' ? value : String(value ?? '').trim();
}

// The Date holds the cell's wall-clock time as UTC. A time with no date falls in 1899 or 1904.
function formatDateCell(value) {
  if (Number.isNaN(value.getTime())) return '#VALUE!';
  const roundedDate = new Date(Math.round(value.getTime() / 1000) * 1000);
  const [date, time] = roundedDate.toISOString().slice(0, 19).split('T');
  if (roundedDate.getUTCFullYear() <= 1904) return time;
  return time === '00:00:00' ? date : `${date} ${time}`;
}

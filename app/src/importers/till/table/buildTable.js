import { AppError } from '../../../domain/AppError';
import { normalizeText } from '../../../domain/searchText';
import { findHeader } from './findHeader';

function splitSheet({ name, rows }) {
  const { index, score } = findHeader(rows);
  const bodyRows = rows.slice(index + 1);
  if (index < 0) {
    const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
    return { name, score, header: Array(columnCount).fill(''), rows: bodyRows, signature: null };
  }
  const header = rows[index].cells.map(String);
  const signature = header.map(normalizeText).join('|').replace(/\|+$/, '');
  return { name, score, header, rows: bodyRows, signature };
}

/**
 * Takes the sheet with the best header, and every sheet with the same header (one per month, say).
 * @returns {import('..').Table}
 */
export function buildTable(sheets) {
  const candidates = sheets.map(splitSheet).filter(({ rows }) => rows.length > 0);
  if (candidates.length === 0) throw new AppError('till_file_empty', 'The file has no data rows');

  const [best] = [...candidates].sort(
    (left, right) => right.score - left.score || right.rows.length - left.rows.length,
  );
  if (best.header.length < 2) {
    throw new AppError(
      'till_no_columns',
      'The file has a single column; expected a table of sales',
    );
  }
  const selectedSheets = candidates.filter(
    (sheet) => sheet === best || (best.signature !== null && sheet.signature === best.signature),
  );
  return {
    header: best.header,
    rows: selectedSheets.flatMap(({ rows }) => rows),
    signature: best.signature,
    sheetNames: selectedSheets.map(({ name }) => name).filter((name) => name !== null),
  };
}

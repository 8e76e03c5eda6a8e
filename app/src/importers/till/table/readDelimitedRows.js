import Papa from 'papaparse';
import { AppError } from '../../../domain/AppError';
import { createTooManyRowsError, HEADER_SEARCH_ROW_COUNT, MAX_RECORD_COUNT } from '../limits';
import { decodeText } from './decodeText';
import { findHeader } from './findHeader';

const DELIMITERS = ['\t', ';', ',', '|'];
const BLANK_TEXT = /^[\s;,|"]*$/;
const SAMPLE_LENGTH = 32_768;
// Control characters, or the start of HTML, XML, JSON or RTF.
const NON_TABULAR_TEXT = /[\x01-\x08\x0e-\x19]|\0.*\0|^\s*(<[!?a-z]|\{|\[\s*[{[])/i;

/** @returns {import('..').Row[]} The non-blank rows, each with the line on which it starts. */
export function readDelimitedRows(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (NON_TABULAR_TEXT.test(sample)) {
    throw new AppError('till_file_unsupported', 'The file is neither delimited text nor XLSX');
  }

  if (BLANK_TEXT.test(text)) return [];

  const rows = [];
  let line = 1;
  let lineBreakIndex = text.indexOf('\n');
  Papa.parse(text, {
    delimiter: chooseDelimiter(sample),
    // Without `newline`, papaparse takes quadratic time on Hermes.
    newline: '\n',
    step({ data: fields, errors, meta }) {
      // An unbalanced quote makes one field of the following rows.
      if (errors.length > 0) {
        throw new AppError('till_unbalanced_quote', `Unbalanced quote on line ${line}`, { line });
      }
      const cells = trimFields(fields);
      if (cells.some(Boolean)) rows.push({ line, cells });
      if (rows.length > MAX_RECORD_COUNT) throw createTooManyRowsError();
      while (lineBreakIndex >= 0 && lineBreakIndex < meta.cursor) {
        line += 1;
        lineBreakIndex = text.indexOf('\n', lineBreakIndex + 1);
      }
    },
  });
  return rows;
}

function trimFields(fields) {
  return fields.map((field) => field.trim());
}

// Title rows and decimal commas mislead papaparse's guess, so the best header decides.
function chooseDelimiter(sample) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(sample, {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const rows = data.map((fields) => ({ cells: trimFields(fields) }));
    const splitRowCount = data.filter((fields) => fields.length > 1).length;
    return { delimiter, score: findHeader(rows).score, isSplit: splitRowCount > data.length / 2 };
  });
  candidates.sort((left, right) => right.score - left.score || right.isSplit - left.isSplit);
  return candidates[0].delimiter;
}

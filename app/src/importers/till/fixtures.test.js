import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { importTillFile, summarizeRows } from '../../../test/fixtures/till/importTillFile';
import { decodeText } from './table/decodeText';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/till');
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.csv'));
const DELIMITERS = {
  generic_fr_utf16_tab: '\t',
  generic_fr_windows1252: ';',
  generic_fr_invalid_rows: ';',
};

function mapCells(records, convertCell) {
  return Papa.unparse(records.map((cells) => cells.map(convertCell)));
}

const RESAVES = {
  semicolons: (records) => Papa.unparse(records, { delimiter: ';' }),
  tabs: (records) => Papa.unparse(records, { delimiter: '\t' }),
  'every cell quoted': (records) => Papa.unparse(records, { quotes: true }),
  'CR line endings': (records) => Papa.unparse(records, { newline: '\r' }),
  'UTF-16LE': (records) => Buffer.from(`\ufeff${Papa.unparse(records)}`, 'utf16le'),
  'UTF-16BE': (records) => Buffer.from(`\ufeff${Papa.unparse(records)}`, 'utf16le').swap16(),
  'upper case': (records) => mapCells(records, (cell) => cell.toUpperCase()),
  'padded cells': (records) => mapCells(records, (cell) => ` ${cell} `),
  'decimal commas': (records) =>
    mapCells(records, (cell) => cell.replace(/^(-?\d+)\.(\d\d)$/, '$1,$2')),
  'dotted dates': (records) =>
    mapCells(records, (cell) => cell.replace(/^(\d{4})-(\d\d)-(\d\d)/, '$3.$2.$1')),
  'a title row': (records) => Papa.unparse([['Export, caisse 1; détail'], [], ...records]),
};

function summarizeInLowerCase(rows) {
  return summarizeRows(rows.map((row) => ({ ...row, name: row.name.toLowerCase() })));
}

describe.each(FIXTURE_NAMES)('%s', (fileName) => {
  const name = path.basename(fileName, '.csv');
  const bytes = readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
  const expected = JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, `${name}.expected.json`)));

  test('gives the expected rows', async () => {
    const { rows } = await importTillFile(bytes, expected.country);

    expect(summarizeRows(rows)).toEqual(summarizeRows(expected.rows));
  });

  test('rejects the expected lines', async () => {
    const { rejectedRows } = await importTillFile(bytes, expected.country);

    expect(rejectedRows.map(({ line }) => line)).toEqual(expected.rejectedLines);
  });

  test.each(Object.keys(RESAVES))('gives the same rows when saved with %s', async (resave) => {
    const { data } = Papa.parse(decodeText(bytes), { delimiter: DELIMITERS[name] ?? ',' });

    const { rows } = await importTillFile(RESAVES[resave](data), expected.country);

    expect(summarizeInLowerCase(rows)).toEqual(summarizeInLowerCase(expected.rows));
  });
});

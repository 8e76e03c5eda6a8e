import { strToU8, zipSync } from 'fflate';
import { buildWorkbook } from '../../../../test/fixtures/till/buildWorkbook';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_UNZIPPED_BYTES } from '../limits';
import { readTillFile } from './readTillFile';

const HEADER = 'Date;Article;Total\n';
const SALE = '13/10/2026;Rose;4,00\n';
const DECLARED_SIZE_OFFSET = 24;

function encodeLatin1(text) {
  return Buffer.from(text, 'latin1');
}

function buildZipWithDeclaredSize(byteCount, level) {
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(1_000_000) }, { level }));
  archive.writeUInt32LE(byteCount, archive.indexOf('PK\x01\x02') + DECLARED_SIZE_OFFSET);
  return archive;
}

function buildWorkbookWithRowAt(rowIndex) {
  const rows = [['Date', 'Article', 'Total']];
  rows[rowIndex] = ['13/10/2026', 'Rose', 4];
  return buildWorkbook({ Sales: rows });
}

test.each([
  ['a PDF', 'till_file_is_pdf', () => encodeLatin1('%PDF-1.7\n')],
  ['a JPEG', 'till_file_is_image', () => encodeLatin1('\xff\xd8\xff\xe0')],
  ['a HEIC photo', 'till_file_is_image', () => encodeLatin1('\0\0\0\x18ftypheic')],
  ['an old workbook', 'till_file_is_xls', () => encodeLatin1('\xd0\xcf\x11\xe0\xa1\xb1')],
  [
    'another ZIP archive',
    'till_file_unsupported',
    () => zipSync({ 'content.xml': strToU8('<a/>') }),
  ],
  ['a web page', 'till_file_unsupported', () => strToU8('<!DOCTYPE html><p>a,b</p>')],
  ['JSON', 'till_file_unsupported', () => strToU8('[{"date": 1, "total": 2}]')],
  ['binary data', 'till_file_unsupported', () => encodeLatin1('\x1f\x8b\x08\x00\x01')],
  ['a truncated workbook', 'till_file_damaged', () => buildWorkbookWithRowAt(1).slice(0, 300)],
  ['no bytes', 'till_file_empty', () => new Uint8Array()],
  ['blank rows only', 'till_file_empty', () => strToU8('\n;;\n \n')],
  ['a header only', 'till_file_empty', () => strToU8(HEADER)],
  ['prose', 'till_no_columns', () => strToU8('Commander des roses\nAppeler Léa')],
  ['too many bytes', 'till_file_too_large', () => new Uint8Array(MAX_FILE_BYTES + 1)],
  ['a ZIP bomb', 'till_file_too_large', () => buildZipWithDeclaredSize(MAX_UNZIPPED_BYTES + 1, 0)],
  [
    'a ZIP bomb that understates its size',
    'till_file_too_large',
    () => buildZipWithDeclaredSize(10, 9),
  ],
  [
    'one row too many',
    'till_too_many_rows',
    () => strToU8(HEADER + SALE.repeat(MAX_ROW_COUNT + 1)),
  ],
  [
    'a sheet that ends at row 1,000,000',
    'till_too_many_rows',
    () => buildWorkbookWithRowAt(999_999),
  ],
])('refuses %s with %s', async (description, code, buildBytes) => {
  await expect(readTillFile(buildBytes())).rejects.toMatchObject({ code });
});

test('accepts as many rows as the limit', async () => {
  const table = await readTillFile(strToU8(HEADER + SALE.repeat(MAX_ROW_COUNT)));

  expect(table.rows).toHaveLength(MAX_ROW_COUNT);
});

test('names the line of a quote that is never closed', async () => {
  const bytes = strToU8(`${HEADER}${SALE}13/10/2026;"Lys;4,00\n${SALE}`);

  await expect(readTillFile(bytes)).rejects.toMatchObject({
    code: 'till_unbalanced_quote',
    details: { line: 3 },
  });
});

test.each(['utf8', 'latin1'])('decodes a single late accent in %s', async (encoding) => {
  const text = `${HEADER}${SALE.repeat(1000)}13/10/2026;Azalée;4,00`;

  const table = await readTillFile(Buffer.from(text, encoding));

  expect(table.rows.at(-1).cells[1]).toBe('Azalée');
});

test('gives one signature to a header, whatever its letter case and delimiter', async () => {
  const original = await readTillFile(strToU8(HEADER + SALE));
  const resaved = await readTillFile(strToU8('DATE,ARTICLE,TOTAL,\n14/10/2026,Lys,5,'));

  expect(resaved.signature).toBe(original.signature);
});

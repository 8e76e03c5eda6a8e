import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildWorkbook } from '../../../../test/fixtures/till/buildWorkbook';
import { importTillFile } from '../../../../test/fixtures/till/importTillFile';

const SCRIPT_PATH = path.join(__dirname, '../../../../../scripts/parseTill.js');
const HEADER = ['Date', 'Article', 'Qté', 'Total TTC'];
const OCTOBER_3 = { value: 46298, format: 'date' };

test('reads dates, times, numbers and percentages from typed cells', async () => {
  const workbook = buildWorkbook({
    Ventes: [
      ['Rapport détaillé'],
      [],
      [...HEADER, 'Heure', 'TVA'],
      [
        OCTOBER_3,
        'Ruban',
        1.125,
        1250.5,
        { value: 0.40763888888888, format: 'time' },
        { value: 0.055, format: 'percent' },
      ],
    ],
  });

  const { rows } = await importTillFile(workbook, 'FR');

  expect(rows).toEqual([
    {
      line: 4,
      sheetName: 'Ventes',
      date: '2026-10-03',
      time: '09:47',
      name: 'Ruban',
      qty: 1.125,
      totalTTC: 1250.5,
      vatRate: 5.5,
    },
  ]);
});

test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])(
  'keeps the dates of cells in %s',
  (timeZone) => {
    const directory = mkdtempSync(path.join(tmpdir(), 'marguerite-till-'));
    const filePath = path.join(directory, 'sales.xlsx');
    const lateEvening = { value: 46298.999, format: 'dateTime' };
    writeFileSync(
      filePath,
      buildWorkbook({ Ventes: [HEADER, [OCTOBER_3, 'Rose', 1, 4], [lateEvening, 'Lys', 1, 6]] }),
    );

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', SCRIPT_PATH, filePath], {
      env: { ...process.env, TZ: timeZone },
    });
    rmSync(directory, { recursive: true });

    expect(JSON.parse(output).rows.map(({ date }) => date)).toEqual(['2026-10-03', '2026-10-03']);
  },
);

test('reads dates and amounts that were saved as text', async () => {
  const workbook = buildWorkbook({ Ventes: [HEADER, ['03/10/2026', 'Rose', '2', '8,50 €']] });

  const { rows } = await importTillFile(workbook, 'FR');

  expect(rows).toMatchObject([{ date: '2026-10-03', qty: 2, totalTTC: 8.5 }]);
});

test('rejects a row whose added tax is a formula error', async () => {
  const workbook = buildWorkbook({
    Ventes: [
      ['Date', 'Article', 'Total HT', 'Montant TVA'],
      [OCTOBER_3, 'Rose', 10, 1],
      [OCTOBER_3, 'Lys', 10, { error: '#REF!' }],
    ],
  });

  const { rejectedRows } = await importTillFile(workbook);

  expect(rejectedRows).toMatchObject([{ line: 3, reason: 'invalid_tax' }]);
});

test('reads every sheet of sales, and no summary sheet', async () => {
  const workbook = buildWorkbook({
    Résumé: [
      ['Date', 'Total'],
      [OCTOBER_3, 4],
      [OCTOBER_3, 6],
    ],
    Octobre: [HEADER, [OCTOBER_3, 'Rose', 1, 4]],
    Vide: [],
    Novembre: [HEADER, [{ value: 46329, format: 'date' }, 'Lys', 1, 6]],
  });

  const { rows } = await importTillFile(workbook);

  expect(rows).toMatchObject([
    { sheetName: 'Octobre', name: 'Rose' },
    { sheetName: 'Novembre', name: 'Lys' },
  ]);
});

test('reads a sheet large enough for the library to ask for a Worker', async () => {
  const sales = Array.from({ length: 5000 }, (_, index) => [OCTOBER_3, `Rose ${index}`, 1, 4]);

  const { rows } = await importTillFile(buildWorkbook({ Ventes: [HEADER, ...sales] }));

  expect(rows).toHaveLength(5000);
});

import Papa from 'papaparse';
import { createTestStore } from '../../test/createTestStore';
import { addItem, addPurchase, addSale, addSupplier } from '../../test/shopBuilders';
import { getTaxTerms } from '../constants/countries';
import { loadAccountingEntries, loadExportPreview } from '../db/exports/accountingRepository';
import { listDailyTotals } from '../db/salesTotalsRepository';
import { sumBy } from '../domain/collections';
import { getAccountCodes } from '../domain/journal';
import { roundMoney } from '../domain/rounding';
import { createFormatter } from '../formatting/createFormatter';
import { createI18n } from '../locales/createI18n';
import { suggestCsvDialect } from './csv';
import { renderAccountingCsv } from './renderAccountingCsv';

const APRIL = { start: '2027-04-01', end: '2027-04-30' };
let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function renderApril(form, dialect = 'point') {
  const entries = await store.read((db) => loadAccountingEntries(db, APRIL, form));
  const formatter = createFormatter({ locale: 'en-GB', currency: 'EUR' });
  return renderAccountingCsv(form, entries, {
    t: createI18n('en').getFixedT('en', 'exports'),
    format: { ...formatter, taxTerms: getTaxTerms('FR', 'en') },
    dialect,
    accountCodes: getAccountCodes({ country: 'FR' }),
  });
}

async function readRows(form) {
  return Papa.parse(await renderApril(form), { header: true, skipEmptyLines: true }).data;
}

const sumColumn = (rows, column) => roundMoney(sumBy(rows, (row) => Number(row[column])));
const listPostings = (rows) => rows.map((row) => [row.Account, row.Debit, row.Credit]);

async function addRosePurchase(fields) {
  const lines = [{ itemId: (await addItem(store)).id, qty: 10 }];
  return addPurchase(store, { lines, ...fields });
}

describe('with sales whose amounts before tax are not whole cents', () => {
  let appTotalHT;

  beforeEach(async () => {
    for (let index = 0; index < 60; index += 1) {
      const date = `2027-04-0${1 + (index % 7)}`;
      await addSale(store, { date, totalTTC: 9.99, vatRate: [5.5, 10, 20][index % 3] });
    }
    const days = await store.read((db) => listDailyTotals(db, APRIL));
    appTotalHT = roundMoney(sumBy(days, (day) => day.salesHT));
  });

  test("the list adds up to the app's total", async () => {
    expect(sumColumn(await readRows('list'), 'Amount before VAT')).toBe(appTotalHT);
  });

  test("the journal's sales account adds up to the app's total", async () => {
    const rows = (await readRows('journal')).filter((row) => row.Account === '707');
    expect(sumColumn(rows, 'Credit')).toBe(appTotalHT);
  });

  test("the preview shows the app's total", async () => {
    const preview = await store.read((db) => loadExportPreview(db, APRIL));
    expect(preview.sales.amountHT).toBe(appTotalHT);
  });

  test('the journal balances', async () => {
    const rows = await readRows('journal');
    expect([sumColumn(rows, 'Debit'), sumColumn(rows, 'Credit')]).toEqual([599.4, 599.4]);
  });
});

describe('the journal', () => {
  test('posts a day of refunds on the opposite sides', async () => {
    await addSale(store, { qty: -1, totalTTC: -12 });
    expect(listPostings(await readRows('journal'))).toEqual([
      ['411', '', '12.00'],
      ['707', '10.00', ''],
      ['44571', '2.00', ''],
    ]);
  });

  test('posts a purchase to the supplier', async () => {
    await addRosePurchase({ taxAmount: 10 });
    expect(listPostings(await readRows('journal'))).toEqual([
      ['607', '100.00', ''],
      ['44566', '10.00', ''],
      ['401', '', '110.00'],
    ]);
  });
});

describe('the list', () => {
  test('names the supplier, the invoice and the rate of a purchase', async () => {
    const supplier = await addSupplier(store);
    await addRosePurchase({ supplierId: supplier.id, invoiceNumber: 'FA-1', taxAmount: 10 });
    expect(await readRows('list')).toMatchObject([
      { Reference: 'FA-1', Counterparty: supplier.name, 'Rate (%)': '10' },
    ]);
  });

  test('gives no rate to a purchase of mixed rates', async () => {
    await addRosePurchase({ taxAmount: 13 });
    expect(await readRows('list')).toMatchObject([{ 'Rate (%)': '', VAT: '13.00' }]);
  });

  test('leaves out drafts and what is not a sale', async () => {
    await addRosePurchase({ status: 'draft' });
    await addSale(store, { isExcluded: true });
    expect(await readRows('list')).toEqual([]);
  });

  test.each(['=1+1', '+33 posy', '-12.50', '@home'])('keeps the name %s as text', async (name) => {
    await addSale(store, { rawName: name });
    expect((await readRows('list'))[0].Label).toBe(`'${name}`);
  });

  test('keeps a name with separators and quotes in one cell', async () => {
    const rawName = 'Roses; "red", large\nbox';
    await addSale(store, { rawName });
    expect((await readRows('list'))[0].Label).toBe(rawName);
  });

  test('keeps a negative amount numeric with a decimal comma', async () => {
    await addSale(store, { qty: -1, totalTTC: -12 });
    expect(await renderApril('list', 'comma')).toContain(';-10,00;20;-2,00;-12,00\r\n');
  });

  test('starts with a byte order mark', async () => {
    expect(await renderApril('list')).toMatch(/^\ufeffDate,/);
  });
});

test.each([
  ['FR', 'en', 'comma'],
  ['US', 'en', 'point'],
  ['CA', 'fr', 'comma'],
  ['CH', 'fr', 'swiss'],
])('a shop in %s with the language %s gets the %s dialect', (country, language, expected) => {
  expect(suggestCsvDialect(country, language)).toBe(expected);
});

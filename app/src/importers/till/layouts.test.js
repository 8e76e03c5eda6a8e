import { BRAND_LAYOUTS } from '../../../test/fixtures/till/brandLayouts';
import { GENERIC_LAYOUTS } from '../../../test/fixtures/till/genericLayouts';
import { importTillFile, summarizeRows } from '../../../test/fixtures/till/importTillFile';

const LAYOUTS = [...BRAND_LAYOUTS, ...GENERIC_LAYOUTS];

test.each(LAYOUTS)('reads the sales of $title', async ({ csv, country, rows: expectedRows }) => {
  const { rows, rejectedRows } = await importTillFile(csv, country);

  expect(rejectedRows).toEqual([]);
  expect(summarizeRows(rows)).toEqual(expectedRows);
});

test.each(LAYOUTS.filter(({ vatRates }) => vatRates))(
  'reads the tax rates of $title',
  async ({ csv, country, vatRates }) => {
    const { rows } = await importTillFile(csv, country);

    expect(rows.map(({ vatRate }) => vatRate)).toEqual(vatRates);
  },
);

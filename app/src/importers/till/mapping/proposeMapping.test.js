import { assignColumn, listMissingRoles, parseRows, proposeMapping, readTillFile } from '..';

function readLines(...lines) {
  return readTillFile(new TextEncoder().encode(lines.join('\n')));
}

async function proposeForDates(dates, country) {
  const table = await readLines('Date;Item;Total', ...dates.map((date) => `${date};Rose;4`));
  return proposeMapping(table, { country });
}

describe('date order', () => {
  test('follows the file rather than the country', async () => {
    const mapping = await proposeForDates(['01/02/2026', '01/13/2026'], 'FR');

    expect(mapping).toMatchObject({ dateOrder: 'monthFirst', ambiguities: [] });
  });

  test.each([
    ['FR', 'dayFirst'],
    ['US', 'monthFirst'],
  ])('in %s is %s, and ambiguous, when no date settles it', async (country, dateOrder) => {
    const mapping = await proposeForDates(['01/02/2026'], country);

    expect(mapping).toMatchObject({ dateOrder, ambiguities: ['dateOrder'] });
  });

  test('is ambiguous when dates disagree', async () => {
    const mapping = await proposeForDates(['13/01/2026', '14/01/2026', '01/15/2026'], 'US');

    expect(mapping).toMatchObject({ dateOrder: 'dayFirst', ambiguities: ['dateOrder'] });
  });

  test('is year first when the first of three short parts hardly varies', async () => {
    const mapping = await proposeForDates(['26-10-03', '26-10-12', '26-11-20'], 'FR');

    expect(mapping.dateOrder).toBe('yearFirst');
  });
});

describe('decimal mark', () => {
  test('follows an unambiguous amount', async () => {
    const table = await readLines(
      'Date;Item;Total',
      '2026-10-03;Arch;1,250',
      '2026-10-03;Rose;4.50',
    );

    expect(proposeMapping(table, { country: 'FR' })).toMatchObject({
      decimalMark: '.',
      ambiguities: [],
    });
  });

  test('follows the country, and is ambiguous, when no amount settles it', async () => {
    const table = await readLines('Date;Item;Total', '2026-10-03;Arch;1.250', '2026-10-03;Rose;4');

    expect(proposeMapping(table, { country: 'DE' })).toMatchObject({
      decimalMark: ',',
      ambiguities: ['decimalMark'],
    });
  });
});

test('flags a price that may be per unit or per line', async () => {
  const table = await readLines('Date;Item;Qty;Price', '2026-10-03;Rose;2;4.00');

  expect(proposeMapping(table, { country: 'GB' }).ambiguities).toEqual(['priceBasis']);
});

test('flags a tax that may be included or added', async () => {
  const table = await readLines('Date,Item,Amount,Tax', '2026-10-03,Rose,40.00,3.30');

  expect(proposeMapping(table, { country: 'US' }).ambiguities).toEqual(['isTaxAdded']);
});

test('asks for the tax when the only total excludes it', async () => {
  const table = await readLines('Date;Article;Total HT', '2026-10-03;Rose;4,00');

  expect(listMissingRoles(proposeMapping(table, { country: 'FR' }))).toEqual(['tax']);
});

test('takes no customer or payment method for the product', async () => {
  const table = await readLines('Date,Customer name,Payment method,Total', '2026-10-03,Jo,Cash,4');

  expect(listMissingRoles(proposeMapping(table, { country: 'GB' }))).toEqual(['name']);
});

test('lets the user assign the columns that cannot be proposed', async () => {
  const table = await readLines('Aa;Bb;Cc;Dd', '2026-10-03;Jo;Rose;4,50');
  const proposal = proposeMapping(table, { country: 'FR' });

  const mapping = assignColumn(table, proposal, { role: 'name', columnIndex: 2, country: 'FR' });

  expect(parseRows(table, mapping).rows).toMatchObject([{ name: 'Rose', totalTTC: 4.5 }]);
});

test('removes the earlier role of an assigned column', async () => {
  const table = await readLines('Date;Item;Qty;Price', '2026-10-03;Rose;2;4.00');
  const proposal = proposeMapping(table, { country: 'GB' });

  const mapping = assignColumn(table, proposal, { role: 'total', columnIndex: 3, country: 'GB' });

  expect(mapping.columns).toMatchObject({ total: 3, unitPrice: null });
});

describe('a remembered mapping', () => {
  async function proposeAgain(sale) {
    const table = await readLines('Date;Item;Category;Total', sale);
    const proposal = proposeMapping(table, { country: 'FR' });
    const rememberedMapping = {
      ...proposal,
      columns: { ...proposal.columns, name: 2 },
      dateOrder: 'monthFirst',
    };
    return proposeMapping(table, { country: 'FR', rememberedMapping });
  }

  test('keeps its columns and its date order', async () => {
    const mapping = await proposeAgain('01/02/2026;Rose;Stems;4');

    expect(mapping).toMatchObject({ columns: { name: 2 }, dateOrder: 'monthFirst' });
  });

  test('yields to the date order that the new file shows', async () => {
    const mapping = await proposeAgain('13/02/2026;Rose;Stems;4');

    expect(mapping.dateOrder).toBe('dayFirst');
  });
});

describe('an item cost that already reflects the discount of its order', () => {
  const header = 'Order,Date,Cart Discount,Order Total,Item,Qty,Item Cost';
  const discountedSale = '0,2026-10-03,2,18,Rose,1,18';
  const buildPlainSales = (count) =>
    Array.from({ length: count }, (_, index) => `${index + 1},2026-10-03,0,20,Rose,1,20`);

  test('is recognized when the first discount comes late in the file', async () => {
    const table = await readLines(header, ...buildPlainSales(2000), discountedSale);

    const { rows } = parseRows(table, proposeMapping(table, { country: 'GB' }));

    expect(rows.at(-1).totalTTC).toBe(18);
  });

  test('is recognized after a file with no discount was remembered', async () => {
    const earlierTable = await readLines(header, ...buildPlainSales(2));
    const rememberedMapping = proposeMapping(earlierTable, { country: 'GB' });
    const table = await readLines(header, discountedSale);

    const { rows } = parseRows(table, proposeMapping(table, { country: 'GB', rememberedMapping }));

    expect(rows[0].totalTTC).toBe(18);
  });
});

test('takes no order number for the product', async () => {
  const table = await readLines('Name,Created at,Lineitem price', '#1001,2026-10-03,4.00');

  expect(listMissingRoles(proposeMapping(table, { country: 'GB' }))).toEqual(['name']);
});

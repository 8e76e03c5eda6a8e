import * as fc from 'fast-check';
import { layOutFragments, TWO_LINE_INVOICE } from '../../../test/fakeTextReader';
import { parseInvoice } from './parseInvoice';

const TABLE = ['', 'Description     Qty   Price   Amount', 'Rose Naomi       40    0.85    34.00'];

function parseRows(rows, options = {}) {
  return parseInvoice([layOutFragments(rows)], { country: 'FR', ...options });
}

function rotateFragments(fragments, degrees) {
  const [cosine, sine] = [Math.cos, Math.sin].map((getRatio) =>
    getRatio((degrees * Math.PI) / 180),
  );
  return fragments.map(({ text, cornerPoints }) => ({
    text,
    cornerPoints: cornerPoints.map(({ x, y }) => ({
      x: x * cosine - y * sine,
      y: x * sine + y * cosine,
    })),
  }));
}

test('reads every field of an invoice', () => {
  expect(parseInvoice([TWO_LINE_INVOICE], { country: 'FR' })).toEqual({
    supplier: 'Valcourbe Fleurs SAS',
    date: '2026-10-27',
    invoiceNumber: 'FA26-10377',
    lines: [
      {
        description: 'Rose Red Naomi 60 cm',
        quantity: 60,
        unitPriceHT: 1.2,
        priceUnit: 'stem',
        unitsPerPack: null,
        totalHT: 72,
        status: 'exact',
      },
      {
        description: 'Eucalyptus botte de 10',
        quantity: 3,
        unitPriceHT: 6.5,
        priceUnit: 'pack',
        unitsPerPack: 10,
        totalHT: 19.5,
        status: 'exact',
      },
    ],
    charges: [],
    totalHT: 91.5,
    taxAmount: 9.15,
    totalTTC: 100.65,
    isTaxIncluded: false,
  });
});

describe('geometry', () => {
  const upright = parseInvoice([TWO_LINE_INVOICE], { country: 'FR' });

  test.each([7, -20, 90, 180])('reads a page turned by %d degrees', (degrees) => {
    expect(parseInvoice([rotateFragments(TWO_LINE_INVOICE, degrees)], { country: 'FR' })).toEqual(
      upright,
    );
  });

  test('reads a page whose rows fan out in perspective', () => {
    const fragments = TWO_LINE_INVOICE.map(({ text, cornerPoints }) => ({
      text,
      cornerPoints: cornerPoints.map(({ x, y }) => ({ x, y: y * (1 + x / 1500) })),
    }));

    expect(parseInvoice([fragments], { country: 'FR' }).lines).toEqual(upright.lines);
  });

  test('does not depend on the order of the fragments', () => {
    expect(parseInvoice([[...TWO_LINE_INVOICE].reverse()], { country: 'FR' })).toEqual(upright);
  });
});

describe('date', () => {
  test.each([
    ['Date 03/04/2026', 'FR', '2026-04-03'],
    ['Date 03/04/2026', 'US', '2026-03-04'],
    ['Date 25/04/26', 'US', '2026-04-25'],
    ['Paris, le 1er août 2026', 'FR', '2026-08-01'],
    ['Datum: 3. März 2026', 'DE', '2026-03-03'],
    ['Due 05/05/2026    Invoice date 05/04/2026', 'GB', '2026-04-05'],
    ['Date de livraison 02/04/2026    Date 03/04/2026', 'FR', '2026-04-03'],
    ['Échéance 05/05/2026', 'FR', null],
    ['Date 31/02/2026', 'FR', null],
  ])('reads "%s" in %s as %s', (row, country, date) => {
    expect(parseRows([row, ...TABLE], { country }).date).toBe(date);
  });
});

describe('invoice number', () => {
  test('is read under its label', () => {
    const rows = ['Code client   N° de facture', 'C01472        F-2211', ...TABLE];

    expect(parseRows(rows).invoiceNumber).toBe('F-2211');
  });

  test('is not the customer number', () => {
    expect(parseRows(['Client n° 3318', ...TABLE]).invoiceNumber).toBeNull();
  });
});

describe('supplier', () => {
  test('is not the name under "Bill to"', () => {
    const rows = ['Bill to', 'Posy Ltd', '', 'Marsh Flowers', ...TABLE];

    expect(parseRows(rows).supplier).toBe('Marsh Flowers');
  });

  test('is not the shop itself', () => {
    const rows = ['The Posy Cupboard Ltd', '', 'Marsh Flowers', ...TABLE];

    expect(parseRows(rows, { shopName: 'Posy Cupboard' }).supplier).toBe('Marsh Flowers');
  });
});

describe('totals', () => {
  test('keeps a printed total that the lines do not reach', () => {
    expect(parseRows([...TABLE, 'Subtotal  50.00', 'VAT  10.00', 'Total  60.00'])).toMatchObject({
      lines: [{ unitPriceHT: 0.85 }],
      totalHT: 50,
      isTaxIncluded: false,
    });
  });

  test('removes included tax when only its rate is legible', () => {
    const receipt = parseRows(['ROSE NAOMI  10 x 1.20  12.00', 'TOTAL  12.00', 'VAT included 20%']);

    expect(receipt).toMatchObject({ lines: [{ unitPriceHT: 1 }], totalHT: 10, taxAmount: 2 });
  });

  test('removes included tax at the rate of each tax code', () => {
    const receipt = parseRows([
      'ROSE NAOMI   10 x 1,10   11,00 A',
      'VASE          2 x 6,00   12,00 B',
      'TOTAL TTC                23,00',
      'A TVA 10%                 1,00',
      'B TVA 20%                 2,00',
    ]);

    expect(receipt).toMatchObject({
      lines: [{ unitPriceHT: 1 }, { unitPriceHT: 5 }],
      totalHT: 20,
      taxAmount: 3,
      isTaxIncluded: true,
    });
  });
});

describe('bad input', () => {
  test.each([
    ['no page', []],
    ['an empty page', [[]]],
    ['a page of prose', [layOutFragments(['Chère cliente,', 'Nous fermons le 15 août.'])]],
  ])('finds no line in %s', (_, pages) => {
    expect(parseInvoice(pages, { country: 'FR' }).lines).toEqual([]);
  });

  test('refuses a page of more than 3,000 fragments', () => {
    const page = layOutFragments(Array(3001).fill('1'));

    expect(() => parseInvoice([page], { country: 'FR' })).toThrow(
      expect.objectContaining({ code: 'invoice_too_dense' }),
    );
  });

  test('returns only positive quantities and finite amounts for any text', () => {
    const word = fc.constantFrom(
      ...'Rose botte Total TVA Port Remise Qté Prix x @ % - | 0 1 2 10 0,00 1,50 3,00 -3,00 100% l,t5 cm €'.split(
        ' ',
      ),
      ' ',
    );
    const row = fc.array(word, { maxLength: 9 }).map((words) => words.join(' '));

    fc.assert(
      fc.property(fc.array(row, { maxLength: 8 }), (rows) => {
        for (const line of parseRows(rows).lines) {
          expect(line.quantity).toBeGreaterThan(0);
          expect(Number.isFinite(line.unitPriceHT) && Number.isFinite(line.totalHT)).toBe(true);
          expect(line.unitPriceHT).toBeGreaterThanOrEqual(0);
        }
      }),
      { numRuns: 2000, seed: 1 },
    );
  });
});

test.each(['Netäpayer', 'TotalTTC'])('reads totals whose labels lost their spaces: %s', (label) => {
  const invoice = parseRows([...TABLE, 'TotalHT    34,00', `${label}    37,40`]);

  expect(invoice).toMatchObject({ totalHT: 34, totalTTC: 37.4 });
});

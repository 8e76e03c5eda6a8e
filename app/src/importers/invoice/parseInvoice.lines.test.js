import { layOutFragments } from '../../../test/fakeTextReader';
import { parseInvoice } from './parseInvoice';

const HEADER = 'Désignation                 Qté    PU HT   Montant';
const TULIP = 'Tulipe Verona                50     0,52     26,00';
const PEONY = 'Pivoine Sarah                10     2,40     24,00';

function parseRows(...rows) {
  return parseInvoice([layOutFragments(rows)], { country: 'FR' });
}

function parseLastLine(row) {
  return parseRows(HEADER, TULIP, PEONY, row).lines[2];
}

describe('numbers', () => {
  test.each([
    ['packs × content', '2 x 50  Rose Naomi  0,85  85,00', 100, 0.85],
    ['a price before the quantity', 'Rose Naomi  0,85  40  34,00', 40, 0.85],
    ['a quantity with decimals', 'Mousse fraîche  2,5  4,20  10,50', 2.5, 4.2],
    ['a discount rate', 'Rose Naomi  60  1,20  5 %  68,40', 60, 1.14],
    ['a discount amount', 'Rose Naomi  60  1,20  6,00  66,00', 60, 1.1],
    ['a total that adds a tax rate', 'Rose Naomi  60  1,20  10%  79,20', 60, 1.2],
    ['a tax rate before the price', 'Rose Naomi  20%  60  1,20  72,00', 60, 1.2],
    ['prices before and with tax', 'Rose Naomi  60  1,20  1,32  72,00  79,20', 60, 1.2],
    ['thousands grouped by a space', 'Rose Naomi  1000  1,25  1 250,00 €', 1000, 1.25],
    ['a quantity grouped by a space', 'Rose Naomi  1 200  0,50  600,00', 1200, 0.5],
    ['thousands grouped by a comma', 'Rose Naomi  1,200  $1.250  $1,500.00', 1200, 1.25],
    ['a row returned as one fragment', 'R060 Rose Naomi 60 cm 40 tiges 0,85 34,00 2', 40, 0.85],
    ['a sentence', '40 x Rose Naomi @ 0.85 = 34.00', 40, 0.85],
    ['a quantity attached to its unit', 'Rose Naomi  40St  0,85/St  34,00', 40, 0.85],
    ['a price per hundred', 'Rose Naomi  40  85,00  100  34,00', 40, 0.85],
    ['a currency without decimals', 'Rose Naomi  40  850  34000', 40, 850],
  ])('reads %s', (_, row, quantity, unitPriceHT) => {
    expect(parseRows(row).lines).toMatchObject([{ quantity, unitPriceHT, status: 'exact' }]);
  });

  test('reads a delivery note that prints no line totals', () => {
    const { lines } = parseRows('Désignation     Qté    Prix', 'Rose Naomi       40    0,85');

    expect(lines).toMatchObject([{ quantity: 40, unitPriceHT: 0.85, totalHT: 34 }]);
  });

  test('derives the price when only quantity and total are printed', () => {
    const { lines } = parseRows('Qty  Item          Amount', ' 40  Rose Naomi     34.00');

    expect(lines).toMatchObject([{ description: 'Rose Naomi', quantity: 40, unitPriceHT: 0.85 }]);
  });
});

describe('repairs', () => {
  test.each([
    ['a lost decimal separator', 'Rose Naomi                   60     1,15      6900'],
    ['a wrong digit in the total', 'Rose Naomi                   60     1,15     69,08'],
    ['a wrong digit in the price', 'Rose Naomi                   60     7,15     69,00'],
    ['a wrong digit in the quantity', 'Rose Naomi                   80     1,15     69,00'],
    ['a missing quantity', 'Rose Naomi                          1,15     69,00'],
    ['a quantity joined to the price', 'Rose Naomi                       6081,15     69,00'],
    ['an illegible price', 'Rose Naomi                   60     l,t5     69,00'],
  ])('repairs %s', (_, row) => {
    expect(parseLastLine(row)).toMatchObject({
      quantity: 60,
      unitPriceHT: 1.15,
      totalHT: 69,
      status: 'repaired',
    });
  });

  test('repairs a missing discount on a page that has discounts', () => {
    const { lines } = parseRows(
      'Tulipe Verona    50    0,52    10    23,40',
      'Rose Naomi       60    1,20          68,40',
    );

    expect(lines[1]).toMatchObject({ quantity: 60, unitPriceHT: 1.14, status: 'repaired' });
  });

  test('chooses between two repairs by the invoice total', () => {
    const damaged = 'Rose Naomi                   10     1,24     12,90';

    const { lines } = parseRows(HEADER, TULIP, PEONY, damaged, 'Total HT  62,90');

    expect(lines[2]).toMatchObject({ unitPriceHT: 1.29, totalHT: 12.9 });
  });

  test('flags a line that no repair explains, and keeps its printed numbers', () => {
    expect(parseLastLine('Rose Naomi                   60     1,15     43,27')).toMatchObject({
      quantity: 60,
      unitPriceHT: 1.15,
      totalHT: 43.27,
      status: 'mismatch',
    });
  });
});

describe('packaging', () => {
  test.each([
    ['Rose Naomi  40  Tige  0,85  34,00', 'stem', null],
    ['Rose Naomi  40  0,85  34,00', null, null],
    ['Rose Naomi botte de 20  2  17,00  34,00', 'pack', 20],
    ['Rose Naomi 20 stems per bunch  2  17,00  34,00', 'pack', 20],
    ['Rose Naomi (20)  2  Bunch  17,00  34,00', 'pack', 20],
    ['Rose Naomi  2  Bte/20  17,00  34,00', 'pack', 20],
    ['Rose Naomi  2 x 20  17,00  34,00', 'pack', 20],
    ['Rose Naomi  2 bottes de 20  17,00  34,00', 'pack', 20],
    ['Rose Naomi  2 bottes x 20  0,85  34,00', 'stem', 20],
    ['Rose Naomi  2  20  40  0,85  34,00', 'stem', 20],
    ['Rose Naomi x20  40  0,85  34,00', null, 20],
    ['Ruban 25 mm x 50 m  2  Pièce  17,00  34,00', 'piece', null],
  ])('reads "%s" as priced per %s, in packs of %s', (row, priceUnit, unitsPerPack) => {
    expect(parseRows(row).lines).toMatchObject([{ priceUnit, unitsPerPack }]);
  });
});

describe('packaging in columns', () => {
  test('derives the pack size from a total of stems', () => {
    const { lines } = parseRows(
      'Item         Bunches   Stems   Price   Amount',
      'Rose Naomi         3      60   17.00    51.00',
    );

    expect(lines).toMatchObject([{ quantity: 3, priceUnit: 'pack', unitsPerPack: 20 }]);
  });

  test.each([
    [
      'below',
      'Item         Stems per   Qty   Bunch   Amount',
      '                 bunch         price',
    ],
    [
      'above',
      '             Stems per         Bunch',
      'Item             bunch   Qty   price   Amount',
    ],
  ])('reads headings that wrap onto the row %s', (_, ...headerRows) => {
    const { lines } = parseRows(...headerRows, 'Rose Naomi          10     2    9.75    19.50');

    expect(lines).toMatchObject([{ quantity: 2, priceUnit: 'pack', unitsPerPack: 10 }]);
  });

  test.each(['Stiele je Bund', 'Stk./Bund', 'Bunch size', 'Stem count'])(
    'reads the pack size under "%s"',
    (heading) => {
      const { lines } = parseRows(
        `Item         ${heading.padStart(14)}   Qty   Price   Amount`,
        'Rose Naomi               50     2   21.00    42.00',
      );

      expect(lines).toMatchObject([{ quantity: 2, priceUnit: 'pack', unitsPerPack: 50 }]);
    },
  );

  test('takes "Stems" for the pack size when it is not a multiple of the bunches', () => {
    const { lines } = parseRows(
      'Item         Bunches   Stems   Price   Amount',
      'Rose Naomi         3      20   17.00    51.00',
      'Tulip Verona       2      50   21.00    42.00',
    );

    expect(lines.map((line) => line.unitsPerPack)).toEqual([20, 50]);
  });

  test('counts bunches in boxes as packs', () => {
    const { lines } = parseRows(
      'Item         Boxes   Bunches/Box   Price   Amount',
      'Salal Tips       2            10    4.10    82.00',
    );

    expect(lines).toMatchObject([{ quantity: 20, priceUnit: 'pack', unitsPerPack: null }]);
  });
});

describe('descriptions', () => {
  test('prefers the names above the numbers to the details beside them', () => {
    const { lines } = parseRows(
      'Rose Naomi',
      '  Kenya premier choix    40    0,85    34,00',
      'Tulipe Verona',
      '  Hollande extra         50    0,52    26,00',
    );

    expect(lines.map((line) => line.description)).toEqual(['Rose Naomi', 'Tulipe Verona']);
  });

  test('does not take a name under the header for wrapped headings', () => {
    const { lines } = parseRows(
      'Item           Origin   Qty   Price   Amount',
      'Rose Naomi     Kenya',
      '                         40    0.85    34.00',
    );

    expect(lines).toMatchObject([{ description: 'Rose Naomi' }]);
  });

  test('omits the position and the article code', () => {
    const [line] = parseRows('3  ROS061  Rose Naomi 60 cm  40  0,85  34,00').lines;

    expect(line.description).toBe('Rose Naomi 60 cm');
  });

  test('joins a wrapped description', () => {
    const wrapped = ['Rose Naomi gros bouton,       2    17,00     34,00', 'botte de 20'];

    expect(parseRows(HEADER, ...wrapped, TULIP).lines[0]).toMatchObject({
      description: 'Rose Naomi gros bouton, botte de 20',
      unitsPerPack: 20,
    });
  });

  test('does not join a product that lost its amounts to the line above', () => {
    const { lines } = parseRows(HEADER, TULIP, PEONY, 'Ruscus botte de 10            3');

    expect(lines[1]).toMatchObject({ description: 'Pivoine Sarah', unitsPerPack: null });
  });

  test('omits a note', () => {
    const { lines } = parseRows(HEADER, TULIP, 'Origine : Pays-Bas', PEONY);

    expect(lines.map((line) => line.description)).toEqual(['Tulipe Verona', 'Pivoine Sarah']);
  });

  test('takes the name from the row above the numbers', () => {
    const { lines } = parseRows('ROSE NAOMI', '  40 TIG x 0,85    34,00');

    expect(lines).toMatchObject([{ description: 'ROSE NAOMI', quantity: 40 }]);
  });

  test('takes the total from the row above the numbers', () => {
    const { lines } = parseRows('ROSE NAOMI    34,00', '  40 x 0,85', 'GUI BOULE      6,90');

    expect(lines).toMatchObject([
      { description: 'ROSE NAOMI', quantity: 40, unitPriceHT: 0.85 },
      { description: 'GUI BOULE', quantity: 1, unitPriceHT: 6.9, status: 'exact' },
    ]);
  });
});

describe('charges', () => {
  test.each([
    ['freight', 'Frais de port                 1    12,00     12,00', 12],
    ['a returned deposit', 'Consigne seau                -4     2,50    -10,00', -10],
    ['returned goods', 'Rose Naomi abîmée           -10     0,85     -8,50', -8.5],
    ['a discount on the invoice', 'Remise 10 %                                  -5,00', -5],
  ])('reads %s as a charge', (_, row, totalHT) => {
    const { lines, charges } = parseRows(HEADER, TULIP, PEONY, row);

    expect(lines).toHaveLength(2);
    expect(charges).toMatchObject([{ totalHT }]);
  });

  test('does not take the tax rate of a charge for its amount', () => {
    const freight = 'Transport                                    14,50    20,00';

    expect(parseRows(HEADER, TULIP, PEONY, freight).charges).toMatchObject([{ totalHT: 14.5 }]);
  });

  test('applies a discount row to the line above it', () => {
    const discount = 'Remise 10 %                                  -2,60';

    const { lines, charges } = parseRows(HEADER, TULIP, discount, PEONY);

    expect(lines[0]).toMatchObject({ unitPriceHT: 0.468, totalHT: 23.4 });
    expect(charges).toEqual([]);
  });

  test.each(['Papier d’emballage kraft', 'Delivery box for bouquets', 'Rose Port Sunlight'])(
    'keeps "%s" as a product',
    (name) => {
      expect(parseRows(`${name}  4  2,50  10,00`).lines).toMatchObject([{ description: name }]);
    },
  );
});

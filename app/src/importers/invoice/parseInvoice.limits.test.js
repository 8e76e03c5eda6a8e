import { layOutFragments } from '../../../test/fakeTextReader';
import { parseInvoice } from './parseInvoice';

function isSavable({ quantity, unitPriceHT, unitsPerPack }) {
  const packSize = unitsPerPack ?? 1;
  const isPackSizeValid = Number.isInteger(packSize) && packSize >= 1 && packSize <= 100_000;
  return quantity > 0 && unitPriceHT >= 0 && isPackSizeValid;
}

test.each([
  'Tulipe rupture            0  Tige    1,20        0,00',
  'Tulipe rupture            0  Tige    1,20       14,37',
  'Tulipe offerte           10  Tige    0,00        0,00',
  'Tulipe reprise           10  Tige   -1,20       12,00',
  'Mousse              2 x 2,5          4,00       20,00',
  'Mousse botte de 0         2  Botte   4,00        8,00',
  'Perles pack of 999999     2  Pack    4,00        8,00',
])('"%s" gives no line that a purchase could not hold', (row) => {
  const page = layOutFragments([
    'Désignation             Qté  Unité  PU HT  Montant HT',
    'Rose Red Naomi           60  Tige    1,20       72,00',
    'Eucalyptus                3  Botte   6,50       19,50',
    row,
  ]);

  const { lines } = parseInvoice([page], { country: 'FR' });

  expect(lines.length).toBeGreaterThanOrEqual(2);
  expect(lines.filter((line) => !isSavable(line))).toEqual([]);
});

import {
  buildItem,
  buildPrintedLine,
  buildReview,
  buildShop,
  ROSE,
  SUPPLIER,
} from '../../../../test/scanBuilders';
import { setItem } from './entries';
import { addEntry, convertToSurcharge, replaceEntry, skipEntry, updateDetails } from './review';
import { suggestItemValues } from './suggestItemValues';

const LINE = { qty: 1, unitPriceHT: 5, unitsPerPack: 10 };
const ROSE_ALIAS = {
  supplierId: SUPPLIER.id,
  description: 'ART 118',
  itemId: ROSE.id,
  priceUnit: 'stem',
  unitsPerPack: 10,
};
const CODED_LINES = [buildPrintedLine({ description: 'ART 118' })];

test.each([
  ['Valcourbe Fleurs SAS', SUPPLIER.id, true],
  ['Valcourbe Import Export', SUPPLIER.id, false],
  ['Thornleby Ltd', null, false],
  [null, null, false],
])('the printed supplier %s gives %s, confirmed: %s', (supplier, supplierId, isConfirmed) => {
  expect(buildReview({ supplier })).toMatchObject({ supplierId, isSupplierConfirmed: isConfirmed });
});

test('a near supplier name needs no question once its lines are known', () => {
  const invoice = { supplier: 'Valcourbe Import Export', lines: CODED_LINES };

  expect(buildReview(invoice, { aliases: [ROSE_ALIAS] }).isSupplierConfirmed).toBe(true);
});

test('known lines suggest the supplier of an invoice with no legible name', () => {
  const review = buildReview({ supplier: null, lines: CODED_LINES }, { aliases: [ROSE_ALIAS] });

  expect(review).toMatchObject({ supplierId: SUPPLIER.id, isSupplierConfirmed: false });
});

test.each([
  ['2027-04-10', '2027-04-10'],
  ['2027-04-11', null],
  [null, null],
])('the printed date %s gives %s on 10 April', (date, expectedDate) => {
  expect(buildReview({ date }).date).toBe(expectedDate);
});

test('a charge with no legible description takes the default label', () => {
  const { surcharges } = buildReview({ charges: [{ description: '', totalHT: 4 }] });

  expect(surcharges).toEqual([{ label: 'Other charge', amount: 4 }]);
});

test('choosing a supplier applies its aliases, except to answered entries', () => {
  const tulip = buildItem('Tulip');
  const review = buildReview({ supplier: null, lines: [...CODED_LINES, ...CODED_LINES] });
  const answeredReview = replaceEntry(review, setItem(review.entries[0], tulip));

  const { entries } = updateDetails(
    answeredReview,
    { supplierId: SUPPLIER.id },
    buildShop({ aliases: [ROSE_ALIAS] }),
  );

  expect(entries.map((entry) => entry.item)).toEqual([tulip, ROSE]);
});

test('an unmatched line becomes a charge of its printed total', () => {
  const review = buildReview({ lines: [buildPrintedLine({ description: 'Roll CC' })] });

  expect(convertToSurcharge(review, review.entries[0], 'Other charge')).toMatchObject({
    entries: [],
    surcharges: [{ label: 'Roll CC', amount: 20 }],
  });
});

test('skipping an added line removes it', () => {
  const review = addEntry(buildReview(), ROSE, LINE);

  expect(skipEntry(review, review.entries[1]).entries).toEqual([review.entries[0]]);
});

test('a new item takes the description in sentence case, and the printed pack size', () => {
  const printedLine = buildPrintedLine({ description: 'WAX EARLY NIR', unitsPerPack: 25 });

  expect(suggestItemValues(printedLine)).toEqual({ name: 'Wax early nir', unitsPerPack: 25 });
});

import { layOutFragments } from '../../../../test/fakeTextReader';
import { buildPrintedLine, buildReview, ROSE } from '../../../../test/scanBuilders';
import { parseInvoice } from '../parseInvoice';
import { skipEntry } from './review';
import { toPurchaseFields } from './toPurchaseFields';
import { getReviewTotals, removeSpreadTax } from './totals';

const UNREGISTERED = { isVatRegistered: false };
const RECEIPT = layOutFragments([
  'Valcourbe Fleurs',
  'Ticket du 09/04/2027',
  '',
  'Désignation        Qté  Unité  Prix   Montant',
  'Rose Red Naomi      20  Tige   1,10     22,00',
  'Rose Red Naomi      10  Tige   2,20     22,00',
  '',
  '                  Total TTC             44,00',
  '                  dont TVA 10 %          4,00',
]);

function buildReviewWithSkippedHalf() {
  const lines = [buildPrintedLine(), buildPrintedLine()];
  const review = buildReview({ lines, totalHT: 40, taxAmount: 4 });
  return skipEntry(review, review.entries[1]);
}

test.each([
  ['supplier_unconfirmed', { supplier: 'Thornleby Ltd' }],
  ['date_missing', { date: null }],
  ['lines_unconfirmed', { lines: [buildPrintedLine({ status: 'repaired' })] }],
  ['no_lines', { lines: [] }],
])('an incomplete review is refused with %s', (code, invoiceFields) => {
  expect(() => toPurchaseFields(buildReview(invoiceFields))).toThrow(
    expect.objectContaining({ code }),
  );
});

test('a registered shop keeps the prices before tax, and the tax apart', () => {
  expect(toPurchaseFields(buildReview())).toMatchObject({
    lines: [{ itemId: ROSE.id, qty: 2, unitPriceHT: 10, unitsPerPack: 10 }],
    taxAmount: 2,
  });
});

test('an unregistered shop has the tax spread over lines and charges', () => {
  const invoice = { charges: [{ description: 'Port', totalHT: 10 }], totalHT: 30, taxAmount: 3 };

  expect(toPurchaseFields(buildReview(invoice, UNREGISTERED))).toMatchObject({
    lines: [{ unitPriceHT: 11 }],
    surcharges: [{ amount: 11 }],
    taxAmount: null,
  });
});

test('a stored price is compared without the spread tax', () => {
  const totals = getReviewTotals(buildReview({}, UNREGISTERED));

  expect(removeSpreadTax({ packPrice: 11 }, totals).packPrice).toBeCloseTo(10);
});

test.each([
  [true, [10, 20], 4],
  [false, [11, 22], null],
])('a tax-included receipt, with isVatRegistered %s', (isVatRegistered, packPrices, taxAmount) => {
  const invoice = parseInvoice([RECEIPT], { country: 'FR', keepsIncludedTax: !isVatRegistered });
  const review = buildReview(invoice, { isVatRegistered });

  const fields = toPurchaseFields(review);

  expect(fields.lines.map((line) => line.unitPriceHT)).toEqual(packPrices);
  expect(fields.taxAmount).toBe(taxAmount);
  expect(getReviewTotals(review).status).toBe('matching');
});

test('a skipped line takes its share of the tax with it', () => {
  expect(toPurchaseFields(buildReviewWithSkippedHalf())).toMatchObject({
    lines: [{ qty: 2 }],
    taxAmount: 2,
  });
});

test('a skipped line still counts in the check of the total', () => {
  expect(getReviewTotals(buildReviewWithSkippedHalf()).status).toBe('matchingWithSkipped');
});

test.each([
  [20, 'matching', 0],
  [25, 'under', -5],
  [19.9, 'over', 0.1],
  [null, 'unknown', 0],
])('lines of 20.00 against a printed total of %s are %s', (totalHT, status, difference) => {
  expect(getReviewTotals(buildReview({ totalHT }))).toMatchObject({ status, difference });
});

test('declining the order receives none', () => {
  expect(toPurchaseFields({ ...buildReview(), isOrderReceived: false }).orderId).toBeNull();
});

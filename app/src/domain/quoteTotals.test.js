import * as fc from 'fast-check';
import { sumBy } from './collections';
import { allocateTotalToLines, calculateQuoteTotals } from './quoteTotals';

const FLOWERS = { qty: 10, unitPriceHT: 30, vatRate: 10 };
const DELIVERY = { qty: 1, unitPriceHT: 100, vatRate: 20 };

function calculateTotals(fields, currency = 'EUR') {
  const defaults = { lines: [DELIVERY, FLOWERS], discountKind: 'percent', discountValue: 0 };
  return calculateQuoteTotals({ ...defaults, ...fields }, currency);
}

const toCents = (amount) => Math.round(amount * 100);
const arbitraryAmount = (max) => fc.integer({ min: 0, max: max * 100 }).map((cents) => cents / 100);

const arbitraryEvent = fc.record({
  discountKind: fc.constantFrom('percent', 'amount'),
  discountValue: arbitraryAmount(100),
  lines: fc.array(
    fc.record({
      qty: fc.integer({ min: 1, max: 200 }),
      unitPriceHT: arbitraryAmount(500),
      vatRate: fc.constantFrom(0, 2.6, 10, 14.975, 20),
    }),
  ),
});

test('tax is rounded once for each rate, not for each line', () => {
  const lines = Array(3).fill({ qty: 1, unitPriceHT: 0.05, vatRate: 10 });
  expect(calculateTotals({ lines }).taxGroups).toMatchObject([{ baseHT: 0.15, taxAmount: 0.02 }]);
});

test.each([
  ['percent', 10],
  ['amount', 40],
])('a discount in %s is spread over the tax rates in proportion', (discountKind, discountValue) => {
  expect(calculateTotals({ discountKind, discountValue })).toMatchObject({
    subtotalHT: 400,
    discountHT: 40,
    taxGroups: [
      { vatRate: 10, baseHT: 270, taxAmount: 27 },
      { vatRate: 20, baseHT: 90, taxAmount: 18 },
    ],
    totalTTC: 405,
  });
});

test('in a currency without cents, the discount and the tax are whole amounts', () => {
  const lines = [{ qty: 1, unitPriceHT: 1005, vatRate: 10 }];
  expect(calculateTotals({ lines, discountValue: 10 }, 'JPY')).toMatchObject({
    discountHT: 101,
    taxGroups: [{ baseHT: 904, taxAmount: 90 }],
    totalTTC: 994,
  });
});

test('a discount never exceeds the subtotal', () => {
  expect(calculateTotals({ discountKind: 'amount', discountValue: 999 }).totalTTC).toBe(0);
});

test('the printed bases and taxes add up to the total', async () => {
  await fc.assert(
    fc.property(arbitraryEvent, (event) => {
      const { taxGroups, totalTTC } = calculateQuoteTotals(event, 'EUR');
      const cents = sumBy(taxGroups, (group) => toCents(group.baseHT) + toCents(group.taxAmount));
      expect(cents / 100).toBe(totalTTC);
    }),
    { seed: 8 },
  );
});

test('the shares of the lines add up to the total', async () => {
  await fc.assert(
    fc.property(arbitraryEvent, (event) => {
      const totals = calculateQuoteTotals(event, 'EUR');
      const cents = sumBy(allocateTotalToLines(totals, 'EUR'), (line) => toCents(line.totalTTC));
      expect(cents / 100).toBe(totals.totalTTC);
    }),
    { seed: 8 },
  );
});

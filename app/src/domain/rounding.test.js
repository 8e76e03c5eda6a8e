import * as fc from 'fast-check';
import { roundDown, roundMoney, roundUp } from './rounding';

describe('roundMoney', () => {
  test.each([
    [0.625, 0.63],
    [3.05 / 10, 0.31],
    [1.005, 1.01],
    [-1.005, -1.01],
    [(13.99 / 12) * 24, 27.98],
  ])('rounds %p to %p', (amount, expected) => {
    expect(roundMoney(amount)).toBe(expected);
  });

  test('returns 0 rather than −0 for a tiny negative amount', () => {
    expect(roundMoney(-0.001)).toBe(0);
  });

  test('agrees with exact fractions on the cost of any number of stems', async () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 100_000 }),
      fc.integer({ min: 1, max: 200 }),
      fc.integer({ min: 0, max: 90 }),
      fc.integer({ min: 1, max: 500 }),
      (packCents, unitsPerPack, lossPct, qty) => {
        const numerator = BigInt(packCents) * 100n * BigInt(qty);
        const denominator = BigInt(unitsPerPack) * BigInt(100 - lossPct);
        const expectedCents = (2n * numerator + denominator) / (2n * denominator);
        const cost = (packCents / 100 / unitsPerPack / (1 - lossPct / 100)) * qty;
        expect(roundMoney(cost)).toBe(Number(expectedCents) / 100);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});

test('roundUp ignores binary noise above an integer', () => {
  expect(roundUp((0.1 + 0.2) * 10)).toBe(3);
});

test('roundDown ignores binary noise below an integer', () => {
  expect(roundDown(0.29 * 100)).toBe(29);
});

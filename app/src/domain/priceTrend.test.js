import { getPriceTrend, isPriceJump } from './priceTrend';

const TODAY = '2027-04-10';

function buildEntry(date, packPrice, fields) {
  return { date, packPrice, unitsPerPack: 10, source: 'invoice', ...fields };
}

describe('isPriceJump', () => {
  test.each([
    [1, 3.01, true],
    [3.01, 1, true],
    [1, 0, true],
    [0.7, 2.1, false],
    [2.1, 0.7, false],
    [0, 5, false],
    [null, 5, false],
  ])('from %p to %p is %p', (previousUnitPrice, unitPrice, expected) => {
    expect(isPriceJump(previousUnitPrice, unitPrice)).toBe(expected);
  });
});

describe('getPriceTrend', () => {
  test('ignores estimates', () => {
    const entries = [buildEntry('1970-01-01', 5, { source: 'estimate' })];

    expect(getPriceTrend(entries, TODAY)).toEqual({ points: [], changePct: null });
  });

  test('keeps the last unit price of each date', () => {
    const entries = [buildEntry(TODAY, 5), buildEntry(TODAY, 40, { unitsPerPack: 50 })];

    expect(getPriceTrend(entries, TODAY).points).toEqual([{ date: TODAY, unitPrice: 0.8 }]);
  });

  test('compares with the price in force 30 days earlier', () => {
    const entries = [
      buildEntry('2027-02-01', 5),
      buildEntry('2027-03-11', 10),
      buildEntry('2027-03-12', 11),
      buildEntry('2027-04-09', 12),
    ];

    expect(getPriceTrend(entries, TODAY).changePct).toBeCloseTo(20);
  });

  test('has no change when the first price is under 30 days old', () => {
    const entries = [buildEntry('2027-03-12', 10), buildEntry(TODAY, 12)];

    expect(getPriceTrend(entries, TODAY).changePct).toBeNull();
  });

  test('leaves out prices older than a year', () => {
    const entries = ['2026-01-01', '2026-06-01', TODAY].map((date) => buildEntry(date, 10));

    const dates = getPriceTrend(entries, TODAY).points.map((point) => point.date);

    expect(dates).toEqual(['2026-06-01', TODAY]);
  });

  test('keeps an older price when the graph needs a second point', () => {
    const entries = [buildEntry('2025-01-01', 10), buildEntry(TODAY, 12)];

    expect(getPriceTrend(entries, TODAY).points).toHaveLength(2);
  });
});

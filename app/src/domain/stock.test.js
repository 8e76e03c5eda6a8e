import { getAdjustedQty, getLevelRatios, sortByUrgency } from './stock';

test('negative stock sorts first, then low stock, and unused items last', () => {
  const items = [
    { name: 'unused', stockQty: 0, threshold: 0, targetLevel: 0 },
    { name: 'at threshold', stockQty: 20, threshold: 20, targetLevel: 60 },
    { name: 'low', stockQty: 5, threshold: 20, targetLevel: 60 },
    { name: 'lowest', stockQty: 10, threshold: 100, targetLevel: 200 },
    { name: 'negative', stockQty: -4, threshold: 0, targetLevel: 0 },
  ];
  expect(sortByUrgency(items).map((item) => item.name)).toEqual([
    'negative',
    'lowest',
    'low',
    'at threshold',
    'unused',
  ]);
});

test('the level and the threshold are shares of the target', () => {
  expect(getLevelRatios({ stockQty: 64, threshold: 20, targetLevel: 80 })).toEqual({
    ratio: 0.8,
    markerRatio: 0.25,
  });
});

test('an item with no target has no level ratios', () => {
  expect(getLevelRatios({ stockQty: 64, threshold: 0, targetLevel: 0 })).toBeNull();
});

test.each([
  ['remove', 7],
  ['add', 13],
  ['count', 3],
])('from 10, the mode %s with 3 leaves %d', (mode, expectedQty) => {
  expect(getAdjustedQty(10, { mode, qty: 3 })).toBe(expectedQty);
});

import { suggestPackCount } from './ordering';

const item = { stockQty: 5, targetLevel: 60, unitsPerPack: 25 };

test('the shortfall is rounded up to whole packs', () => {
  expect(suggestPackCount(item)).toBe(3);
});

test('stems on the way reduce the suggestion', () => {
  expect(suggestPackCount(item, 50)).toBe(1);
});

test('nothing is suggested once the target is on the way', () => {
  expect(suggestPackCount(item, 100)).toBe(0);
});

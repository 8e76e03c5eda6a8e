import { listMonthRanges } from './monthRanges';

test('joins a season that spans the new year', () => {
  expect(listMonthRanges([1, 2, 11, 12])).toEqual([{ first: 11, last: 2 }]);
});

test('separates months that do not follow each other', () => {
  expect(listMonthRanges([3, 4, 9])).toEqual([
    { first: 3, last: 4 },
    { first: 9, last: 9 },
  ]);
});

test('gives no range for all twelve months', () => {
  expect(listMonthRanges([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])).toEqual([]);
});

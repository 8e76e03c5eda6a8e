import { findMonthNumber } from './monthNames';

test.each([
  ['January', 1],
  ['févr.', 2],
  ['März', 3],
  ['mrt', 3],
  ['abril', 4],
  ['mag', 5],
  ['juin', 6],
  ['juil.', 7],
  ['AOÛT', 8],
  ['Sept', 9],
  ['outubro', 10],
  ['Dez.', 12],
])('reads %s as month %i', (word, month) => {
  expect(findMonthNumber(word)).toBe(month);
});

test.each(['jui', 'ma', 'marguerite', 'decor', ''])('finds no month in "%s"', (word) => {
  expect(findMonthNumber(word)).toBeNull();
});

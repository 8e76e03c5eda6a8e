import { parseDecimal } from './parseDecimal';

test.each([
  ['4,20', 4.2],
  ['4.20', 4.2],
  [',5', 0.5],
  ['4.', 4],
  [' 1 250,5 ', 1250.5],
  ['−3', -3],
])('parses %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'abc', '1,2,3', '1.250,50', '1e3', '-'])('refuses %p', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

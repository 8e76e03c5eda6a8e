import { sumFixedCosts } from './fixedCosts';

const fixedCosts = [
  { amount: 30, frequency: 'week' },
  { amount: 1000, frequency: 'month' },
  { amount: 300, frequency: 'quarter' },
  { amount: 840, frequency: 'year' },
];

test.each([
  ['year', 15_600],
  ['month', 1300],
  ['week', 300],
])('lines of every frequency add up for a %s', (periodKind, expected) => {
  expect(sumFixedCosts(fixedCosts, periodKind)).toBeCloseTo(expected);
});

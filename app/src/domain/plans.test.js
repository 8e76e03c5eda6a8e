import { getSavingPct } from './plans';

const YEARLY = { period: 'year', price: 100 };
const MONTHLY = { period: 'month', price: 12 };

test('a saving rounds down', () => {
  expect(getSavingPct(YEARLY, [YEARLY, MONTHLY])).toBe(30);
});

test('the dearest plan saves nothing', () => {
  expect(getSavingPct(MONTHLY, [YEARLY, MONTHLY])).toBe(0);
});

import { findPriceOnDate, getUnitCost } from './prices';

const estimate = { date: '1970-01-01', source: 'estimate' };
const march = { date: '2027-03-01', source: 'invoice' };
const april = { date: '2027-04-01', source: 'manual' };

test('the unit cost allows for loss', () => {
  expect(getUnitCost({ packPrice: 5, unitsPerPack: 10 }, 20)).toBe(0.625);
});

test('a price is in force from its own date', () => {
  expect(findPriceOnDate([march, april], '2027-04-01')).toBe(april);
});

test('the earliest real price stands for earlier dates, rather than the estimate', () => {
  expect(findPriceOnDate([estimate, march, april], '2027-01-01')).toBe(march);
});

test('the estimate stands while there is no real price', () => {
  expect(findPriceOnDate([estimate], '2027-01-01')).toBe(estimate);
});

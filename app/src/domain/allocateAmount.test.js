import { allocateAmount } from './allocateAmount';

test('an amount that does not divide evenly is allocated to the cent', () => {
  expect(allocateAmount(1, [1, 1, 1])).toEqual([0.33, 0.34, 0.33]);
});

test('with 0 decimals, the shares are integers', () => {
  expect(allocateAmount(100, [1, 1, 1], 0)).toEqual([33, 34, 33]);
});

test('weights that add up to 0 get shares of 0', () => {
  expect(allocateAmount(5, [0, 0])).toEqual([0, 0]);
});

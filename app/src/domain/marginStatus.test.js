import { getMarginStatus } from './marginStatus';

const SETTINGS = { pricingMethod: 'coefficient', pricingValue: 2.5 };

test.each([
  [60, 'good'],
  [55, 'good'],
  [54.9, 'low'],
  [0, 'low'],
  [-0.1, 'loss'],
])('against a target of 60, a margin of %p is %s', (marginPct, expectedStatus) => {
  expect(getMarginStatus(marginPct, SETTINGS)).toBe(expectedStatus);
});

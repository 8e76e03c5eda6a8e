import { TEST_SETTINGS } from '../../test/createTestStore';
import { calculatePrice, isValidPricingValue } from './pricing';
import { roundMoney } from './rounding';
import { removeTax } from './tax';

function priceWith(settings, costs) {
  return calculatePrice(
    { materialCostByCategory: { flower: 10 }, labourMinutes: 0, ...costs },
    { ...TEST_SETTINGS, ...settings },
  );
}

test.each([
  ['coefficient', 3, 30],
  ['markup', 150, 25],
  ['grossMargin', 75, 40],
])('%s %i prices a cost of 10 at %i', (pricingMethod, pricingValue, expected) => {
  expect(priceWith({ pricingMethod, pricingValue }).priceHT).toBeCloseTo(expected);
});

test.each([
  ['coefficient', 0.99],
  ['markup', -1],
  ['grossMargin', 100],
])('%s refuses the value %p', (pricingMethod, pricingValue) => {
  expect(isValidPricingValue(pricingMethod, pricingValue)).toBe(false);
});

test('the pricing method applies to labour too', () => {
  expect(priceWith({ labourRatePerHour: 18 }, { labourMinutes: 10 }).priceHT).toBeCloseTo(39);
});

test('only the margin after labour deducts labour', () => {
  const pricing = priceWith({ labourRatePerHour: 18 }, { labourMinutes: 10 });
  expect([pricing.margin, pricing.marginAfterLabour].map(roundMoney)).toEqual([29, 26]);
});

test('an override typed as 9.99 with tax shows 9.99', () => {
  expect(roundMoney(priceWith({}, { priceOverrideHT: removeTax(9.99, 20) }).priceTTC)).toBe(9.99);
});

test("a composition's own rate replaces the shop's", () => {
  expect(priceWith({}, { vatRate: 10 }).priceTTC).toBeCloseTo(33);
});

test('a shop that is not registered charges no tax, whatever the composition says', () => {
  expect(priceWith({ isVatRegistered: false }, { vatRate: 10 }).priceTTC).toBe(30);
});

test('the design fee is added to the cost marked up by category', () => {
  const pricing = priceWith(
    { categoryCoefficients: { flower: 3.5, container: 2.5 }, designFeePct: 25 },
    { materialCostByCategory: { flower: 20, container: 8 } },
  );
  expect(pricing.priceHT).toBeCloseTo(112.5);
});

test('labour and a category with no coefficient take the general one', () => {
  const pricing = priceWith(
    { categoryCoefficients: { flower: 5, supply: null }, labourRatePerHour: 60 },
    { materialCostByCategory: { supply: 2 }, labourMinutes: 1 },
  );
  expect(pricing.priceHT).toBeCloseTo(9);
});

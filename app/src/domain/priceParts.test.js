import { TEST_SETTINGS } from '../../test/createTestStore';
import { getDisplayedTax, getEffectiveCoefficients, listPriceParts } from './priceParts';
import { calculatePrice } from './pricing';

const COSTS = { materialCostByCategory: { flower: 20, container: 8 }, labourMinutes: 30 };

function listParts(changes) {
  const settings = { ...TEST_SETTINGS, ...changes };
  return listPriceParts(calculatePrice(COSTS, settings), settings);
}

test('materials are one part without category coefficients', () => {
  expect(listParts({})).toEqual([{ key: 'materials', cost: 28, coefficient: 3, amountHT: 84 }]);
});

test('labour and a category without its own coefficient take the general one', () => {
  const parts = listParts({ categoryCoefficients: { flower: 3.5 }, labourRatePerHour: 20 });

  expect(parts.map(({ key, amountHT }) => [key, amountHT])).toEqual([
    ['flower', 70],
    ['container', 24],
    ['labour', 30],
  ]);
});

test('coefficient 3 at 20 % is 3.6 with tax', () => {
  const coefficients = getEffectiveCoefficients(calculatePrice(COSTS, TEST_SETTINGS));

  expect(coefficients.coefficientTTC).toBeCloseTo(3.6, 10);
});

test('the displayed tax is the difference of the displayed prices', () => {
  expect(getDisplayedTax({ priceHT: 8.325, priceTTC: 9.99 })).toBe(1.66);
});

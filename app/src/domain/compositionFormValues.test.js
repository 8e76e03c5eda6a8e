import { TEST_SETTINGS } from '../../test/createTestStore';
import { getCompositionChanges, toComposition, toFormValues } from './compositionFormValues';

function buildValues(fields) {
  const defaults = { name: 'Blush', kind: 'product', lines: [], labourMinutes: 0, vatRate: null };
  return toFormValues({ ...defaults, priceOverrideHT: null, ...fields }, TEST_SETTINGS);
}

function getOverride(values) {
  return toComposition(values, TEST_SETTINGS).priceOverrideHT;
}

test('a price typed with tax reopens as it was typed', () => {
  const values = buildValues({ priceOverrideHT: 9.99 / 1.2 });

  expect(values).toMatchObject({ priceBasis: 'ownPriceTTC', ownPriceTTC: 9.99 });
});

test('a price typed before tax reopens unchanged', () => {
  expect(getOverride(buildValues({ priceOverrideHT: 18.33 }))).toBe(18.33);
});

test('a price set at an earlier tax rate shows in whole cents', () => {
  expect(buildValues({ priceOverrideHT: 50 / 1.1 }).ownPriceHT).toBe(45.45);
});

test('a price typed with tax holds when the tax rate changes', () => {
  const values = { ...buildValues({ priceOverrideHT: 27.5 }), vatRate: 10 };

  expect(getOverride(values)).toBeCloseTo(30, 10);
});

test('switching the own price off clears the override', () => {
  expect(getOverride({ ...buildValues({ priceOverrideHT: 30 }), hasOwnPrice: false })).toBeNull();
});

test('only edited fields count as changed, and a budget never does', () => {
  const initialValues = buildValues({ priceOverrideHT: 9.99 / 1.2 });
  const values = { ...initialValues, name: ' Peach ', budgetTTC: 40 };

  expect(getCompositionChanges(initialValues, values, TEST_SETTINGS)).toEqual({ name: 'Peach' });
});

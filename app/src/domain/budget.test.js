import * as fc from 'fast-check';
import { createTestCosting } from '../../test/createTestCosting';
import { calculateBudget } from './budget';
import { priceLine } from './compositionLines';
import { roundMoney } from './rounding';

const ROSE_LINE = { itemId: 'rose', qty: 10 };

/** By default, a rose sells for 3.60 TTC and the bouquet for 36.00. */
function designBouquet(budgetTTC, { unitCost = 1, ...fields } = {}) {
  const costing = createTestCosting({ items: [{ id: 'rose', unitCost }] });
  const composition = { lines: [ROSE_LINE], ...fields };
  const budget = calculateBudget(costing.priceComposition(composition), budgetTTC);
  const { unitPricing } = priceLine(costing, composition, ROSE_LINE);
  return { remainingTTC: budget.remainingTTC, roseCount: budget.countFittingUnits(unitPricing) };
}

test('gives what is left and how many more stems fit', () => {
  expect(designBouquet(45)).toEqual({ remainingTTC: 9, roseCount: 2 });
});

test('a stem that lands exactly on the budget fits', () => {
  expect(designBouquet(46.8).roseCount).toBe(3);
});

test('a stem that exceeds the budget by one cent does not fit', () => {
  expect(designBouquet(46.79).roseCount).toBe(2);
});

test('no stem fits a budget that is exceeded', () => {
  expect(designBouquet(30)).toEqual({ remainingTTC: -6, roseCount: 0 });
});

test('ignores a price override', () => {
  expect(designBouquet(45, { priceOverrideHT: 5 }).remainingTTC).toBe(9);
});

test('gives no count for a stem that costs nothing', () => {
  expect(designBouquet(45, { unitCost: 0 }).roseCount).toBeNull();
});

test('the count is the largest that fits, under any pricing settings', async () => {
  const hundredths = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
  const settingsArbitrary = fc.record({
    pricingMethod: fc.constantFrom('coefficient', 'markup', 'grossMargin'),
    pricingValue: hundredths(100, 8000),
    labourRatePerHour: hundredths(0, 4000),
    categoryCoefficients: fc.option(fc.record({ flower: hundredths(100, 500) })),
    designFeePct: hundredths(0, 5000),
  });
  const scenario = fc.record({
    settings: settingsArbitrary,
    unitCost: hundredths(1, 500),
    vatRate: fc.constantFrom(null, 2.6, 10),
    budgetTTC: hundredths(100, 100_000),
    addedLine: fc.constantFrom({ itemId: 'rose' }, { subCompositionId: 'posy' }),
  });

  await fc.assert(
    fc.property(scenario, ({ settings, unitCost, vatRate, budgetTTC, addedLine }) => {
      const costing = createTestCosting({
        items: [
          { id: 'rose', unitCost },
          { id: 'vase', unitCost: 0.8, category: 'container' },
        ],
        compositions: [{ id: 'posy', labourMinutes: 7, lines: [{ itemId: 'rose', qty: 3 }] }],
        settings,
      });
      const composition = { vatRate, labourMinutes: 5, lines: [{ itemId: 'vase', qty: 1 }] };
      const priceWith = (qty) => {
        const lines = [...composition.lines, { ...addedLine, qty }];
        return roundMoney(costing.priceComposition({ ...composition, lines }).priceTTC);
      };

      const budget = calculateBudget(costing.priceComposition(composition), budgetTTC);
      const count = budget.countFittingUnits(
        priceLine(costing, composition, addedLine).unitPricing,
      );

      expect(count === 0 || priceWith(count) <= budgetTTC).toBe(true);
      expect(priceWith(count + 1)).toBeGreaterThan(budgetTTC);
    }),
    { seed: 8, numRuns: 1000 },
  );
});

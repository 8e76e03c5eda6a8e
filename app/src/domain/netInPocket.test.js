import { calculateNetInPocket } from './netInPocket';

function calculateNet(margin, rates) {
  const settings = { chargeRate: 0, turnoverChargeRate: 0, ...rates };
  return calculateNetInPocket({ salesHT: 5000, margin, fixedCosts: 1200 }, settings).net;
}

test('contributions are deducted from a profit', () => {
  expect(calculateNet(2200, { chargeRate: 31 })).toBeCloseTo(690);
});

test('a loss is shown without contributions on profit', () => {
  expect(calculateNet(1000, { chargeRate: 31 })).toBe(-200);
});

test('charges on turnover are deducted first', () => {
  expect(calculateNet(3100, { turnoverChargeRate: 12.3 })).toBeCloseTo(1285);
});

test('charges on turnover deepen a loss', () => {
  expect(calculateNet(1000, { turnoverChargeRate: 10 })).toBe(-700);
});

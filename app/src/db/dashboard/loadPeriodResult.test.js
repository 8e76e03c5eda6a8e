import { createTestStore } from '../../../test/createTestStore';
import { addComposition, addFixedCost, addItem, addSale } from '../../../test/shopBuilders';
import { getPeriod } from '../../domain/periods';
import { loadPeriodResult } from './loadPeriodResult';

/** Sells 5,000 HT with a material cost of 1,900 on `date`, against 1,200 of fixed costs. */
async function loadMonth(settings, date = '2027-04-10') {
  const store = await createTestStore({ settings });
  const rose = await addItem(store);
  const bouquet = await addComposition(store, { lines: [{ itemId: rose.id, qty: 19 }] });
  await addFixedCost(store, { amount: 1200 });
  await addSale(store, { compositionId: bouquet.id, qty: 100, totalTTC: 6000, date });
  return store.read((db) => loadPeriodResult(db, getPeriod('month', date)));
}

test('charges on turnover come off the net in pocket', async () => {
  const { statement } = await loadMonth({ turnoverChargeRate: 12.3 });

  expect(statement.net).toBeCloseTo(1285);
});

test('the projection scales the sales and not the fixed costs', async () => {
  const { projectedStatement } = await loadMonth({ chargeRate: 50 });

  expect(projectedStatement.net).toBeCloseTo((3100 * 3 - 1200) / 2);
});

test('an earlier period has no projection', async () => {
  expect(await loadMonth({}, '2027-03-10')).toMatchObject({
    isPast: true,
    projectedStatement: null,
  });
});

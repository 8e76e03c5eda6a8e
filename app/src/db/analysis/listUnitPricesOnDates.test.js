import { createTestStore } from '../../../test/createTestStore';
import { findPriceOnDate, getUnitPrice } from '../../domain/prices';
import { saveRecords } from '../recordStore/saveRecords';
import { listUnitPricesOnDates } from './listUnitPricesOnDates';

const DATES = ['2027-01-01', '2027-02-01', '2027-02-15', '2027-04-01'];

const ESTIMATE = { packPrice: 9, date: '1970-01-01', source: 'estimate' };
const FEBRUARY = { packPrice: 5, date: '2027-02-01', source: 'invoice' };
const CORRECTION = { packPrice: 6, date: '2027-02-01', source: 'manual' };
const MARCH = { packPrice: 7, date: '2027-03-01', source: 'invoice' };

test.each([
  ['no price', []],
  ['an estimate alone', [ESTIMATE]],
  ['an estimate and real prices', [ESTIMATE, FEBRUARY, CORRECTION, MARCH]],
])('agrees with findPriceOnDate for an item with %s', async (_name, prices) => {
  const store = await createTestStore();
  const itemId = 'rose';
  const entries = prices.map((price, index) => ({
    ...price,
    id: `entry-${index}`,
    itemId,
    unitsPerPack: 10,
    enteredAt: index,
  }));
  await store.write((db) => saveRecords(db, 'priceHistory', entries));
  const lookups = DATES.map((date) => ({ itemId, date }));

  const unitPrices = await store.read((db) => listUnitPricesOnDates(db, lookups));

  const expectedPrices = DATES.map((date) => findPriceOnDate(entries, date));
  expect(unitPrices).toEqual(expectedPrices.map((price) => price && getUnitPrice(price)));
});

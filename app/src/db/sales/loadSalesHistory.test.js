import { createTestStore } from '../../../test/createTestStore';
import { addSale } from '../../../test/shopBuilders';
import { loadSalesHistory } from './loadSalesHistory';

let store;

beforeEach(async () => {
  store = await createTestStore();
  for (const date of ['2027-04-01', '2027-04-09', '2027-04-09', '2027-04-10']) {
    await addSale(store, { date, totalTTC: 10 });
  }
});

const loadPage = (page) => store.read((db) => loadSalesHistory(db, page));

test('days come newest first, with their totals', async () => {
  expect((await loadPage({ limit: 50 })).days).toMatchObject([
    { date: '2027-04-10', totalTTC: 10 },
    { date: '2027-04-09', totalTTC: 20 },
    { date: '2027-04-01', totalTTC: 10 },
  ]);
});

test("a page that ends within a day shows that whole day's total", async () => {
  const { days } = await loadPage({ limit: 2 });
  expect(days[1]).toMatchObject({ totalTTC: 20, sales: [{ totalTTC: 10 }] });
});

test.each([
  [3, true],
  [4, false],
])('with a limit of %i out of 4 sales, hasMore is %s', async (limit, expectedHasMore) => {
  expect((await loadPage({ limit })).hasMore).toBe(expectedHasMore);
});

test('endDate leaves out later days', async () => {
  const { days } = await loadPage({ limit: 50, endDate: '2027-04-08' });
  expect(days).toMatchObject([{ date: '2027-04-01' }]);
});

test('a day with only excluded sales totals 0', async () => {
  await addSale(store, { date: '2027-03-01', isExcluded: true });
  const { days } = await loadPage({ limit: 50 });
  expect(days.at(-1)).toMatchObject({ date: '2027-03-01', totalTTC: 0 });
});

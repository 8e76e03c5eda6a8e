import { createTestStore } from '../../../test/createTestStore';
import { addComposition, addItem, addSale } from '../../../test/shopBuilders';
import { sumBy } from '../../domain/collections';
import { getPeriod } from '../../domain/periods';
import { loadPeriodResult } from '../dashboard/loadPeriodResult';
import { deleteRecords, updateRecords } from '../recordStore/saveRecords';
import { loadAnalysis } from './loadAnalysis';

const APRIL = getPeriod('month', '2027-04-10');

let store;
let posy;

beforeEach(async () => {
  store = await createTestStore();
  const rose = await addItem(store);
  const bouquet = await addComposition(store, { lines: [{ itemId: rose.id, qty: 10 }] });
  posy = await addComposition(store, { name: 'Posy', lines: [{ itemId: rose.id, qty: 5 }] });
  await addSale(store, { compositionId: bouquet.id, totalTTC: 36, date: '2027-04-02' });
  await addSale(store, { compositionId: posy.id, qty: 4, totalTTC: 72 });
});

function readAnalysis(period = APRIL) {
  return store.read((db) => loadAnalysis(db, period));
}

test('compositions rank by total margin', async () => {
  expect((await readAnalysis()).ranking).toMatchObject([
    { composition: { name: 'Posy' }, qty: 4, margin: 40 },
    { composition: { name: 'Bouquet' }, qty: 1, margin: 20 },
  ]);
});

test('a deleted composition keeps its rank', async () => {
  await store.write((db) => deleteRecords(db, 'composition', [posy.id]));

  expect((await readAnalysis()).ranking[0].composition).toMatchObject({ id: posy.id });
});

test('with other and unlinked sales, the rows add up to the margin of the gauge', async () => {
  await addSale(store, { rawName: 'Plant', totalTTC: 36 });
  const delivery = await addSale(store, { rawName: 'Delivery', totalTTC: 12 });
  await store.write((db) => updateRecords(db, 'sale', [delivery.id], { materialCostHT: 0 }));

  const { ranking, unrankedGroups } = await readAnalysis();

  const { gauge } = await store.read((db) => loadPeriodResult(db, APRIL));
  expect(unrankedGroups).toMatchObject([
    { kind: 'other', margin: expect.closeTo(10) },
    { kind: 'unlinked', margin: expect.closeTo(20) },
  ]);
  expect(sumBy([...ranking, ...unrankedGroups], (row) => row.margin)).toBeCloseTo(gauge.margin);
});

test('the chart of a month has a point for each day', async () => {
  const { series } = await readAnalysis();

  expect(series).toHaveLength(30);
  expect(series[1]).toEqual({ date: '2027-04-02', margin: 20 });
});

test('the chart of a year has a point for each month', async () => {
  const { series } = await readAnalysis(getPeriod('year', '2027-04-10'));

  expect(series.map((point) => point.margin)).toEqual([0, 0, 0, 60, 0, 0, 0, 0, 0, 0, 0, 0]);
});

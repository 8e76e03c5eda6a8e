import { createTestStore, TEST_TIME } from '../../../test/createTestStore';
import { addComposition, addItem, addSale, readItem } from '../../../test/shopBuilders';
import {
  addRoseBouquet,
  buildTillRows,
  importTillRows,
  readSales,
} from '../../../test/tillImports';
import { parseDate } from '../../domain/calendar';
import { saveRecord } from '../recordStore/saveRecords';
import { saveCounts } from '../stockRepository';
import { listImportBatches, undoImport } from './importBatches';
import { addDuplicateRows, importRows } from './importRows';
import { previewImport } from './previewImport';

const BOUQUET_ROW = { name: 'Bouquet de roses' };

let store;
beforeEach(async () => {
  store = await createTestStore();
});

async function readPreview(...rows) {
  const identifiedRows = await buildTillRows(...rows);
  return store.read((db) => previewImport(db, identifiedRows));
}

describe('duplicates', () => {
  test('two identical rows are two sales', async () => {
    await importTillRows(store, {}, {});
    expect(await readSales(store)).toHaveLength(2);
  });

  test('the same file again adds nothing', async () => {
    await importTillRows(store, {}, {});

    const { duplicateRows } = await importTillRows(store, {}, {});

    expect(duplicateRows.map((row) => row.line)).toEqual([2, 3]);
    expect(await readSales(store)).toHaveLength(2);
  });

  test('an overlapping file adds only its further occurrences', async () => {
    await importTillRows(store, {});
    await importTillRows(store, {}, {}, { date: '2027-04-09' });
    expect(await readSales(store)).toHaveLength(3);
  });

  test('duplicates added anyway become further sales', async () => {
    await importTillRows(store, {}, {});
    const { batchId, duplicateRows } = await importTillRows(store, {}, {});

    await store.write((db) => addDuplicateRows(db, { rows: duplicateRows, batchId }));

    const sales = await readSales(store);
    expect(sales).toHaveLength(4);
    expect(sales.filter((sale) => sale.importBatchId === batchId)).toHaveLength(2);
  });

  test('a duplicate added anyway is recognised in a later file that holds both sales', async () => {
    await importTillRows(store, {});
    const { batchId, duplicateRows } = await importTillRows(store, {});
    await store.write((db) => addDuplicateRows(db, { rows: duplicateRows, batchId }));

    expect((await importTillRows(store, {}, {})).duplicateRows).toHaveLength(2);
  });
});

describe('costing', () => {
  test("a product's name links by itself, ignoring case and accents", async () => {
    const { rose, bouquet } = await addRoseBouquet(store, { name: 'Éclat' });

    await importTillRows(store, { name: 'ECLAT', qty: 2 });

    expect(await readSales(store)).toMatchObject([
      { compositionId: bouquet.id, materialCostHT: 20 },
    ]);
    expect((await readItem(store, rose)).stockQty).toBe(-20);
  });

  test('a name that two products share stays unlinked', async () => {
    await addRoseBouquet(store);
    await addRoseBouquet(store);
    await importTillRows(store, BOUQUET_ROW);
    expect(await readSales(store)).toMatchObject([{ materialCostHT: null }]);
  });

  test('a composition in a cycle stays unlinked', async () => {
    const bouquet = await addComposition(store, BOUQUET_ROW);
    const lines = [{ subCompositionId: bouquet.id, qty: 1 }];
    await store.write((db) => saveRecord(db, 'composition', { ...bouquet, lines }));

    await importTillRows(store, BOUQUET_ROW);

    expect(await readSales(store)).toMatchObject([{ compositionId: null, materialCostHT: null }]);
  });

  test("the rate is the file's, else the composition's, else the default", async () => {
    await addRoseBouquet(store, { vatRate: 10 });

    await importTillRows(
      store,
      { ...BOUQUET_ROW, totalTTC: 1, vatRate: 0 },
      { ...BOUQUET_ROW, totalTTC: 2 },
      { totalTTC: 3 },
    );

    expect((await readSales(store)).map((sale) => sale.vatRate)).toEqual([0, 10, 20]);
  });

  test('a row of today with no time is dated noon', async () => {
    await importTillRows(store, { date: '2027-04-10' });
    expect(await readSales(store)).toMatchObject([{ at: parseDate('2027-04-10', 12).getTime() }]);
  });

  test("a sale takes the file's time, but never one later than now", async () => {
    await importTillRows(store, { time: '09:30' }, { date: '2027-04-10', time: '23:00' });

    const [earlierSale, laterSale] = await readSales(store);
    expect(earlierSale.at).toBe(parseDate('2027-04-08', 9, 30).getTime());
    expect(laterSale.at).toBeCloseTo(TEST_TIME, -2);
  });
});

describe('a count on Sunday night, then an import on Monday', () => {
  const countedAt = parseDate('2027-04-11', 20).getTime();
  const countItem = (item) =>
    store.write((db) => saveCounts(db, [{ itemId: item.id, countedQty: 40, at: countedAt }]));

  beforeEach(() => store.setDeviceTime(parseDate('2027-04-12', 9).getTime()));

  test('leaves the stock at the count', async () => {
    const { rose } = await addRoseBouquet(store);
    await countItem(rose);

    await importTillRows(store, BOUQUET_ROW, { ...BOUQUET_ROW, date: '2027-04-11' });

    expect((await readItem(store, rose)).stockQty).toBe(40);
  });

  test('is explained by the preview', async () => {
    await countItem((await addRoseBouquet(store)).rose);
    const preview = await readPreview(BOUQUET_ROW, { ...BOUQUET_ROW, date: '2027-04-12' });
    expect(preview.laterCount).toEqual({ saleCount: 1, countedAt });
  });

  test('is not mentioned when the sales use none of the counted items', async () => {
    await addRoseBouquet(store);
    await countItem(await addItem(store, { name: 'Tulip' }));
    expect((await readPreview(BOUQUET_ROW)).laterCount).toBeNull();
  });
});

test('the preview counts the manual sales on the dates of the new rows', async () => {
  await addSale(store, { date: '2027-04-08' });
  await addSale(store, { date: '2027-04-07' });
  expect((await readPreview({}, { date: '2027-04-06' })).manualSaleCount).toBe(1);
});

test('a failure after the first chunk saves nothing', async () => {
  const rows = await buildTillRows(...Array(600).fill({}));
  const failOnProgress = () => Promise.reject(new Error('disk full'));

  await expect(store.write((db) => importRows(db, { rows }, failOnProgress))).rejects.toThrow(
    'disk full',
  );

  expect(await readSales(store)).toEqual([]);
});

describe('undoing an import', () => {
  test('deletes its sales only, and restores the stock', async () => {
    const { rose } = await addRoseBouquet(store);
    await importTillRows(store, {});
    const { batchId } = await importTillRows(store, {}, BOUQUET_ROW);

    await store.write((db) => undoImport(db, batchId));

    expect(await readSales(store)).toMatchObject([{ rawName: 'BQT ROSES' }]);
    expect((await readItem(store, rose)).stockQty).toBe(0);
  });

  test('lets the file be imported again', async () => {
    const { batchId } = await importTillRows(store, {});
    await store.write((db) => undoImport(db, batchId));

    await importTillRows(store, {});

    expect(await readSales(store)).toHaveLength(1);
  });
});

test('imports are listed latest first, with their totals', async () => {
  await importTillRows(store, { date: '2027-04-01' }, { date: '2027-04-02' });
  await importTillRows(store, {});

  const { batches } = await store.read((db) => listImportBatches(db, 10));

  expect(batches).toMatchObject([
    { saleCount: 1, fileName: 'sales.csv' },
    { saleCount: 2, totalTTC: 72, start: '2027-04-01', end: '2027-04-02' },
  ]);
});

import { createTestStore } from '../../../test/createTestStore';
import { addComposition, readItem } from '../../../test/shopBuilders';
import {
  addRoseBouquet,
  importTillRows,
  linkToComposition,
  readSales,
} from '../../../test/tillImports';
import { deleteRecords } from '../recordStore/saveRecords';
import { updateSale } from '../saleRepository';
import { linkTillName, undoLink } from './linkTillName';
import { listNameMappings, loadUnlinkedNames } from './loadLinking';
import { hasLinkableSales } from './unlinkedSales';

let store, rose, bouquet;
beforeEach(async () => {
  store = await createTestStore();
  ({ rose, bouquet } = await addRoseBouquet(store, { vatRate: 10 }));
});

const linkName = (link) => store.write((db) => linkTillName(db, { name: 'BQT ROSES', ...link }));
const readCompositionIds = async () => (await readSales(store)).map((sale) => sale.compositionId);

test('a link applies to every unlinked sale with that name, however it is spelled', async () => {
  await importTillRows(
    store,
    { totalTTC: 1 },
    { totalTTC: 2, name: 'Bqt Rosés' },
    { name: 'Other' },
  );

  await linkToComposition(store, bouquet);

  expect(await readCompositionIds()).toEqual([bouquet.id, bouquet.id, null]);
  expect((await readItem(store, rose)).stockQty).toBe(-20);
});

test('a link applies to later imports', async () => {
  await linkToComposition(store, bouquet);
  await importTillRows(store, {});
  expect(await readSales(store)).toMatchObject([{ materialCostHT: 10, vatRate: 10 }]);
});

test.each([
  ['noMaterialCost', { materialCostHT: 0, isExcluded: false }],
  ['notASale', { materialCostHT: null, isExcluded: true }],
])('%s applies to past and later sales', async (kind, expectedFields) => {
  await importTillRows(store, {});
  await linkName({ target: { kind } });
  await importTillRows(store, { date: '2027-04-09' });
  expect(await readSales(store)).toMatchObject([expectedFields, expectedFields]);
});

test('a deleted composition is refused, and no mapping is saved', async () => {
  await store.write((db) => deleteRecords(db, 'composition', [bouquet.id]));

  await expect(linkToComposition(store, bouquet)).rejects.toMatchObject({
    code: 'composition_unavailable',
  });

  expect(await store.read(listNameMappings)).toEqual([]);
});

describe('changing a link', () => {
  let posy;
  beforeEach(async () => {
    posy = await addComposition(store, { name: 'Posy' });
    await importTillRows(store, { totalTTC: 1 }, { totalTTC: 2 });
    await linkToComposition(store, bouquet);
  });

  test('leaves past sales alone by default', async () => {
    await linkToComposition(store, posy);
    expect(await readCompositionIds()).toEqual([bouquet.id, bouquet.id]);
  });

  test('retroactively spares a sale that the user relinked', async () => {
    const wreath = await addComposition(store, { name: 'Wreath' });
    const [{ id }] = await readSales(store);
    await store.write((db) => updateSale(db, { id, compositionId: wreath.id }));

    await linkToComposition(store, posy, { isRetroactive: true });

    expect(await readCompositionIds()).toEqual([wreath.id, posy.id]);
  });

  test('to none restores the stock and the default rate', async () => {
    await linkName({ target: null, isRetroactive: true });

    expect((await readSales(store))[0]).toMatchObject({ materialCostHT: null, vatRate: 20 });
    expect((await readItem(store, rose)).stockQty).toBe(0);
  });

  test('can be undone', async () => {
    const change = await linkToComposition(store, posy, { isRetroactive: true });

    await store.write((db) => undoLink(db, change));

    expect(await readCompositionIds()).toEqual([bouquet.id, bouquet.id]);
    expect(await store.read(listNameMappings)).toMatchObject([{ compositionId: bouquet.id }]);
  });
});

test('undoing a link keeps an edit made since', async () => {
  await importTillRows(store, {});
  const change = await linkToComposition(store, bouquet);
  const [{ id }] = await readSales(store);
  await store.write((db) => updateSale(db, { id, totalTTC: 40 }));

  await store.write((db) => undoLink(db, change));

  expect(await readSales(store)).toMatchObject([{ totalTTC: 40 }]);
});

test("a product's name does not link itself again once its link is removed", async () => {
  await importTillRows(store, { name: bouquet.name });
  await linkName({ name: bouquet.name, target: null, isRetroactive: true });
  expect(await store.read(hasLinkableSales)).toBe(false);
});

test('unlinked names come largest revenue first, with the closest composition', async () => {
  await importTillRows(
    store,
    { name: 'Delivery', totalTTC: 50 },
    {},
    { name: 'bqt roses' },
    { name: '' },
  );

  expect(await store.read((db) => loadUnlinkedNames(db, 10))).toMatchObject({
    entries: [
      { name: 'BQT ROSES', saleCount: 2, totalTTC: 72, suggestion: { id: bouquet.id } },
      { name: 'Delivery', suggestion: null },
    ],
    namelessSaleCount: 1,
  });
});

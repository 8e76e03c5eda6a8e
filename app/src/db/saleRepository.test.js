import { createTestStore } from '../../test/createTestStore';
import { addComposition, addItem, addPurchase, addSale, readItem } from '../../test/shopBuilders';
import { saveItem } from './itemRepository';
import { getSale, updateSale } from './saleRepository';
import { saveCounts } from './stockRepository';

let store;
let rose;
let bouquet;

beforeEach(async () => {
  store = await createTestStore();
  rose = await addItem(store, { openingStock: 50, lossPct: 50 });
  bouquet = await addComposition(store, { vatRate: 10, lines: [{ itemId: rose.id, qty: 7 }] });
});

const sellBouquet = (fields) => addSale(store, { compositionId: bouquet.id, ...fields });
const editSale = (sale, changes) =>
  store.write((db) => updateSale(db, { id: sale.id, ...changes }));
const getRoseStock = async () => (await readItem(store, rose)).stockQty;
const raiseRosePrice = () => store.write((db) => saveItem(db, { id: rose.id, packPrice: 26 }));

test('a sale deducts the recipe quantities without loss', async () => {
  await sellBouquet({ qty: 2 });
  expect(await getRoseStock()).toBe(36);
});

test("a sale takes its composition's tax rate", async () => {
  expect((await sellBouquet()).vatRate).toBe(10);
});

test('a later price leaves the cost of a sale alone', async () => {
  const sale = await sellBouquet();
  await raiseRosePrice();
  expect((await store.read((db) => getSale(db, sale.id))).materialCostHT).toBe(14);
});

test('a backdated sale is costed at the prices of its date', async () => {
  await addPurchase(store, { date: '2027-04-01', lines: [{ itemId: rose.id, unitPriceHT: 5 }] });
  expect((await sellBouquet({ date: '2027-04-02' })).materialCostHT).toBe(7);
});

test('a sale dated before the latest count leaves the stock alone', async () => {
  await sellBouquet({ date: '2027-04-09' });
  expect(await getRoseStock()).toBe(50);
});

test('a refund reverses revenue only', async () => {
  const refund = await sellBouquet({ qty: -1, totalTTC: -36 });
  expect(refund).toMatchObject({ materialCostHT: 0, stockMoves: [] });
});

test('a sale cannot be dated in the future', async () => {
  await expect(sellBouquet({ date: '2027-04-11' })).rejects.toMatchObject({ code: 'future_date' });
});

test('a sale with no composition has no known cost', async () => {
  expect((await addSale(store, { rawName: 'Plant' })).materialCostHT).toBeNull();
});

describe('editing', () => {
  test('the quantity keeps the prices that the sale was made at', async () => {
    const sale = await sellBouquet();
    await raiseRosePrice();
    expect((await editSale(sale, { qty: 2 })).materialCostHT).toBe(28);
  });

  test('the quantity keeps the recipe that was sold', async () => {
    const sale = await sellBouquet();
    await addComposition(store, { ...bouquet, lines: [{ itemId: rose.id, qty: 20 }] });
    await editSale(sale, { qty: 2 });
    expect(await getRoseStock()).toBe(36);
  });

  test('a sale that was counted since does not deduct it again', async () => {
    const sale = await sellBouquet();
    await store.write((db) => saveCounts(db, [{ itemId: rose.id, countedQty: 40 }]));
    await editSale(sale, { totalTTC: 30 });
    expect(await getRoseStock()).toBe(40);
  });

  test('the composition away returns its stock', async () => {
    await editSale(await sellBouquet(), { compositionId: null });
    expect(await getRoseStock()).toBe(50);
  });
});

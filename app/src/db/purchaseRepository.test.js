import { createTestStore } from '../../test/createTestStore';
import { addItem, addPurchase, addSupplier, readItem } from '../../test/shopBuilders';
import { saveSentOrder } from './orderRepository';
import { deletePurchase, listItemsCountedSince, savePurchase } from './purchaseRepository';
import { getEntity } from './recordStore/readRecords';
import { saveCounts } from './stockRepository';

let store;
let rose;

beforeEach(async () => {
  store = await createTestStore();
  rose = await addItem(store, { openingStock: 5 });
});

const buyRoses = (fields, line) =>
  addPurchase(store, { lines: [{ itemId: rose.id, ...line }], ...fields });
const readRose = () => readItem(store, rose);

describe('stock', () => {
  test('3 packs of 25 add 75', async () => {
    await buyRoses({}, { qty: 3, unitsPerPack: 25 });
    expect((await readRose()).stockQty).toBe(80);
  });

  test('a draft adds none', async () => {
    await buyRoses({ status: 'draft' });
    expect((await readRose()).stockQty).toBe(5);
  });

  test('deleting the purchase takes it back', async () => {
    const purchase = await buyRoses();
    await store.write((db) => deletePurchase(db, purchase.id));
    expect((await readRose()).stockQty).toBe(5);
  });

  test('editing a purchase that was counted since does not add it again', async () => {
    const { id } = await buyRoses();
    await store.write((db) => saveCounts(db, [{ itemId: rose.id, countedQty: 12 }]));
    await store.write((db) => savePurchase(db, { id, invoiceNumber: 'A1' }));
    expect((await readRose()).stockQty).toBe(12);
  });
});

describe('a purchase dated before the latest count', () => {
  const date = '2027-04-08';

  test('names the counted items', async () => {
    const purchase = { date, lines: [{ itemId: rose.id }] };
    expect(await store.read((db) => listItemsCountedSince(db, purchase))).toEqual([rose.id]);
  });

  test('adds nothing when it was already counted', async () => {
    await buyRoses({ date, isAlreadyCounted: true });
    expect((await readRose()).stockQty).toBe(5);
  });

  test('adds its stock when it was not', async () => {
    await buyRoses({ date, isAlreadyCounted: false });
    expect((await readRose()).stockQty).toBe(15);
  });
});

describe('price', () => {
  test('an older invoice does not replace a newer one', async () => {
    await buyRoses({ date: '2027-04-01' }, { unitPriceHT: 7 });
    expect((await readRose()).price.packPrice).toBe(10);
  });

  test('deleting a purchase restores the previous one', async () => {
    const purchase = await buyRoses({}, { unitPriceHT: 14 });
    await store.write((db) => deletePurchase(db, purchase.id));
    expect((await readRose()).price.packPrice).toBe(10);
  });
});

test('the total includes surcharges', async () => {
  const purchase = await buyRoses(
    { surcharges: [{ label: 'Freight', amount: 12 }] },
    { qty: 2, unitPriceHT: 13.99, unitsPerPack: 12 },
  );
  expect(purchase.totalHT).toBe(39.98);
});

test('a purchase cannot be dated in the future', async () => {
  await expect(buyRoses({ date: '2027-04-11' })).rejects.toMatchObject({ code: 'future_date' });
});

describe('with a supplier', () => {
  let supplierId;
  let order;

  beforeEach(async () => {
    supplierId = (await addSupplier(store)).id;
    order = await store.write((db) => saveSentOrder(db, { supplierId, lines: [] }));
  });

  const getOrderStatus = async () =>
    (await store.read((db) => getEntity(db, 'order', order.id))).status;

  test('the items take that supplier', async () => {
    await buyRoses({ supplierId });
    expect((await readRose()).supplierId).toBe(supplierId);
  });

  test("an older invoice does not change an item's supplier", async () => {
    await buyRoses({ supplierId });
    await buyRoses({ supplierId: (await addSupplier(store)).id, date: '2027-03-01' });
    expect((await readRose()).supplierId).toBe(supplierId);
  });

  test('its open order is received', async () => {
    await buyRoses({ supplierId });
    expect(await getOrderStatus()).toBe('received');
  });

  test('the order stays open when the user says so', async () => {
    await buyRoses({ supplierId, orderId: null });
    expect(await getOrderStatus()).toBe('sent');
  });

  test('deleting the purchase reopens the order', async () => {
    const purchase = await buyRoses({ supplierId });
    await store.write((db) => deletePurchase(db, purchase.id));
    expect(await getOrderStatus()).toBe('sent');
  });
});

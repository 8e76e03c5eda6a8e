import { createTestStore } from '../../../test/createTestStore';
import { addItem, addPurchase, addSupplier } from '../../../test/shopBuilders';
import { saveSentOrder, setOrderStatus } from '../orderRepository';
import { deletePurchase } from '../purchaseRepository';
import { loadPurchaseQuestions } from './confirmPurchase';
import { listPurchases } from './listPurchases';
import { findDuplicateInvoice, findReceivableOrder } from './purchaseLookups';

let store;
let rose;
let supplierId;

beforeEach(async () => {
  store = await createTestStore();
  rose = await addItem(store);
  supplierId = (await addSupplier(store)).id;
});

const buyRoses = (fields, line) =>
  addPurchase(store, { supplierId, lines: [{ itemId: rose.id, ...line }], ...fields });

test('the list has drafts first, then the latest dates, up to its limit', async () => {
  await buyRoses({ date: '2027-04-02' });
  await buyRoses({ date: '2027-04-09' });
  await buyRoses({ date: '2027-03-01', status: 'draft' });
  expect(await store.read((db) => listPurchases(db, 2))).toMatchObject({
    purchases: [{ status: 'draft' }, { date: '2027-04-09', lineCount: 1 }],
    hasMore: true,
  });
});

test.each([
  ['too_many_lines', 501, 1],
  ['amount_too_large', 1, 1e12],
])('a purchase that the server would reject is refused as %s', async (code, lineCount, qty) => {
  const lines = Array(lineCount).fill({ itemId: rose.id, qty });
  await expect(buyRoses({ lines })).rejects.toMatchObject({ code });
});

test('a purchase dated today raises no question about a count that was just saved', async () => {
  const { id: itemId } = await addItem(store, { openingStock: 50 });
  const lines = [{ itemId, qty: 1, unitsPerPack: 10, unitPriceHT: 10 }];
  expect((await store.read((db) => loadPurchaseQuestions(db, { lines }))).countedItems).toEqual([]);
});

describe('a price jump', () => {
  async function listJumps(unitPriceHT, id) {
    const lines = [{ itemId: rose.id, qty: 1, unitsPerPack: 10, unitPriceHT }];
    return (await store.read((db) => loadPurchaseQuestions(db, { id, lines }))).priceJumps;
  }

  test('is more than threefold', async () => {
    expect(await listJumps(30)).toEqual([]);
    expect(await listJumps(31)).toMatchObject([{ previousUnitPrice: 1, unitPrice: 3.1 }]);
  });

  test('is not raised again by an edit that keeps the price', async () => {
    const purchase = await buyRoses({}, { unitPriceHT: 50 });
    expect(await listJumps(50, purchase.id)).toEqual([]);
  });
});

describe('a duplicate invoice', () => {
  let purchase;
  const findDuplicate = (fields) =>
    store.read((db) => findDuplicateInvoice(db, { supplierId, invoiceNumber: 'FA-12', ...fields }));

  beforeEach(async () => {
    purchase = await buyRoses({ invoiceNumber: 'FA-12' });
  });

  test('is found whatever its case and outer spaces', async () => {
    expect(await findDuplicate({ invoiceNumber: ' fa-12 ' })).toMatchObject({ id: purchase.id });
  });

  test('is not an invoice of another supplier', async () => {
    expect(await findDuplicate({ supplierId: 'other' })).toBeNull();
  });

  test('is not the purchase being edited', async () => {
    expect(await findDuplicate({ purchaseId: purchase.id })).toBeNull();
  });

  test('is not a deleted purchase', async () => {
    await store.write((db) => deletePurchase(db, purchase.id));
    expect(await findDuplicate()).toBeNull();
  });
});

describe('the order that a purchase names', () => {
  let orderId;
  const findOrder = (fields) =>
    store.read((db) => findReceivableOrder(db, { orderId, supplierId, date: db.today, ...fields }));

  beforeEach(async () => {
    const lines = [{ itemId: rose.id, qty: 10 }];
    orderId = (await store.write((db) => saveSentOrder(db, { supplierId, lines }))).id;
  });

  test('stays with the purchase that received it', async () => {
    const purchase = await buyRoses();
    expect(await findOrder({ purchaseId: purchase.id })).toMatchObject({ id: orderId });
  });

  test('is dropped when the supplier changes', async () => {
    expect(await findOrder({ supplierId: 'other' })).toBeNull();
  });

  test('is dropped once it is cancelled', async () => {
    await store.write((db) => setOrderStatus(db, orderId, 'cancelled'));
    expect(await findOrder()).toBeNull();
  });
});

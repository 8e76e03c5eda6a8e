import { assertLinesPriced, getPurchaseChanges, toPurchaseDraft } from './purchaseDraft';

const PURCHASE = {
  id: 'purchase',
  supplierId: 'supplier',
  date: '2027-04-09',
  invoiceNumber: null,
  taxAmount: null,
  orderId: null,
  lines: [{ itemId: 'rose', qty: 1, unitsPerPack: 10, unitPriceHT: 10 }],
  surcharges: [],
};

test('an edit saves only the changed fields', () => {
  const draft = { ...toPurchaseDraft(PURCHASE), invoiceNumber: ' FA-12 ' };
  expect(getPurchaseChanges(PURCHASE, draft, null)).toEqual({
    id: 'purchase',
    deleted: false,
    invoiceNumber: 'FA-12',
  });
});

test('a new purchase receives the open order by default', () => {
  const purchase = { ...PURCHASE, id: undefined };
  expect(getPurchaseChanges(purchase, toPurchaseDraft(purchase), 'order').orderId).toBe('order');
});

test('an edit does not receive an order that the purchase left open', () => {
  const changes = getPurchaseChanges(PURCHASE, toPurchaseDraft(PURCHASE), 'order');
  expect(changes).not.toHaveProperty('orderId');
});

test('a line with no price is refused with the name of its item', () => {
  const lines = [{ itemId: 'rose', unitPriceHT: null }];
  expect(() => assertLinesPriced(lines, () => ({ name: 'Rose' }))).toThrow(
    expect.objectContaining({ code: 'missing_price', details: { name: 'Rose' } }),
  );
});

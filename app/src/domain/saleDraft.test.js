import { createSaleDraft, getSaleChanges, toSaleFields } from './saleDraft';

const SALE = { rawName: 'Orchid', qty: 2, totalTTC: 50, vatRate: 20, date: '2027-04-10' };
const DRAFT = createSaleDraft(SALE);

test('a refund has a negative quantity and total', () => {
  expect(toSaleFields({ ...DRAFT, isRefund: true })).toMatchObject({ qty: -2, totalTTC: -50 });
});

test('a stored refund is edited as positive amounts', () => {
  const draft = createSaleDraft({ ...SALE, qty: -2, totalTTC: -50 });
  expect(draft).toMatchObject({ qty: 2, totalTTC: 50, isRefund: true });
});

test('a typed name and rate are dropped once a composition is chosen', () => {
  const fields = toSaleFields({ ...DRAFT, compositionId: 'bouquet' });
  expect(fields).toEqual({ compositionId: 'bouquet', qty: 2, totalTTC: 50, date: SALE.date });
});

test('the changes hold only the edited fields', () => {
  expect(getSaleChanges(DRAFT, { ...DRAFT, totalTTC: 45 })).toEqual({ totalTTC: 45 });
});

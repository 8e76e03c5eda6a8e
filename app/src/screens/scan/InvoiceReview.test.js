import { screen } from '@testing-library/react-native';

import { layOutFragments } from '../../../test/fakeTextReader';
import { confirmScan, listStored, renderInvoiceScan, scanInvoice } from '../../../test/scanActions';
import { openDialog, pressControl, typeText } from '../../../test/screenActions';
import { addPurchase, readItem } from '../../../test/shopBuilders';
import { saveSentOrder } from '../../db/orderRepository';

const ROSE_ROW = 'Rose Red Naomi           60  Tige    1,20       72,00';
const DOUBTFUL_ROW = 'Rose Freedom             20  Tige    1,00       20,00';
const UNMATCHED_ROW = 'WAX EARLY NIR            20  Tige    1,00       20,00';

function layOutInvoice({ supplier = 'Valcourbe Fleurs', date = '10/04/2027', rows = [ROSE_ROW] }) {
  return layOutFragments([
    supplier,
    `Facture N° FA27-412 du ${date}`,
    '',
    'Désignation             Qté  Unité  PU HT  Montant HT',
    ...rows,
  ]);
}

async function renderReview(invoice = {}, options = {}) {
  const app = await renderInvoiceScan({ pages: [layOutInvoice(invoice)], ...options });
  await scanInvoice();
  return app;
}

async function seedOrder(store, { supplier, rose }) {
  const lines = [{ itemId: rose.id, qty: 60 }];
  await store.write((db) => saveSentOrder(db, { supplierId: supplier.id, lines }));
}

test('a doubtful line blocks the purchase until it is answered', async () => {
  const app = await renderReview({ rows: [ROSE_ROW, DOUBTFUL_ROW] });
  expect(screen.getByText('Is this Rose Red Naomi?')).toBeOnTheScreen();

  await pressControl('Confirm purchase');
  expect(screen.getByText(/1 line is still to check/)).toBeOnTheScreen();
  expect(await listStored(app, 'purchase')).toEqual([]);
  await pressControl('Yes');

  expect((await confirmScan(app)).lines).toHaveLength(2);
});

test('the second invoice of a new supplier needs no correction', async () => {
  const app = await renderReview({ supplier: 'Floridépôt Garonne SARL', rows: [UNMATCHED_ROW] });
  await pressControl('Add as new');
  await pressControl('Choose item');
  await pressControl(/^Eucalyptus/);
  await confirmScan(app);

  await app.navigate('InvoiceScan');
  await scanInvoice();

  expect(screen.getByText('1 line matched')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Eucalyptus/ })).toBeOnTheScreen();
  expect(screen.queryByText('Is this a new supplier?')).toBeNull();
});

test('an unmatched line creates its item in place', async () => {
  const app = await renderReview({ rows: [ROSE_ROW, UNMATCHED_ROW] });

  await pressControl('New item');
  await pressControl('Create item');
  const { lines } = await confirmScan(app);

  expect(await readItem(app.store, { id: lines[1].itemId })).toMatchObject({
    name: 'Wax early nir',
    stockQty: 20,
    unitCost: expect.closeTo(1 / 0.9),
  });
});

test.each([
  ['Skip this line', []],
  ['It’s a charge', [{ label: 'WAX EARLY NIR', amount: 20 }]],
])('"%s" takes a line out of the stock', async (action, surcharges) => {
  const app = await renderReview({ rows: [ROSE_ROW, UNMATCHED_ROW] });

  await openDialog(/^More actions for/);
  await pressControl(action);

  expect(await confirmScan(app)).toMatchObject({ lines: [{ qty: 3 }], surcharges });
});

test('an edit that departs from the invoice total is shown, and asked about', async () => {
  const app = await renderInvoiceScan();
  await scanInvoice();

  await pressControl(/^Rose Red Naomi/);
  await typeText('Stems', '40');
  await pressControl('Done');
  expect(await screen.findByText('€24.00 under the invoice total')).toBeOnTheScreen();
  await openDialog('Confirm purchase');
  await pressControl('Save anyway');

  await screen.findByText('Purchase saved');
  expect((await readItem(app.store, app.seeded.rose)).stockQty).toBe(40);
});

test('a future date is asked for again', async () => {
  const app = await renderReview({ date: '11/04/2027' });

  await pressControl('Today');

  expect((await confirmScan(app)).date).toBe('2027-04-10');
});

test('an invoice already entered is flagged, and its price change marked', async () => {
  const seed = (store, { supplier, rose }) =>
    addPurchase(store, {
      supplierId: supplier.id,
      invoiceNumber: 'FA27-412',
      lines: [{ itemId: rose.id }],
    });

  await renderReview({}, { seed });

  expect(await screen.findByText(/already on a purchase/)).toBeOnTheScreen();
  expect(screen.getByText('+20%')).toBeOnTheScreen();
});

test('the supplier’s open order is marked received', async () => {
  const app = await renderReview({}, { seed: seedOrder });
  await screen.findByText('Mark the order received');

  await confirmScan(app);

  expect(await listStored(app, 'order')).toMatchObject([{ status: 'received' }]);
});

test('an unregistered shop saves the prices as paid', async () => {
  const app = await renderInvoiceScan({ settings: { isVatRegistered: false } });
  await scanInvoice();

  expect(await confirmScan(app)).toMatchObject({ totalHT: 100.65, taxAmount: null });
});

test('leaving the review asks first', async () => {
  await renderReview();

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

import { importTillFile } from '../../../../test/fixtures/till/importTillFile';

const HEADER = 'Date;Article;Qté;Total TTC;Statut';
const SALE = '13/10/2026;Rose;2;8,00;Payé';
const ORDER_HEADER = 'Date;Commande;Article;Qté;PU TTC;Remise commande';

function importLines(...lines) {
  return importTillFile(lines.join('\n'));
}

test.each([
  ['invalid_date', '31/11/2026;Lys;1;6,00', '31/11/2026'],
  ['invalid_date', ';Lys;1;6,00', ''],
  ['invalid_quantity', '13/10/2026;Lys;deux;6,00', 'deux'],
  ['invalid_quantity', '13/10/2026;Lys;;6,00', ''],
  ['invalid_amount', '13/10/2026;Lys;1;6,0O', '6,0O'],
  ['invalid_amount', '13/10/2026;Lys;1;9999999999999', '9999999999999'],
  ['missing_name', '13/10/2026;;2;8,00', ''],
  ['too_many_cells', '13/10/2026;Lys;10;1;6,00;Payé', 'Payé'],
])('rejects with %s the row %s', async (reason, line, value) => {
  const { rejectedRows } = await importLines(HEADER, SALE, line, SALE);

  expect(rejectedRows).toEqual([{ line: 3, reason, value }]);
});

test.each([
  ['cancelled', '13/10/2026;Lys;1;6,00;Ticket annulé'],
  ['refunded', '13/10/2026;Lys;1;6,00;Remboursé'],
  ['totals', ';Sous-total;2;8,00'],
  ['not_an_item', '13/10/2026;Merci;1;2,00;Pourboire'],
])('skips as %s the row %s', async (reason, line) => {
  const { skippedRows } = await importLines(HEADER, SALE, line, SALE);

  expect(skippedRows).toEqual([{ line: 3, reason }]);
});

test.each(['Non annulé', 'Partiellement remboursé', 'En attente'])(
  'keeps a sale whose status is %s',
  async (status) => {
    const { rows } = await importLines(HEADER, `13/10/2026;Lys;1;6,00;${status}`);

    expect(rows).toMatchObject([{ totalTTC: 6 }]);
  },
);

test('keeps a refunded sale when its refund has a row', async () => {
  const { rows } = await importLines(
    HEADER,
    '13/10/2026;Lys;1;6,00;Remboursé',
    '14/10/2026;Lys;1;6,00;Remboursement',
  );

  expect(rows.map(({ totalTTC }) => totalTTC)).toEqual([6, -6]);
});

test('cuts a name to the length of a sale record', async () => {
  const { rows } = await importLines(HEADER, `13/10/2026;${'a'.repeat(199)}🌹;1;6,00`);

  expect(rows[0].name).toBe('a'.repeat(199));
});

test('allocates an order discount without losing a cent', async () => {
  const lines = ['Rose', 'Lys', 'Iris'].map((name) => `13/10/2026;1;${name};1;10,00;1,00`);

  const { rows } = await importLines(ORDER_HEADER, ...lines);

  expect(rows.map(({ totalTTC }) => totalTTC)).toEqual([9.67, 9.66, 9.67]);
});

test('rejects a discounted order when one of its lines is invalid', async () => {
  const { rejectedRows } = await importLines(
    ORDER_HEADER,
    '13/10/2026;1;Rose;1;10,00;1,00',
    '13/10/2026;1;Lys;1;?;1,00',
  );

  expect(rejectedRows.map(({ reason }) => reason)).toEqual(['incomplete_order', 'invalid_amount']);
});

test('separates receipts that share a number on different days', async () => {
  const { rows } = await importLines(
    ORDER_HEADER,
    '13/10/2026;1;Rose;1;10,00;1,00',
    '14/10/2026;1;Lys;1;10,00;2,00',
  );

  expect(rows.map(({ totalTTC }) => totalTTC)).toEqual([9, 8]);
});

test('gives a small line the tax rate of larger ones', async () => {
  const csv =
    'Date,Item,Subtotal,Tax,Total\n2026-10-13,Card,1,0.08,1.08\n2026-10-13,Arch,400,33,433';

  const { rows } = await importTillFile(csv, 'US');

  expect(rows.map(({ vatRate }) => vatRate)).toEqual([8.25, 8.25]);
});

test('gives no tax rate when the file has none', async () => {
  const { rows } = await importLines(HEADER, SALE);

  expect(rows).toEqual([{ line: 2, date: '2026-10-13', name: 'Rose', qty: 2, totalTTC: 8 }]);
});

test('names the roles that have no column', async () => {
  await expect(importLines('Article;Qté;Total', 'Rose;2;8,00')).rejects.toMatchObject({
    code: 'till_missing_columns',
    details: { roles: ['date'] },
  });
});

test('rejects a blank total on the second line of a receipt', async () => {
  const { rejectedRows } = await importLines(
    'Date;Ticket;Article;Qté;PU;Total',
    '13/10/2026;1;Rose;2;5;10',
    '13/10/2026;1;Lys;1;6;',
  );

  expect(rejectedRows).toMatchObject([{ line: 3, reason: 'invalid_amount' }]);
});

test('rejects blank dates in a file that otherwise dates every row', async () => {
  const { rejectedRows } = await importLines(HEADER, SALE, ';Lys;1;6,00', ';Iris;1;4,00', SALE);

  expect(rejectedRows).toMatchObject([{ reason: 'invalid_date' }, { reason: 'invalid_date' }]);
});

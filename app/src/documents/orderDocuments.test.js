import { createFormatter } from '../formatting/createFormatter';
import { createI18n } from '../locales/createI18n';
import { renderOrderSheet } from './renderOrderSheet';
import { describeQuantity, getOrderSubject, renderOrderText } from './renderOrderText';

const t = createI18n('en').getFixedT('en', 'orders');
const CONTEXT = {
  contactDetails: { shopName: 'Flora', address: '12 rue des Lilas', phone: '' },
  today: '2027-04-10',
  t,
  format: {
    ...createFormatter({ locale: 'en-GB', currency: 'EUR' }),
    quantity: (count, unit) => `${count} ${t(`common:units.${unit}`, { count })}`,
  },
};
const ROSE = {
  name: 'Rose',
  unit: 'stem',
  unitsPerPack: 25,
  shape: 'rose',
  color: 'red',
  price: { packPrice: 27, unitsPerPack: 25 },
};
const LINES = [{ item: ROSE, qty: 75 }];

test('the text lists the quantities and ends with the contact details', () => {
  expect(renderOrderText(CONTEXT, LINES)).toBe(
    'Hello,\n\nWe would like to order:\n\n- Rose: 3 bunches of 25 (75 stems)\n\nThank you,\nFlora\n12 rue des Lilas',
  );
});

test('an item sold singly has no pack count', () => {
  const item = { unit: 'piece', unitsPerPack: 1 };
  expect(describeQuantity(CONTEXT, { item, qty: 6 })).toBe('6 pieces');
});

test('a quantity that is not a multiple of the pack size has no pack count', () => {
  expect(describeQuantity(CONTEXT, { item: ROSE, qty: 60 })).toBe('60 stems');
});

test('the subject is generic when the shop has no name', () => {
  expect(getOrderSubject({ t, contactDetails: { shopName: '' } })).toBe('Order');
});

test('the sheet holds no price', () => {
  expect(renderOrderSheet(CONTEXT, { supplier: null, lines: LINES })).not.toContain('€');
});

test('the sheet escapes the supplier name', () => {
  const sheet = renderOrderSheet(CONTEXT, { supplier: { name: '<b>A&B' }, lines: LINES });
  expect(sheet).toContain('<h1>Order for &lt;b&gt;A&amp;B</h1>');
});

test('the sheet of a sent order shows the date it was sent', () => {
  const order = { supplier: null, lines: LINES, date: '2027-03-02' };
  expect(renderOrderSheet(CONTEXT, order)).toContain('2 Mar 2027');
});

import { createTestCosting } from '../../test/createTestCosting';
import { buildCompositionLine, buildFeeLine } from '../../test/eventBuilders';
import { getTaxTerms } from '../constants/countries';
import { EMPTY_EVENT } from '../domain/events';
import { buildQuote } from '../domain/quote';
import { createFormatter } from '../formatting/createFormatter';
import { createI18n } from '../locales/createI18n';
import { renderQuote } from './renderQuote';
import { renderWorkshopSheet } from './renderWorkshopSheet';

const CONTEXT = {
  contactDetails: { shopName: 'Flora', address: '12 rue des Lilas', phone: '' },
  today: '2027-04-10',
  t: createI18n('en').getFixedT('en', 'events'),
  format: {
    ...createFormatter({ locale: 'en-GB', currency: 'EUR' }),
    taxName: 'VAT',
    taxTerms: getTaxTerms('GB', 'en'),
    quantity: (count, unit) => `${count} ${unit}s`,
  },
};

const POSY = { id: 'posy', name: 'Posy', lines: [{ itemId: 'Rose', qty: 5 }] };
const TABLE_CENTRE = {
  id: 'centre',
  name: 'Table centre',
  vatRate: 10,
  lines: [
    { subCompositionId: 'posy', qty: 1 },
    { itemId: 'Vase', qty: 1 },
  ],
};

/** The text of a document for 12 table centres, which cost 7.00 each, and a delivery at 50.00. */
function renderText(render, { settings, ...fields } = {}) {
  const costing = createTestCosting({
    items: [
      { id: 'Rose', unitCost: 1 },
      { id: 'Vase', unitCost: 2, category: 'container', unit: 'piece' },
    ],
    compositions: [POSY, TABLE_CENTRE],
    settings,
  });
  const event = {
    ...EMPTY_EVENT,
    name: 'Wedding',
    date: '2027-06-12',
    validUntil: '2027-05-10',
    notes: 'Side door',
    lines: [buildCompositionLine(TABLE_CENTRE, 12), buildFeeLine()],
    ...fields,
  };
  const [, body] = render(CONTEXT, { event, quote: buildQuote(costing, event) }).split('<body>');
  return body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe('client quote', () => {
  test.each([
    ['the shop’s details', 'Flora 12 rue des Lilas'],
    ['each line', 'Table centre Rose 12 €21.00 10% €252.00 Delivery 1 €50.00 20% €50.00'],
    ['the tax of each rate', 'VAT 10% on €252.00 €25.20 VAT 20% on €50.00 €10.00'],
    ['the validity date', 'Valid until 10 May 2027'],
  ])('shows %s', (_name, expectedText) => {
    expect(renderText(renderQuote)).toContain(expectedText);
  });

  test('shows no cost, margin or note', () => {
    expect(renderText(renderQuote)).not.toMatch(/€7\.00|€84\.00|cost|margin|Side door/i);
  });

  test('mentions no tax for a shop that is not registered', () => {
    expect(renderText(renderQuote, { settings: { isVatRegistered: false } })).not.toContain('VAT');
  });

  test('keeps markup in a name as text', () => {
    expect(renderText(renderQuote, { client: '<b>Anna' })).toContain('&lt;b&gt;Anna');
  });
});

describe('workshop sheet', () => {
  test.each([
    ['each recipe, for one and for all', '12 × Table centre Each Total Rose 5 60 Vase 1 12'],
    ['the total stems', '60 stems in all Rose 60 stems Vase 12 pieces'],
    ['the notes', 'Side door'],
  ])('shows %s', (_name, expectedText) => {
    expect(renderText(renderWorkshopSheet)).toContain(expectedText);
  });
});

import { createTestCosting } from '../../test/createTestCosting';
import { getTaxTerms } from '../constants/countries';
import { createFormatter } from '../formatting/createFormatter';
import { createI18n } from '../locales/createI18n';
import { renderClientSheet } from './renderClientSheet';
import { renderTechnicalSheet } from './renderTechnicalSheet';

const CONTEXT = {
  contactDetails: { shopName: 'Flora', address: '12 rue des Lilas', phone: '' },
  today: '2027-04-10',
  t: createI18n('en').getFixedT('en', 'compositions'),
  format: {
    ...createFormatter({ locale: 'en-GB', currency: 'EUR' }),
    taxTerms: getTaxTerms('GB', 'en'),
    quantity: (count, unit) => `${count} ${unit}`,
  },
};

/** Renders 10 roses at 2.00 and a base that holds a vase at 8.00. */
function renderSheet(render, { settings, rose, ...fields } = {}) {
  const costing = createTestCosting({
    items: [
      { id: 'rose', name: 'Rose', unitCost: 2, ...rose },
      { id: 'vase', name: 'Vase', unitCost: 8, category: 'container', unit: 'piece' },
    ],
    compositions: [{ id: 'base', name: 'Vase base', lines: [{ itemId: 'vase', qty: 1 }] }],
    settings,
  });
  const lines = [
    { itemId: 'rose', qty: 10 },
    { subCompositionId: 'base', qty: 1 },
  ];
  return render(CONTEXT, { composition: { name: 'Blush', lines, ...fields }, costing });
}

function getBodyText(markup) {
  const [, body] = markup.split('<body>');
  return body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe('technical sheet', () => {
  const renderText = (options) => getBodyText(renderSheet(renderTechnicalSheet, options));

  test('lists each line with its quantity and costs', () => {
    expect(renderText()).toContain('Rose 10 €2.00 €20.00 Vase base 1 × Vase 1 €8.00 €8.00');
  });

  test('shows category coefficients and the design fee', () => {
    const settings = { categoryCoefficients: { flower: 3.5, container: 2.5 }, designFeePct: 25 };

    expect(renderText({ settings })).toContain(
      'Flowers €20.00 × 3.5 €70.00 Containers €8.00 × 2.5 €20.00 Design fee 25% €22.50 ' +
        'Price before VAT €112.50 VAT 20% €22.50 Price with VAT €135.00',
    );
  });

  test('shows an own price beside the calculated one', () => {
    expect(renderText({ priceOverrideHT: 75 })).toContain(
      'Calculated price before VAT €84.00 Own price before VAT €75.00',
    );
  });

  test('marks an estimated price', () => {
    expect(renderText({ rose: { price: { source: 'estimate' } } })).toContain('Rose *');
  });
});

describe('client sheet', () => {
  const renderText = () => getBodyText(renderSheet(renderClientSheet));

  test('lists the contents, those of bases included', () => {
    expect(renderText()).toContain('Rose 10 stem Vase 1 piece');
  });

  test('holds no amount but the selling price', () => {
    expect(renderText().match(/€[\d.]+/g)).toEqual(['€100.80']);
  });
});

describe.each([
  ['technical', renderTechnicalSheet],
  ['client', renderClientSheet],
])('%s sheet', (_type, render) => {
  test("starts with the shop's details and the date", () => {
    expect(getBodyText(renderSheet(render))).toMatch(/^ Flora 12 rue des Lilas .* 10 Apr 2027/);
  });

  test('keeps names as text', () => {
    const markup = renderSheet(render, { name: '<i>Blush', rose: { name: '<i>Rose' } });

    expect(markup).not.toContain('<i>');
    expect(markup).toContain('&lt;i&gt;Rose');
  });

  test('names no tax for a shop that is not registered', () => {
    const markup = renderSheet(render, { settings: { isVatRegistered: false } });

    expect(getBodyText(markup)).not.toContain('VAT');
  });
});

import { getCountry, getTaxName, listCountries } from './countries';

describe('getCountry', () => {
  test.each([
    ['FR', 'EUR', 1, 10, 20, 31],
    ['BE', 'EUR', 1, 6, 21, 20.5],
    ['CH', 'CHF', 1, 2.6, 8.1, 10],
    ['LU', 'EUR', 1, 8, 17, null],
    ['DE', 'EUR', 1, 7, 19, null],
    ['AT', 'EUR', 1, 13, 20, null],
    ['NL', 'EUR', 1, 9, 21, null],
    ['ES', 'EUR', 1, 10, 21, null],
    ['IT', 'EUR', 1, 10, 22, null],
    ['PT', 'EUR', 0, 6, 23, null],
    ['IE', 'EUR', 1, 13.5, 23, null],
    ['GB', 'GBP', 1, 20, 20, 6],
    ['US', 'USD', 0, null, null, 14.13],
    ['CA', 'CAD', 0, null, null, null],
    ['AU', 'AUD', 1, 10, 10, null],
    ['NZ', 'NZD', 1, 15, 15, null],
    ['EG', 'EGP', 6, null, null, null],
  ])(
    'returns the defaults of %s',
    (code, currency, weekStartsOn, flowerVatRate, standardVatRate, chargeRate) => {
      const expected = { currency, weekStartsOn, flowerVatRate, standardVatRate, chargeRate };
      expect(getCountry(code)).toMatchObject(expected);
    },
  );

  test('returns the micro-entreprise turnover rate for France', () => {
    expect(getCountry('FR').turnoverChargeRate).toBe(12.3);
  });

  test.each([
    ['AU', true],
    ['BR', true],
    ['RE', true],
    ['FR', false],
    ['CO', false],
  ])('sets isSouthern of %s to %s', (code, expected) => {
    expect(getCountry(code).isSouthern).toBe(expected);
  });

  test('returns null for an unknown code', () => {
    expect(getCountry('ZZ')).toBeNull();
  });
});

describe('listCountries', () => {
  test('sorts an accented French name with its base letter', () => {
    const names = listCountries('fr').map((country) => country.name);
    expect(names.indexOf('États-Unis')).toBe(names.indexOf('Éthiopie') - 1);
    expect(names.indexOf('États-Unis')).toBeLessThan(names.indexOf('France'));
  });

  test('gives every country a currency code', () => {
    expect(listCountries('en').filter(({ currency }) => !/^[A-Z]{3}$/.test(currency))).toEqual([]);
  });
});

test.each([
  ['FR', 'fr', 'TVA'],
  ['FR', 'en', 'VAT'],
  ['AU', 'en', 'GST'],
  ['US', 'en', 'sales tax'],
])('getTaxName names the tax of %s in %s "%s"', (countryCode, language, expected) => {
  expect(getTaxName(countryCode, language)).toBe(expected);
});

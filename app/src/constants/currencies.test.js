import { listCountries } from './countries';
import { listCurrencies } from './currencies';

test("lists every country's currency", () => {
  const countryCurrencies = new Set(listCountries('en').map((country) => country.currency));

  expect(new Set(listCurrencies('en').map(({ code }) => code))).toEqual(countryCurrencies);
});

test('names a currency in the requested language', () => {
  expect(listCurrencies('fr')).toContainEqual({ code: 'CHF', name: 'Franc suisse' });
});

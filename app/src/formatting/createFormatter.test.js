import { createFormatter } from './createFormatter';
import { getLocale } from './getLocale';

const english = createFormatter({ locale: 'en-GB', currency: 'EUR' });
const french = createFormatter({ locale: 'fr-FR', currency: 'EUR' });

test.each([
  ['money', 0.625, '€0.63'],
  ['money', 1.005, '€1.01'],
  ['money', -1360, '−€1,360.00'],
  ['money', -0.001, '€0.00'],
  ['money', null, '—'],
  ['money', NaN, '—'],
  ['wholeMoney', 4976.5, '€4,977'],
  ['signedMoney', 33.6, '+€33.60'],
  ['signedMoney', 0, '€0.00'],
  ['unitPrice', 0.625, '€0.63'],
  ['unitPrice', 0.035, '€0.035'],
  ['number', 1234.5, '1,234.5'],
  ['percent', 60.4, '60%'],
  ['signedPercent', -8, '−8%'],
  ['input', 1234.5, '1234.5'],
  ['input', null, ''],
  ['shortDate', '2027-01-27', '27 Jan'],
  ['longDate', '2027-01-01', '1 January 2027'],
  ['weekday', '2027-01-18', 'Monday'],
  ['monthName', 12, 'December'],
])('%s(%p) is %p in English', (method, value, expected) => {
  expect(english[method](value)).toBe(expected);
});

test.each([
  ['money', 1234.5, '1\u00a0234,50\u00a0€'],
  ['percent', 20, '20\u00a0%'],
  ['input', 4.2, '4,2'],
  ['monthYear', '2027-08-31', 'août 2027'],
])('%s(%p) is %p in French', (method, value, expected) => {
  expect(french[method](value)).toBe(expected);
});

test('a percentage keeps the requested decimals', () => {
  expect(english.percent(14.975, 3)).toBe('14.975%');
});

test('a time is shown in the time zone of the device', () => {
  expect(french.time(new Date(2027, 0, 18, 14, 5).getTime())).toBe('14:05');
});

test('the currency symbol follows the amount in French', () => {
  expect(french.getCurrencySymbol()).toEqual({ symbol: '€', isPrefix: false });
});

test.each([
  ['en', 'US', 'en-US'],
  ['en', 'FR', 'en-GB'],
  ['fr', 'CA', 'fr-CA'],
  ['fr', undefined, 'fr-FR'],
])('the locale for %s in %s is %s', (language, country, expected) => {
  expect(getLocale(language, country)).toBe(expected);
});

test.each([
  ['money', 5188.5, '5 189 FCFP'],
  ['signedMoney', 120, '+120 FCFP'],
  ['unitPrice', 133.33, '133 FCFP'],
  ['unitPrice', 0.44, '0,44 FCFP'],
  ['moneyInput', 1200, '1200'],
])('%s(%p) is %p in a currency without a minor unit', (method, value, expected) => {
  const formatter = createFormatter({ locale: 'fr-FR', currency: 'XPF' });

  expect(formatter[method](value).replace(/\s/g, ' ')).toBe(expected);
});

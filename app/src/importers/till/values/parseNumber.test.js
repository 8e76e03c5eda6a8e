import * as fc from 'fast-check';
import { parseNumber, parsePercent } from './parseNumber';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 1000 };
const LOCALES = ['en-US', 'en-GB', 'fr-FR', 'fr-CA', 'de-DE', 'de-CH', 'nl-NL', 'es-ES', 'it-IT'];
const decimalMarks = fc.constantFrom('.', ',');

test('reads any amount as Intl formats it, whatever the decimal mark of the file', async () => {
  const options = fc.record({
    style: fc.constant('currency'),
    currency: fc.constantFrom('EUR', 'USD', 'GBP', 'CHF', 'CAD'),
    currencySign: fc.constantFrom('standard', 'accounting'),
    currencyDisplay: fc.constantFrom('narrowSymbol', 'code'),
    useGrouping: fc.boolean(),
  });
  const cents = fc.integer({ min: -1e9, max: 1e9 });
  await fc.assert(
    fc.property(
      cents,
      fc.constantFrom(...LOCALES),
      options,
      decimalMarks,
      (centCount, locale, format, mark) => {
        const text = new Intl.NumberFormat(locale, format).format(centCount / 100);
        expect(parseNumber(text, mark)).toBe(centCount / 100);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('reads any grouped integer given the decimal mark', async () => {
  await fc.assert(
    fc.property(fc.integer(), (value) => {
      expect(parseNumber(value.toLocaleString('en-US'), '.')).toBe(value);
      expect(parseNumber(value.toLocaleString('de-DE'), ',')).toBe(value);
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns null or a finite number for any text', async () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,-+() €$e') });
  await fc.assert(
    fc.property(texts, decimalMarks, (text, mark) => Number.isFinite(parseNumber(text, mark) ?? 0)),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['12,50-', -12.5],
  ['−3,90 €', -3.9],
  ['12€50', 12.5],
  ['Fr. 12.–', 12],
  ["'-4.50", -4.5],
  [',5', 0.5],
  ['1,25E+03', 1250],
  ['0.125', 0.125],
  ['1,250', 1.25],
  ['1.250', 1250],
])('reads %s as %d with a decimal comma', (text, value) => {
  expect(parseNumber(text, ',')).toBe(value);
});

test.each([
  '',
  '-',
  '12,5O',
  'deux',
  '#VALUE!',
  '1,2,3',
  '12 50',
  '1e5',
  '10%',
  '1-2',
  '03.10.26',
  '(5',
])('finds no number in "%s"', (text) => {
  expect(parseNumber(text, ',')).toBeNull();
});

test.each([
  ['5,5 %', 5.5],
  ['TVA 20%', 20],
  ['8.875', 8.875],
  [0.055, 5.5],
  ['0.5%', 0.5],
])('reads the rate %s as %d', (cell, percent) => {
  expect(parsePercent(cell)).toBe(percent);
});

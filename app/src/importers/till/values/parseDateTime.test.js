import * as fc from 'fast-check';
import { parseDateTime } from './parseDateTime';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 1000 };
const LOCALES = [
  'en-US',
  'en-GB',
  'fr-FR',
  'fr-CA',
  'de-DE',
  'de-CH',
  'nl-NL',
  'es-ES',
  'it-IT',
  'pt-PT',
];
const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2098-12-31'),
  noInvalidDate: true,
});

function splitIsoText(instant) {
  const text = instant.toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

test('reads any date and time as Intl formats them', async () => {
  const dateStyles = fc.constantFrom('short', 'medium', 'long', 'full');
  const timeStyles = fc.constantFrom('short', 'medium');
  await fc.assert(
    fc.property(
      instants,
      fc.constantFrom(...LOCALES),
      dateStyles,
      timeStyles,
      (instant, locale, dateStyle, timeStyle) => {
        const text = instant.toLocaleString(locale, { dateStyle, timeStyle, timeZone: 'UTC' });
        const dateOrder = locale === 'en-US' ? 'monthFirst' : 'dayFirst';
        expect([text, parseDateTime(text, dateOrder)]).toEqual([text, splitIsoText(instant)]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('keeps an ISO date as written, whatever its UTC offset', async () => {
  await fc.assert(
    fc.property(
      instants,
      fc.constantFrom('Z', '+14:00', '-0800', ' +0100', ' UTC', ''),
      (instant, offset) => {
        const text = instant.toISOString().replace('Z', offset);
        expect(parseDateTime(text, 'monthFirst')).toEqual(splitIsoText(instant));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('accepts a day only when its month has it', async () => {
  const days = fc.integer({ min: 0, max: 33 });
  await fc.assert(
    fc.property(
      days,
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 2020, max: 2032 }),
      (day, month, year) => {
        const exists = new Date(year, month - 1, day).getDate() === day;
        expect(parseDateTime(`${day}/${month}/${year}`, 'dayFirst') !== null).toBe(exists);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['1er octobre 2026 à 9h05', '09:05'],
  ['01-Oct-26 12:05 AM EDT', '00:05'],
  ['October 1st, 2026', null],
  ['jeu. 01/10/26', null],
  ['20261001', null],
  [46296.5, '12:00'],
])('reads %s as 1 October 2026', (cell, time) => {
  expect(parseDateTime(cell, 'dayFirst')).toEqual({ date: '2026-10-01', time });
});

test.each([
  '',
  'hier',
  '10/2026',
  'octobre 2026',
  '01/10',
  '01/10/202',
  '12:30',
  '00/00/0000',
  12.5,
])('finds no date in "%s"', (cell) => {
  expect(parseDateTime(cell, 'dayFirst')).toBeNull();
});

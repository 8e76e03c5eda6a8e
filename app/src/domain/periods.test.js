import { getPeriod, getPreviousPeriod } from './periods';

test.each([
  ['week', 1, '2027-01-04', '2027-01-10'],
  ['week', 0, '2027-01-10', '2027-01-16'],
  ['month', 1, '2027-01-01', '2027-01-31'],
  ['quarter', 1, '2027-01-01', '2027-03-31'],
  ['year', 1, '2027-01-01', '2027-12-31'],
])('the %s of Sunday 10 January, with weekStartsOn %i', (kind, weekStartsOn, start, end) => {
  expect(getPeriod(kind, '2027-01-10', weekStartsOn)).toEqual({ kind, start, end });
});

test('the previous week keeps the first weekday', () => {
  expect(getPreviousPeriod(getPeriod('week', '2027-01-10', 0)).start).toBe('2027-01-03');
});

test('the previous month has its own length', () => {
  expect(getPreviousPeriod(getPeriod('month', '2027-03-31', 1)).end).toBe('2027-02-28');
});

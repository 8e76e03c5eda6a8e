import { runInTimeZone } from '../../test/runInTimeZone';
import { countDays, shiftDate } from './calendar';

test('shiftDate crosses the end of a year', () => {
  expect(shiftDate('2026-12-31', 1)).toBe('2027-01-01');
});

test('countDays includes both ends', () => {
  expect(countDays('2028-02-01', '2028-03-01')).toBe(30);
});

describe.each([
  ['America/New_York', '2027-03-13', '2027-03-15'],
  ['Pacific/Auckland', '2027-04-03', '2027-04-05'],
])('in %s', (timeZone, dateBeforeChange, dateAfterChange) => {
  const evaluate = (expression) => runInTimeZone(timeZone, 'domain/calendar', expression);

  test('a date survives parsing and formatting', () => {
    expect(evaluate(`subject.toDateString(subject.parseDate('2027-01-01'))`)).toBe('2027-01-01');
  });

  test('days are counted across the daylight-saving change', () => {
    expect(evaluate(`subject.countDays('${dateBeforeChange}', '${dateAfterChange}')`)).toBe(3);
  });

  test('days are added across the daylight-saving change', () => {
    expect(evaluate(`subject.shiftDate('${dateBeforeChange}', 2)`)).toBe(dateAfterChange);
  });
});

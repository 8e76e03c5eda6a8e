import { listPeriods } from './listPeriods';
import { getPeriod } from './periods';

test('lists the periods back to the one that contains the first date', () => {
  const periods = listPeriods(getPeriod('month', '2027-01-10'), '2026-11-30');

  expect(periods.map((period) => period.start)).toEqual(['2027-01-01', '2026-12-01', '2026-11-01']);
});

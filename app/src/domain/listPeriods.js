import { getPreviousPeriod } from './periods';

/** Returns `latestPeriod` and the earlier ones, back to the one that contains `firstDate`. */
export function listPeriods(latestPeriod, firstDate) {
  const periods = [latestPeriod];
  while (periods.at(-1).start > firstDate) periods.push(getPreviousPeriod(periods.at(-1)));
  return periods;
}

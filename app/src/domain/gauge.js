import { countDays, shiftDate } from './calendar';
import { sumBy } from './collections';
import { removeNoise, roundDown, roundUp } from './rounding';

const MAX_COVERED_PCT = 999;

/** Returns the date from which the running margin has stayed at or above `fixedCosts`. */
function findCoveredDate(days, fixedCosts) {
  let runningMargin = 0;
  let coveredDate = null;
  for (const day of days) {
    runningMargin += day.margin;
    coveredDate = removeNoise(runningMargin - fixedCosts) >= 0 ? (coveredDate ?? day.date) : null;
  }
  return coveredDate;
}

function getBreakEven({ period, days, fixedCosts, margin, elapsedDayCount, dayCount }) {
  if (days.length === 0) return { status: 'noSales', date: null };
  if (margin <= 0) return { status: 'notReached', date: null };
  const coveredDate = findCoveredDate(days, fixedCosts);
  if (coveredDate) return { status: 'reached', date: coveredDate };
  const dayNumber = roundUp((fixedCosts * elapsedDayCount) / margin);
  if (dayNumber > dayCount) return { status: 'notReached', date: null };
  return { status: 'projected', date: shiftDate(period.start, dayNumber - 1) };
}

/**
 * @param {object} input
 * @param {import('./periods').Period} input.period The current period or an earlier one.
 * @param {string} input.today Counts as elapsed.
 * @param {{date: string, margin: number}[]} input.days The days that have sales, oldest first.
 * @param {number} input.fixedCosts For the period. With none, `coveredPct` is null.
 */
export function calculateGauge({ period, today, days, fixedCosts }) {
  const margin = sumBy(days, (day) => day.margin);
  const dayCount = countDays(period.start, period.end);
  const elapsedDayCount = Math.min(dayCount, countDays(period.start, today));
  const coveredPct = Math.min(MAX_COVERED_PCT, Math.max(0, roundDown((margin / fixedCosts) * 100)));
  return {
    margin,
    fixedCosts,
    dayCount,
    elapsedDayCount,
    coveredPct: fixedCosts > 0 ? coveredPct : null,
    projection: (margin / elapsedDayCount) * dayCount,
    breakEven: getBreakEven({ period, days, fixedCosts, margin, elapsedDayCount, dayCount }),
  };
}

import { getCountry } from '../../constants/countries';
import { getPeriod, getPreviousPeriod } from '../../domain/periods';
import { summarizeSales } from '../../domain/salesSummary';
import { listDailyTotals } from '../salesTotalsRepository';
import { getSettings } from '../settingsRepository';

/** Returns today's date, and the ranges that "Recalculate costs" offers by name. */
export async function loadRangePresets(db) {
  const { weekStartsOn } = getCountry((await getSettings(db)).country);
  const getCurrentPeriod = (kind) => getPeriod(kind, db.today, weekStartsOn);
  const getRangeToDate = (kind) => ({ start: getCurrentPeriod(kind).start, end: db.today });
  const { start, end } = getPreviousPeriod(getCurrentPeriod('month'));
  return {
    today: db.today,
    presets: {
      week: getRangeToDate('week'),
      month: getRangeToDate('month'),
      previousMonth: { start, end },
      year: getRangeToDate('year'),
    },
  };
}

export async function loadRangeSummary(db, range) {
  return summarizeSales(await listDailyTotals(db, range), await getSettings(db));
}

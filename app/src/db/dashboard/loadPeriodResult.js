import { calculatePeriodResult } from '../../domain/periodResult';
import { listFixedCosts } from '../fixedCostRepository';
import { getLastSaleDate, listDailyTotals } from '../salesTotalsRepository';
import { getSettings } from '../settingsRepository';

/** Loads the gauge and the net in pocket. `lastSaleDate` is the shop's, in any period. */
export async function loadPeriodResult(db, period) {
  const { today } = db;
  const result = calculatePeriodResult({
    period,
    today,
    dailyTotals: await listDailyTotals(db, period),
    fixedCostLines: await listFixedCosts(db),
    settings: await getSettings(db),
  });
  return { ...result, today, lastSaleDate: await getLastSaleDate(db) };
}

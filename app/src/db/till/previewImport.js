import { getRowTime, summarizeRows } from '../../domain/tillSales';
import { JSON_LIST } from '../recordStore/sql';
import { buildUnlinkedSale } from '../saleRepository';
import { getSettings } from '../settingsRepository';
import { getStockLevels } from '../stockRepository';
import { separateDuplicates } from './identifyRows';
import { loadNameLinker } from './nameMappings';

async function countManualSales(db, dates) {
  const { saleCount } = await db.getFirst(
    `SELECT count(*) AS saleCount FROM sales
     WHERE deleted = 0 AND is_excluded = 0 AND date IN ${JSON_LIST} AND source = 'manual'`,
    [JSON.stringify(dates)],
  );
  return saleCount;
}

/** Maps each name to the time of the latest count that concerns its sales, or to 0. */
async function getCountTimes(db, names) {
  const settings = await getSettings(db);
  const { linkedNames, applyMapping } = await loadNameLinker(db, names);
  const levels = await getStockLevels(db);
  const getLatestCountTime = (itemIds) =>
    itemIds.reduce((time, itemId) => Math.max(time, levels.get(itemId)?.countedAt ?? 0), 0);

  // A name that is not linked yet may come to use any item.
  const latestCountTime = getLatestCountTime([...levels.keys()]);
  const countTimes = new Map(names.map((name) => [name, latestCountTime]));
  for (const rawName of linkedNames) {
    const { stockMoves } = applyMapping(buildUnlinkedSale(db, settings, { rawName }));
    countTimes.set(rawName, getLatestCountTime(stockMoves.map((move) => move.itemId)));
  }
  return countTimes;
}

async function findLaterCount(db, rows) {
  const countTimes = await getCountTimes(db, [...new Set(rows.map((row) => row.name))]);
  const laterCount = { saleCount: 0, countedAt: 0 };
  for (const row of rows) {
    const countedAt = countTimes.get(row.name);
    if (row.qty > 0 && getRowTime(row, db.now) <= countedAt) {
      laterCount.saleCount += 1;
      laterCount.countedAt = Math.max(laterCount.countedAt, countedAt);
    }
  }
  return laterCount.saleCount > 0 ? laterCount : null;
}

/**
 * Says what importing `rows`, from `identifyRows`, would do. `laterCount` is null, or the number of
 * new sales that precede a stock count and the time of that count.
 */
export async function previewImport(db, rows) {
  const { newRows, duplicateRows } = await separateDuplicates(db, rows);
  const newTotals = summarizeRows(newRows);
  return {
    newTotals,
    duplicateRows,
    manualSaleCount: await countManualSales(db, newTotals.dates),
    laterCount: await findLaterCount(db, newRows),
  };
}

import { buildMarginSeries, rankCompositions } from '../../domain/salesAnalysis';
import { loadCosting } from '../compositionRepository';
import { listCompositionTotals, listDailyTotals } from '../salesTotalsRepository';

/** A ranked entry's `composition` is null while sync has not brought it yet. */
export async function loadAnalysis(db, period) {
  const { settings, compositionsById, priceComposition } = await loadCosting(db);
  const analysis = rankCompositions(await listCompositionTotals(db, period), settings);

  function attachComposition(entry) {
    const composition = compositionsById.get(entry.compositionId) ?? null;
    return { ...entry, composition, pricing: composition && priceComposition(composition) };
  }

  return {
    ...analysis,
    period,
    ranking: analysis.ranking.map(attachComposition),
    series: buildMarginSeries(period, await listDailyTotals(db, period), settings),
  };
}

import { getMonthNumber } from './calendar';
import { sortByName } from './searchText';

export function isInSeason(item, date) {
  return !item.deleted && item.seasonMonths.includes(getMonthNumber(date));
}

/** Sorts by lowest `changePct`, then by name. Items with no `changePct` come last. */
export function rankSeasonalItems(items) {
  const sortedItems = sortByName(items);
  return [
    ...sortedItems
      .filter((item) => item.changePct !== null)
      .sort((first, second) => first.changePct - second.changePct),
    ...sortedItems.filter((item) => item.changePct === null),
  ];
}

/**
 * Returns the profitable products that use any of `rankedItems`, highest margin first. Each gains
 * `seasonalItem`, the best ranked one that it uses.
 * @param {object[]} compositions Each with its `pricing`, which is null in a cycle.
 */
export function listPromotions(compositions, rankedItems) {
  const ranksById = new Map(rankedItems.map((item, index) => [item.id, index]));
  return compositions
    .filter(({ kind, pricing }) => kind === 'product' && pricing?.margin > 0)
    .flatMap((composition) => {
      const ranks = composition.pricing.ingredients.map(({ item }) => ranksById.get(item.id));
      const seasonalItem = rankedItems[Math.min(...ranks.filter(Number.isInteger))];
      return seasonalItem ? [{ ...composition, seasonalItem }] : [];
    })
    .sort((first, second) => second.pricing.margin - first.pricing.margin);
}

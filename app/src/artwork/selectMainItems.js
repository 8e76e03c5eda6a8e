import { groupBy, sumBy } from '../domain/collections';

/**
 * @typedef {object} PictureItem
 * @property {string} shape
 * @property {string} color
 * @property {'flower' | 'foliage' | 'container' | 'supply'} category
 * @property {number} qty
 */

/**
 * Merges the items that look alike and splits them by category, largest quantity first.
 * @param {PictureItem[]} items
 */
export function selectMainItems(items) {
  const groups = groupBy(items, ({ category, shape, color }) => `${category}/${shape}/${color}`);
  const mergedItems = [...groups.values()]
    .map((group) => ({ ...group[0], qty: sumBy(group, (item) => item.qty) }))
    .sort((left, right) => right.qty - left.qty);
  const filterByCategory = (category) => mergedItems.filter((item) => item.category === category);
  return {
    flowers: filterByCategory('flower'),
    foliage: filterByCategory('foliage'),
    containers: filterByCategory('container'),
    supplies: filterByCategory('supply'),
  };
}

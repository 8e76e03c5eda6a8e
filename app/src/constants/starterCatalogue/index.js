import { getCountry } from '../countries';
import { CONTAINER_ROWS } from './containers';
import { estimatePackPrice } from './estimatePackPrice';
import { FLOWER_ROWS } from './flowers';
import { FOLIAGE_ROWS } from './foliage';
import { FRAGILE_FLOWER_ROWS } from './fragileFlowers';
import { ROSE_ROWS } from './roses';
import { SUPPLY_ROWS } from './supplies';

/**
 * @typedef {[string, string, string, number, number, string, string, [number, number]?]} StarterRow
 * Key, English name, French name, units per pack, estimated wholesale pack price in euros before
 * tax, shape, colour, and the first and last month of the northern season (absent for all year).
 * An item's id derives from its key, so a key is never renamed.
 */

const GROUPS = [
  { rows: ROSE_ROWS, category: 'flower', unit: 'stem', lossPct: 10, packSizes: { US: 25 } },
  { rows: FLOWER_ROWS, category: 'flower', unit: 'stem', lossPct: 10 },
  { rows: FRAGILE_FLOWER_ROWS, category: 'flower', unit: 'stem', lossPct: 15 },
  { rows: FOLIAGE_ROWS, category: 'foliage', unit: 'stem', lossPct: 5 },
  { rows: CONTAINER_ROWS, category: 'container', unit: 'piece', lossPct: 0 },
  { rows: SUPPLY_ROWS, category: 'supply', unit: 'piece', lossPct: 0 },
];

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** The months of a northern `season`, which may span the new year, in ascending order. */
function listSeasonMonths(season, isSouthern) {
  if (!season) return [];
  const [first, last] = season.map((month) => (isSouthern ? ((month + 5) % 12) + 1 : month));
  return MONTHS.filter((month) =>
    first <= last ? month >= first && month <= last : month >= first || month <= last,
  );
}

/**
 * The starter catalogue for a shop. `packPrice` is null when `currency` has no rough rate.
 * @param {object} options
 * @param {'en' | 'fr'} options.language
 * @param {string} options.country ISO code, which sets pack sizes and seasons.
 * @param {string} [options.currency] The shop's currency; the country's by default.
 */
export function listStarterItems({ language, country, currency = getCountry(country)?.currency }) {
  const isSouthern = getCountry(country)?.isSouthern ?? false;
  return GROUPS.flatMap(({ rows, packSizes, ...groupFields }) =>
    rows.map(([key, en, fr, usualPackSize, euroPrice, shape, color, season]) => {
      const names = { en, fr };
      const unitsPerPack = packSizes?.[country] ?? usualPackSize;
      return {
        key,
        name: names[language],
        names,
        ...groupFields,
        unitsPerPack,
        packPrice: estimatePackPrice((euroPrice * unitsPerPack) / usualPackSize, currency),
        seasonMonths: listSeasonMonths(season, isSouthern),
        shape,
        color,
      };
    }),
  );
}

import { normalizeText } from '../domain/searchText';
import { COLOR_KEYWORDS, HARD_GOOD_KEYWORDS, PLANT_KEYWORDS } from './artworkKeywords';

function createMatchers(keywords, result) {
  return keywords
    .split(', ')
    .map((keyword) => ({ pattern: new RegExp(`\\b${keyword}[sx]?\\b`), result }));
}

function createShapeMatchers(rows) {
  return rows.flatMap(([shape, color, keywords]) => createMatchers(keywords, { shape, color }));
}

const PLANT_MATCHERS = createShapeMatchers(PLANT_KEYWORDS);
const HARD_GOOD_MATCHERS = createShapeMatchers(HARD_GOOD_KEYWORDS);
const COLOR_MATCHERS = COLOR_KEYWORDS.flatMap(([color, keywords]) =>
  createMatchers(keywords, color),
);

const CATEGORIES = {
  flower: { matchers: PLANT_MATCHERS, defaultArtwork: { shape: 'blossom', color: 'pink' } },
  foliage: { matchers: PLANT_MATCHERS, defaultArtwork: { shape: 'sprig', color: 'green' } },
  container: { matchers: HARD_GOOD_MATCHERS, defaultArtwork: { shape: 'vase', color: 'sky' } },
  supply: { matchers: HARD_GOOD_MATCHERS, defaultArtwork: { shape: 'ribbon', color: 'kraft' } },
};

/** The match that starts first in `text`, and the longest of those; undefined when none does. */
function findFirstMatch(text, matchers) {
  return matchers
    .flatMap(({ pattern, result }) => {
      const match = pattern.exec(text);
      return match ? [{ index: match.index, keyword: match[0], result }] : [];
    })
    .sort(
      (left, right) => left.index - right.index || right.keyword.length - left.keyword.length,
    )[0];
}

/**
 * Picks a picture from the English or French words of `name`, or else from `category`.
 * @returns {{ shape: string, color: string }}
 */
export function suggestArtwork({ name, category }) {
  const { matchers, defaultArtwork } = CATEGORIES[category] ?? CATEGORIES.flower;
  const text = normalizeText(name).replace(/[^a-z0-9]+/g, ' ');
  const shapeMatch = findFirstMatch(text, matchers);
  const { shape, color } = shapeMatch?.result ?? defaultArtwork;
  // "Rose" names a flower in "Rose blanche" and a colour in "Tulipe rose".
  const remainingText = shapeMatch?.keyword.startsWith('rose')
    ? text.replace(shapeMatch.keyword, '')
    : text;
  return { shape, color: findFirstMatch(remainingText, COLOR_MATCHERS)?.result ?? color };
}

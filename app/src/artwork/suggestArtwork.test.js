import { COLOR_KEYWORDS, HARD_GOOD_KEYWORDS, PLANT_KEYWORDS } from './artworkKeywords';
import { COLOR_KEYS } from './palette';
import { SHAPE_KEYS } from './shapes';
import { suggestArtwork } from './suggestArtwork';

test.each([
  ['Rose', 'flower', 'rose', 'red'],
  ['Roses blanches', 'flower', 'rose', 'white'],
  ['Rose rose', 'flower', 'rose', 'pink'],
  ['Rose Sweet Avalanche', 'flower', 'rose', 'blush'],
  ['Hortensia rose', 'flower', 'hydrangea', 'pink'],
  ['Yellow tulips', 'flower', 'tulip', 'yellow'],
  ['Lavender rose', 'flower', 'rose', 'lilac'],
  ['ŒILLET CRÈME', 'flower', 'carnation', 'cream'],
  ['Baby’s breath', 'flower', 'gypsophila', 'white'],
  ['Lily of the valley', 'flower', 'bell', 'white'],
  ['Rose de Noël', 'flower', 'blossom', 'blush'],
  ['Mousse', 'foliage', 'moss', 'green'],
  ['Mousse', 'supply', 'foam', 'green'],
  ['Ruban rose', 'supply', 'ribbon', 'pink'],
  ['Cache-pot zinc', 'container', 'pot', 'grey'],
])('suggests for "%s" (%s) a %s in %s', (name, category, shape, color) => {
  expect(suggestArtwork({ name, category })).toEqual({ shape, color });
});

test.each([
  ['flower', 'blossom'],
  ['foliage', 'sprig'],
  ['container', 'vase'],
  ['supply', 'ribbon'],
])('falls back for an unknown %s to a %s', (category, shape) => {
  expect(suggestArtwork({ name: 'Xyz', category }).shape).toBe(shape);
});

test('ignores a keyword inside a longer word', () => {
  expect(suggestArtwork({ name: 'Tuberose', category: 'flower' }).shape).not.toBe('rose');
});

test('has keywords only for known shapes and colours', () => {
  const shapeRows = [...PLANT_KEYWORDS, ...HARD_GOOD_KEYWORDS];
  const colors = [...shapeRows.map((row) => row[1]), ...COLOR_KEYWORDS.map((row) => row[0])];
  expect(SHAPE_KEYS).toEqual(expect.arrayContaining(shapeRows.map((row) => row[0])));
  expect(COLOR_KEYS).toEqual(expect.arrayContaining(colors));
});

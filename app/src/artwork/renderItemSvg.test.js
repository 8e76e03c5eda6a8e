import { COLOR_KEYS, PALETTE } from './palette';
import { renderItemSvg } from './renderItemSvg';
import { SHAPE_KEYS } from './shapes';

// react-native-svg mounts one native view per element, in every row of a list.
const MAX_ELEMENT_COUNT = 30;

describe.each(SHAPE_KEYS)('shape %s', (shape) => {
  test('has no missing value in any colour', () => {
    const markup = COLOR_KEYS.map((color) => renderItemSvg({ shape, color })).join('');
    expect(markup).not.toMatch(/undefined|NaN|\[object/);
  });

  test(`has at most ${MAX_ELEMENT_COUNT} elements`, () => {
    const elements = renderItemSvg({ shape, color: 'red' }).match(/<(path|circle|rect|g) /g);
    expect(elements.length).toBeLessThanOrEqual(MAX_ELEMENT_COUNT);
  });
});

test('draws the tile in the tint of the colour', () => {
  expect(renderItemSvg({ shape: 'rose', color: 'white' })).toContain(PALETTE.white.tint);
});

test('sets the pixel size', () => {
  expect(renderItemSvg({ shape: 'rose', color: 'red', size: 80 })).toContain(
    'width="80" height="80"',
  );
});

test.each(['unknown', 'constructor', '"><script>', undefined])(
  'draws a pink daisy for the key %s',
  (key) => {
    expect(renderItemSvg({ shape: key, color: key })).toBe(
      renderItemSvg({ shape: 'daisy', color: 'pink' }),
    );
  },
);

import { PALETTE } from './palette';
import { renderCompositionSvg } from './renderCompositionSvg';
import { renderItemSvg } from './renderItemSvg';
import { drawShape } from './shapes';

const ROSE = { shape: 'rose', color: 'red', category: 'flower', qty: 7 };
const TULIP = { shape: 'tulip', color: 'yellow', category: 'flower', qty: 5 };
const FERN = { shape: 'fern', color: 'green', category: 'foliage', qty: 3 };
const VASE = { shape: 'vase', color: 'sky', category: 'container', qty: 1 };
const RIBBON = { shape: 'ribbon', color: 'kraft', category: 'supply', qty: 1 };

function countDrawings(items, item) {
  return renderCompositionSvg({ items }).split(drawShape(item)).length - 1;
}

test.each([ROSE, TULIP, FERN, RIBBON])('draws the $shape of a wrapped bouquet', (item) => {
  expect(countDrawings([ROSE, TULIP, FERN, RIBBON], item)).toBeGreaterThan(0);
});

test('tints the tile like the flower with the largest quantity', () => {
  expect(renderCompositionSvg({ items: [TULIP, ROSE] })).toContain(PALETTE.red.tint);
});

test('sums the quantities of items that look alike', () => {
  expect(renderCompositionSvg({ items: [ROSE, TULIP, TULIP] })).toContain(PALETTE.yellow.tint);
});

test('draws a single flower once', () => {
  expect(countDrawings([{ ...ROSE, qty: 1 }], ROSE)).toBe(1);
});

test('draws the container in place of the wrap and its ribbon', () => {
  const items = [ROSE, VASE, RIBBON];
  expect(countDrawings(items, VASE)).toBe(1);
  expect(countDrawings(items, RIBBON)).toBe(0);
});

test('draws the flowers on a wreath', () => {
  const wreath = { shape: 'wreath', color: 'green', category: 'container', qty: 1 };
  expect(countDrawings([ROSE, wreath], wreath)).toBe(1);
  expect(countDrawings([ROSE, wreath], ROSE)).toBe(7);
});

test('draws a bouquet of foliage alone', () => {
  expect(countDrawings([FERN], FERN)).toBeGreaterThan(2);
});

test('draws the main supply of a base with no flowers', () => {
  const card = { shape: 'card', color: 'blush', category: 'supply', qty: 0.5 };
  expect(renderCompositionSvg({ items: [card, RIBBON] })).toBe(renderItemSvg(RIBBON));
});

test('draws one daisy for an empty composition', () => {
  expect(countDrawings([], { shape: 'daisy', color: 'blush' })).toBe(1);
});

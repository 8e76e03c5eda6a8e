import { getTones } from '../palette';
import { CONTAINERS } from './containers';
import { FLOWER_HEADS } from './flowerHeads';
import { FLOWER_STEMS } from './flowerStems';
import { FOLIAGE } from './foliage';
import { SUPPLIES } from './supplies';

/** Each value takes `Tones` and returns the layers of a 48 × 48 drawing, back to front. */
const SHAPES = { ...FLOWER_HEADS, ...FLOWER_STEMS, ...FOLIAGE, ...CONTAINERS, ...SUPPLIES };

/** Records store these keys: add to them, but never rename one. */
export const SHAPE_KEYS = Object.keys(SHAPES);

function resolveShapeKey(shapeKey) {
  return SHAPE_KEYS.includes(shapeKey) ? shapeKey : 'daisy';
}

export function isFlowerHead(shapeKey) {
  return resolveShapeKey(shapeKey) in FLOWER_HEADS;
}

/** Markup in a 48 × 48 box. An unknown `shape`, such as a newer version's, draws a daisy. */
export function drawShape({ shape, color }) {
  return SHAPES[resolveShapeKey(shape)](getTones(color)).join('');
}

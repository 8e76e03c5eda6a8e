import { getTones } from './palette';
import { drawShape } from './shapes';
import { wrapInTile } from './svgElements';

/** A standalone SVG of an item on its tinted tile, `size` pixels wide. */
export function renderItemSvg({ shape, color, size = 48 }) {
  const { tint } = getTones(color);
  return wrapInTile(drawShape({ shape, color }), { size, boxSize: 48, padding: 5, tint });
}

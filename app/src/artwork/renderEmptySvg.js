// Pictures of the empty, locked and error states, drawn in a 100 × 100 box.
import { Colors } from '../constants/theme';
import { Fixed, PALETTE } from './palette';
import { drawShape } from './shapes';
import {
  createOutline,
  drawBlades,
  drawCircle,
  drawOvalPetals,
  drawRect,
  fillPath,
  placeDrawing,
  strokePath,
  wrapInSvg,
} from './svgElements';

const { blush, grey, kraft, pink, sky, yellow } = PALETTE;
const PAPER_EDGE = createOutline(blush.medium, 1.2);

function placeShape(shape, color, x, y, scale, angle = 0) {
  return placeDrawing(drawShape({ shape, color }), { x, y, scale, angle });
}

/** A flower and a sprig that decorate the lower right corner of an object. */
function drawCornerFlower(shape, color) {
  return (
    placeShape('eucalyptus', 'sage', 78, 55, 0.65, 22) + placeShape(shape, color, 70, 72, 0.62)
  );
}

const SCENES = {
  catalogue: () => [
    fillPath('M14 34h72v42H56q-6 4-12 0H14z', pink.medium, createOutline(pink.medium, 3)),
    fillPath(
      'M50 33c-9-6-22-6-32-4v42c10-2 23-2 32 4c9-6 22-6 32-4V29c-10-2-23-2-32 4v42z',
      Fixed.paper,
      PAPER_EDGE,
    ),
    strokePath('M50 33v42M25 63h18M57 63h18', blush.medium, 1.6),
    placeShape('tulip', 'pink', 34, 46, 0.55),
    placeShape('ranunculus', 'peach', 66, 46, 0.55),
  ],
  compositions: () => [
    placeShape('eucalyptus', 'sage', 35, 38, 0.8, -36),
    placeShape('cluster', 'yellow', 64, 37, 0.75, 28),
    strokePath('M50 32v22', Fixed.stem, 1.6),
    placeShape('vase', 'sky', 50, 67, 0.95),
    placeShape('rose', 'pink', 50, 29, 0.66),
  ],
  sales: () => [
    fillPath('M28 20h40v60l-5-4l-5 4l-5-4l-5 4l-5-4l-5 4l-5-4l-5 4z', Fixed.paper, PAPER_EDGE),
    strokePath('M35 32h15M57 32h4M35 41h12M57 41h4M35 50h16M57 50h4', blush.medium, 2.2),
    strokePath('M35 63h16', pink.medium, 3),
    drawCornerFlower('rose', 'red'),
  ],
  stock: () => [
    placeShape('tulip', 'yellow', 36, 39, 0.8, -18),
    placeShape('tulip', 'peach', 64, 39, 0.8, 18),
    placeShape('tulip', 'pink', 50, 35, 0.9),
    fillPath('M31 53h38l-5 30H36z', grey.light, createOutline(grey.light, 3)),
    strokePath('M34 68h32M35 74h30', grey.medium, 1.2),
    drawRect([27, 50, 46, 5], 2.5, grey.medium),
  ],
  purchases: () => [
    placeShape('eucalyptus', 'sage', 32, 39, 0.75, -30),
    placeShape('spike', 'purple', 66, 36, 0.8, 16),
    placeShape('ranunculus', 'peach', 42, 44, 0.6),
    placeShape('rose', 'pink', 59, 47, 0.52),
    drawRect([24, 52, 52, 29], 3, kraft.medium),
    fillPath('M24 52h52l6 9H18z', kraft.light, createOutline(kraft.light, 1.5)),
    drawRect([42, 67, 16, 5], 2.5, kraft.dark),
  ],
  scan: () => [
    drawRect([30, 24, 38, 51], 2, Fixed.paper, PAPER_EDGE),
    strokePath('M36 32h13', pink.medium, 3),
    strokePath('M36 41h15M58 41h4M36 56h12M58 56h4M36 64h16', blush.medium, 2.2),
    strokePath('M23 28v-6q0-4 4-4h6M65 18h6q4 0 4 4v6M23 71v6q0 4 4 4h6', pink.dark, 2.4),
    strokePath('M22 48.5h54', pink.medium, 1.8),
    drawCornerFlower('daisy', 'pink'),
  ],
  orders: () => [
    drawRect([25, 21, 46, 60], 5, kraft.medium),
    drawRect([29, 27, 38, 50], 2, Fixed.paper),
    drawRect([39, 17, 18, 10], 3, pink.medium),
    strokePath('M34 39l2 2l4-5M34 51l2 2l4-5M34 63l2 2l4-5', Fixed.stem, 1.8),
    strokePath('M45 39h16M45 51h13M45 63h10', blush.medium, 2.2),
    drawCornerFlower('anemone', 'purple'),
  ],
  costs: () => [
    drawRect([24, 38, 50, 41], 2, Fixed.paper, PAPER_EDGE),
    drawRect([30, 55, 13, 24], 1.5, pink.medium),
    drawRect([48, 55, 20, 14], 1.5, sky.light),
    fillPath(
      'M26 25h46l7 17a6 6 0 0 1-12 0a6 6 0 0 1-12 0a6 6 0 0 1-12 0a6 6 0 0 1-12 0a6 6 0 0 1-12 0z',
      pink.medium,
    ),
    fillPath('M35 25h9l-1 17a6 6 0 0 1-12 0zM54 25h9l4 17a6 6 0 0 1-12 0z', blush.light),
    placeShape('sprig', 'green', 75, 62, 0.5),
    placeShape('pot', 'terracotta', 75, 75, 0.36),
  ],
  events: () => [
    drawRect([22, 26, 52, 50], 6, Fixed.paper, PAPER_EDGE),
    fillPath('M22 32q0-6 6-6h40q6 0 6 6v8H22z', pink.medium),
    strokePath('M35 21v9M61 21v9', pink.dark, 3),
    fillPath('M47 68c-21-13-9-27 0-18c9-9 21 5 0 18z', pink.light),
    drawCornerFlower('peony', 'blush'),
  ],
  search: () => [
    strokePath('M62 62l15 15', kraft.dark, 7),
    drawCircle([45, 45], 23, Fixed.paper, createOutline(pink.medium, 4.5)),
    placeShape('daisy', 'pink', 45, 45, 0.72),
  ],
  offline: () => [
    fillPath(
      'M31 66a13 13 0 0 1-1-26a19 19 0 0 1 36-5a15.5 15.5 0 0 1 3 31z',
      Fixed.paper,
      createOutline(sky.medium, 1.6),
    ),
    strokePath('M38 45q11-9 22 0M43 51q6-5 12 0M49 57v.1', sky.dark, 2.6),
    strokePath('M38 36l22 23', pink.medium, 2.6),
    drawCornerFlower('blossom', 'pink'),
  ],
  locked: () => [
    strokePath('M37 46V35c0-17 26-17 26 0v11', grey.medium, 5.5),
    drawRect([27, 43, 46, 37], 8, pink.medium),
    placeDrawing(drawOvalPetals({ count: 12, distance: 13, radiusX: 3, radiusY: 7 }, Fixed.paper), {
      x: 50,
      y: 61.5,
      scale: 0.66,
    }),
    drawCircle([50, 61.5], 4, yellow.medium),
  ],
  error: () => [
    strokePath('M46 60c0-18 2-32 12-32c5 0 8 4 9 9', Fixed.stem, 2),
    drawBlades([[46, 52, -65, 17, 7]], Fixed.leaf),
    drawBlades(
      [
        [74, 62, 150, 9, 4],
        [66, 82, 80, 9, 4],
      ],
      pink.light,
    ),
    placeShape('daisy', 'pink', 67, 43, 0.6),
    placeShape('pot', 'terracotta', 46, 70, 0.8),
  ],
};

export const EMPTY_PICTURE_NAMES = Object.keys(SCENES);

/** A standalone SVG of one of `EMPTY_PICTURE_NAMES`. An unknown `name` draws `compositions`. */
export function renderEmptySvg({ name, size }) {
  const drawScene = SCENES[name] ?? SCENES.compositions;
  const backdrop = drawCircle([50, 50], 48, Colors.primaryTint);
  return wrapInSvg(backdrop + drawScene().join(''), { size, boxSize: 100 });
}

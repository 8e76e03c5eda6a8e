// Lays shapes out in a 100 × 100 box. A slot is the second parameter of `placeDrawing`.
import { Fixed } from './palette';
import { drawShape, isFlowerHead } from './shapes';
import { drawCircle, fillPath, getPolarPoint, placeDrawing, strokePath } from './svgElements';

const DEFAULT_FOLIAGE = { shape: 'eucalyptus', color: 'sage' };
const DEFAULT_RIBBON = { shape: 'ribbon', color: 'pink' };
const WRAP =
  fillPath('M22 52L50 96L78 52z', '#E3C59B') + fillPath('M22 52L50 96L56 62z', '#D4B07E');
const STALKS = strokePath('M50 64V44M49 62L33 46M51 62l16-16', Fixed.stem, 1.2);
/** Fills the gaps between flower heads. */
const GREENERY = drawCircle([50, 44], 13, Fixed.stem);

// Slots are listed back to front. `rank` is the index of the item to draw, 0 being the main one.
const MAX_RANK = 6;
const FOLIAGE_SLOTS = [
  { rank: 0, x: 25, y: 34, angle: -38, scale: 0.85 },
  { rank: 1, x: 75, y: 34, angle: 28, scale: 0.85 },
];
const TOP_HEAD_SLOT = { rank: 2, x: 50, y: 27, scale: 0.68 };
const FRONT_HEAD_SLOTS = [
  { rank: 0, x: 34, y: 46, scale: 0.76 },
  { rank: 1, x: 66, y: 46, scale: 0.72 },
  { rank: 3, x: 50, y: 56, angle: 25, scale: 0.52 },
];
const SINGLE_HEAD_SLOT = { rank: 0, x: 50, y: 40, scale: 1.1 };
const BACK_STEM_SLOTS = [
  { rank: 1, x: 38, y: 27, angle: -18, scale: 0.8 },
  { rank: 2, x: 62, y: 27, angle: 18, scale: 0.8 },
  { rank: 0, x: 50, y: 24, scale: 0.85 },
];
const FRONT_STEM_SLOTS = [
  { rank: 3, x: 35, y: 44, angle: -26, scale: 0.8 },
  { rank: 4, x: 65, y: 44, angle: 26, scale: 0.8 },
  { rank: 0, x: 50, y: 43, scale: 0.85 },
];
const WREATH_SLOTS = [310, 50, 250, 110, 215, 145, 180].map((angle, index) => {
  const [x, y] = getPolarPoint(angle, 29, [50, 50]);
  return { rank: MAX_RANK - index, x, y, scale: 0.42 + index * 0.035 };
});

/** Where each container stands, so that its rim lies just under the flowers. */
const CONTAINER_SLOTS = {
  vase: { x: 50, y: 76, scale: 1.05 },
  jar: { x: 50, y: 76, scale: 1.05 },
  basket: { x: 50, y: 62, scale: 1.65 },
  pot: { x: 50, y: 73, scale: 1.25 },
  box: { x: 50, y: 68, scale: 1.45 },
  bowl: { x: 50, y: 71, scale: 1.5 },
};

function fillSlots(slots, items) {
  if (items.length === 0) return '';
  const drawings = items.slice(0, MAX_RANK + 1).map(drawShape);
  return slots.map((slot) => placeDrawing(drawings[slot.rank % drawings.length], slot)).join('');
}

function selectHeadSlots(heads, hasStems) {
  if (hasStems) return FRONT_HEAD_SLOTS;
  const isSingleFlower = heads.length === 1 && heads[0].qty === 1;
  return isSingleFlower ? [SINGLE_HEAD_SLOT] : [TOP_HEAD_SLOT, ...FRONT_HEAD_SLOTS];
}

/** Stems go behind the wrap or container, and flower heads in front of it. */
function drawBouquetLayers({ flowers, foliage }) {
  const heads = flowers.filter((flower) => isFlowerHead(flower.shape));
  const stems =
    flowers.length > 0 ? flowers.filter((flower) => !isFlowerHead(flower.shape)) : foliage;
  const stemSlots = heads.length > 0 ? BACK_STEM_SLOTS : [...BACK_STEM_SLOTS, ...FRONT_STEM_SLOTS];
  const greenery = heads.length > 0 ? GREENERY : '';
  return {
    back:
      STALKS +
      greenery +
      fillSlots(FOLIAGE_SLOTS, foliage.length > 0 ? foliage : [DEFAULT_FOLIAGE]) +
      fillSlots(stemSlots, stems),
    front: fillSlots(selectHeadSlots(heads, stems.length > 0), heads),
  };
}

/**
 * Draws flowers and foliage on their wreath, in their container, or else wrapped and tied.
 * @param {ReturnType<typeof import('./selectMainItems').selectMainItems>} mainItems
 */
export function drawArrangement({ flowers, foliage, containers, supplies }) {
  const wreath = [...containers, ...supplies].find((item) => item.shape === 'wreath');
  if (wreath) {
    const ring = drawShape({ shape: 'wreath', color: 'green' });
    return placeDrawing(ring, { x: 50, y: 50, scale: 2.1 }) + fillSlots(WREATH_SLOTS, flowers);
  }

  const { back, front } = drawBouquetLayers({ flowers, foliage });
  const container = containers.find((item) => Object.keys(CONTAINER_SLOTS).includes(item.shape));
  if (container) {
    return back + placeDrawing(drawShape(container), CONTAINER_SLOTS[container.shape]) + front;
  }

  const ribbon = supplies.find((item) => item.shape === 'ribbon') ?? DEFAULT_RIBBON;
  return back + WRAP + front + placeDrawing(drawShape(ribbon), { x: 50, y: 82, scale: 0.36 });
}

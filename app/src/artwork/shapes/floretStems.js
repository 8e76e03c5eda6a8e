// Stems that carry many small flowers or berries.
import { Fixed, PALETTE } from '../palette';
import {
  createOutline,
  drawBlades,
  drawCircle,
  drawDots,
  fillPath,
  listRingPoints,
  placeDrawing,
  strokePath,
  traceLine,
} from '../svgElements';

export function drawCluster({ light, medium, dark }) {
  // prettier-ignore
  const balls = [
    [21, 8, medium], [16, 12, light], [26, 12, dark], [21, 15, medium], [11, 21, medium], [16, 23, dark],
    [10, 27, light], [34, 16, light], [38, 21, medium], [31, 21, dark], [36, 26, light], [25, 22, light],
  ];
  return [
    strokePath('M24 45V28M24 36l-10-11M24 33l10-11M24 28l-3-15', Fixed.stem),
    ...balls.map(([x, y, color]) => drawCircle([x, y], 3.4, color)),
  ];
}

export function drawSpike({ light, medium, dark }) {
  const edge = createOutline(dark, 0.5, 0.4);
  return [
    strokePath('M24 45V6', Fixed.stem, 1.6),
    drawBlades(
      [
        [24, 45, -52, 14, 4],
        [24, 45, 52, 14, 4],
      ],
      Fixed.leaf,
    ),
    drawDots(
      [
        [24, 4.5],
        [22.2, 8],
        [25.8, 8],
      ],
      1.8,
      dark,
    ),
    drawDots(
      [
        [21, 12.5],
        [27, 12.5],
        [20, 18],
        [28, 18],
      ],
      2.9,
      medium,
      edge,
    ),
    drawDots(
      [
        [18.8, 24],
        [29.2, 24],
        [18.3, 31],
        [29.7, 31],
      ],
      3.7,
      medium,
      edge,
    ),
    drawDots(
      [
        [24, 15],
        [24, 21],
      ],
      2.9,
      light,
      edge,
    ),
    drawDots(
      [
        [24, 27.5],
        [24, 34.5],
      ],
      3.5,
      light,
      edge,
    ),
    drawDots(
      [
        [24, 15],
        [24, 21],
        [24, 27.5],
        [24, 34.5],
        [18, 24],
        [30, 24],
        [17.5, 31],
        [30.5, 31],
      ],
      0.9,
      dark,
    ),
  ];
}

export function drawGypsophila({ light, medium, dark }) {
  const tips = [
    [9, 21],
    [15, 11],
    [25, 8],
    [35, 12],
    [39, 23],
    [20, 20],
    [30, 21],
  ];
  const edge = createOutline(dark, 0.4, 0.7);
  return [
    strokePath(
      `M24 45V34${tips.map((tip) => traceLine([24, 35], tip)).join('')}`,
      PALETTE.sage.medium,
      0.8,
    ),
    drawDots(tips, 1.5, medium, edge),
    drawDots(
      tips.flatMap((tip, index) => listRingPoints(4, 3.4, index * 35, tip)),
      1.6,
      light,
      edge,
    ),
  ];
}

export function drawBerry({ light, medium, dark }) {
  const frontBerries = [
    [12, 17],
    [24, 8],
    [36, 17],
    [24, 21],
  ];
  return [
    strokePath('M24 45V10M24 33L12 18M24 33l12-15M24 24l-7-12M24 24l7-12', Fixed.wood, 1.2),
    drawBlades(
      [
        [24, 39, -65, 17, 8],
        [24, 39, 65, 17, 8],
      ],
      Fixed.stem,
    ),
    drawDots(
      [
        [17, 11.5],
        [31, 11.5],
        [17, 24],
        [31, 24],
      ],
      3.6,
      dark,
    ),
    drawDots(frontBerries, 4.3, medium),
    drawDots(
      frontBerries.map(([x, y]) => [x - 1.4, y - 1.4]),
      1.1,
      light,
    ),
  ];
}

export function drawBell({ light, dark }) {
  const bell =
    'M24 17c-5 0-6 4-6 8c0 2-1 3-2 4c2 1 4 1 5-.5c2 2 4 2 6 0c1 1.5 3 1.5 5 .5c-1-1-2-2-2-4c0-4-1-8-6-8z';
  const markup = fillPath(bell, light, createOutline(dark, 0.9, 0.7));
  return [
    fillPath('M24 45C11 38 7 24 10 10c9 8 14 20 14 35z', Fixed.leaf),
    strokePath(
      'M24 45C20 28 17 8 27 5c4-1 7 1 8 3M20.5 15c2-3 5-3 6-1M21 25c5-6 12-6 15-3M22 32c2-3 5-3 7-1',
      Fixed.stem,
      1.2,
    ),
    placeDrawing(markup, { x: 36, y: 11.5, angle: -15, scale: 0.55 }),
    placeDrawing(markup, { x: 27, y: 17, scale: 0.58 }),
    placeDrawing(markup, { x: 37.5, y: 26, angle: -15, scale: 0.68 }),
    placeDrawing(markup, { x: 29.5, y: 35, scale: 0.68 }),
  ];
}

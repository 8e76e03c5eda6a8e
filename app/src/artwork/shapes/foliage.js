import { Fixed } from '../palette';
import {
  createOutline,
  drawBlades,
  drawCircle,
  drawDots,
  fillPath,
  listRingPoints,
  placeDrawing,
  strokePath,
} from '../svgElements';

/** Rows for `drawBlades`: `count` leaves up one side of a vertical stem, shrinking to its tip. */
function listLeaflets({ count, bottom, top, angle, length, tipLength, width }) {
  return Array.from({ length: count }, (_, index) => {
    const progress = index / (count - 1);
    return [
      24,
      bottom + (top - bottom) * progress,
      angle,
      length + (tipLength - length) * progress,
      width,
    ];
  });
}

/** Leaves on both sides of a vertical stem, with one at its tip. */
function drawLeafletPairs(options, leftColor, rightColor) {
  const tipLeaf = [24, options.top, 0, options.tipLength, options.width];
  return (
    drawBlades(listLeaflets({ ...options, angle: -options.angle }), leftColor) +
    drawBlades([...listLeaflets(options), tipLeaf], rightColor)
  );
}

function drawEucalyptus({ light, medium, dark }) {
  return [
    strokePath('M21 45c1-12 3-24 6-37', dark),
    drawCircle([15.5, 35], 6.2, medium),
    drawCircle([29, 36], 6, light),
    drawCircle([17.5, 23], 5.4, light),
    drawCircle([30.5, 24.5], 5.4, medium),
    drawCircle([21, 13], 4.2, medium),
    drawCircle([31.5, 14.5], 4.2, light),
    drawCircle([27.5, 6.5], 3.2, medium),
  ];
}

function drawSprig({ light, medium, dark }) {
  const leaves = {
    count: 4,
    bottom: 39,
    top: 15,
    angle: 55,
    length: 17,
    tipLength: 12,
    width: 6.5,
  };
  return [drawLeafletPairs(leaves, medium, light), strokePath('M24 45V13', dark, 1.3)];
}

function drawFern({ light, medium, dark }) {
  const leaves = { count: 9, bottom: 38, top: 8, angle: 74, length: 18, tipLength: 5, width: 3.4 };
  return [drawLeafletPairs(leaves, medium, light), strokePath('M24 45V8', dark, 1.1)];
}

function drawLeaf({ light, medium, dark }) {
  return [
    fillPath('M24 3C9 13 8 31 24 39z', medium),
    fillPath('M24 3c15 10 16 28 0 36z', light),
    strokePath('M24 18l-5-5M24 25l-8-7M24 32l-8-6M24 18l5-5M24 25l8-7M24 32l8-6', dark, 0.7),
    strokePath('M24 45V9', dark),
  ];
}

function drawMonstera({ light, medium, dark }) {
  return [
    fillPath(
      'M24 3c-4 1-8 3-11 6l7 7l-1 1.5l-8.5-6C8 14 7 16 6 19l11 4l-.5 2L5.3 22.5c-.3 3 0 5 .7 7.5l10-.5l.2 2L7.5 33.5C12 41 21 40 24 34z',
      medium,
    ),
    fillPath(
      'M24 3c4 1 8 3 11 6l-7 7l1 1.5l8.5-6C40 14 41 16 42 19l-11 4l.5 2l11.2-2.5c.3 3 0 5-.7 7.5l-10-.5l-.2 2l8.7 2C36 41 27 40 24 34z',
      light,
    ),
    strokePath('M24 45V8', dark),
  ];
}

function drawGrass({ light, medium, dark }) {
  return [
    fillPath(
      'M23 45C21 30 14 19 4 15c12 1 20 14 21 30zM23 45c2-17 9-28 21-31c-10 6-17 17-19 31z',
      light,
    ),
    fillPath(
      'M23 45C23 29 20 15 13 5c9 8 13 24 12 40zM23 45c0-16 4-31 13-40c-6 11-10 24-11 40z',
      medium,
    ),
    fillPath(
      'M23 45c-1-15-1-29 2-42c1 14 1 28 0 42zM23 45c-2-8-7-14-14-16c8 0 14 6 16 16zM23 45c3-10 8-16 16-17c-7 3-12 9-14 17z',
      dark,
    ),
  ];
}

function drawPine({ light, medium, dark }) {
  const needles = {
    count: 9,
    bottom: 39,
    top: 10,
    angle: 50,
    length: 10,
    tipLength: 7,
    width: 1.8,
  };
  const drawTwig = (leftColor, rightColor) =>
    drawLeafletPairs(needles, leftColor, rightColor) + strokePath('M24 45V10', Fixed.wood, 1.2);
  return [
    placeDrawing(drawTwig(light, medium), { x: 13.5, y: 29, angle: -48, scale: 0.66 }),
    placeDrawing(drawTwig(medium, light), { x: 34.5, y: 29, angle: 48, scale: 0.66 }),
    drawTwig(dark, medium),
  ];
}

function drawBranch({ light, medium, dark }) {
  const blossoms = [
    [13, 18],
    [30, 10],
    [35, 25],
    [23, 26],
  ];
  return [
    strokePath(
      'M24 45c-2-12-1-24 7-36M23 34c-6-4-10-11-13-25M23 37c7-3 13-10 17-21',
      Fixed.wood,
      1.6,
    ),
    drawDots(
      [
        [10, 8],
        [40, 15],
        [22, 15],
      ],
      2,
      medium,
    ),
    drawDots(
      blossoms.flatMap((center) => listRingPoints(5, 3, 0, center)),
      2.4,
      light,
      createOutline(medium, 0.5),
    ),
    drawDots(blossoms, 1.5, dark),
  ];
}

function drawPlume({ light, medium, dark }) {
  const wisps = { count: 13, bottom: 36, top: 11, angle: 44, length: 15, tipLength: 8, width: 1.5 };
  const innerWisps = { ...wisps, count: 9, top: 14, angle: 24, length: 12, width: 2 };
  return [
    drawLeafletPairs(wisps, medium, medium),
    drawLeafletPairs(innerWisps, light, light),
    strokePath('M24 45V18', dark, 1.1),
  ];
}

function drawMoss({ light, medium, dark }) {
  return [
    drawDots(
      [
        [15, 24],
        [24, 19],
        [33, 24],
      ],
      8,
      dark,
    ),
    drawDots(
      [
        [11, 30],
        [20, 29],
        [29, 30],
        [37, 30],
      ],
      7,
      medium,
    ),
    drawDots(
      [
        [9, 28],
        [13, 31],
        [18, 26],
        [22, 31],
        [27, 27],
        [31, 32],
        [36, 27],
        [39, 31],
        [21, 16],
        [27, 18],
        [14, 20],
        [33, 20],
      ],
      1.1,
      light,
    ),
  ];
}

export const FOLIAGE = {
  eucalyptus: drawEucalyptus,
  sprig: drawSprig,
  fern: drawFern,
  leaf: drawLeaf,
  monstera: drawMonstera,
  grass: drawGrass,
  pine: drawPine,
  branch: drawBranch,
  plume: drawPlume,
  moss: drawMoss,
};

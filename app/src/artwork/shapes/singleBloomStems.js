// Stems that carry one bloom.
import { Fixed, PALETTE } from '../palette';
import {
  createOutline,
  drawBlades,
  drawCircle,
  drawDots,
  fillPath,
  listRingPoints,
  strokePath,
  traceEllipse,
} from '../svgElements';

export function drawTulip({ light, medium, dark }) {
  return [
    strokePath('M24 26v18', Fixed.stem, 2),
    fillPath('M24 44c0-8 5-13 12-14c-1 8-5 13-12 14z', Fixed.leaf),
    fillPath('M24 4c6 4 8 12 0 24c-8-12-6-20 0-24z', dark),
    fillPath('M35 7c2 12-1 22-11 22c-5-8 0-18 11-22z', medium),
    fillPath('M13 7c-2 12 1 22 11 22c7-7 0-19-11-22z', light),
  ];
}

export function drawCalla({ light, medium, dark }) {
  const edge = createOutline(dark, 0.6, 0.5);
  return [
    strokePath('M23 31c0 5 0 9 1 14', Fixed.stem, 2.6),
    fillPath('M12 16c2 8 8 9 9 17h4c1-8 9-10 10-19z', medium, edge),
    fillPath('M37 3c-6 3-14 0-21 5c-9 7-2 15 6 16c10-1 16-9 15-21z', light, edge),
    fillPath('M22 23.5c-5-4-3-10 4-12c4 3 2 10-4 12z', medium),
    strokePath('M22.3 22l2.2-9', Fixed.pollen, 2.6),
    fillPath('M20.3 29.5l2.7 1.5l3-1.5l-1.7 5h-2.6z', Fixed.leaf),
  ];
}

export function drawIris({ light, medium, dark }) {
  return [
    strokePath('M24 24v21', Fixed.stem, 2),
    drawBlades(
      [
        [24, 45, 35, 15, 3.5],
        [24, 45, -35, 12, 3],
      ],
      Fixed.leaf,
    ),
    drawBlades(
      [
        [24, 22, -32, 18, 9],
        [24, 22, 32, 18, 9],
      ],
      light,
      createOutline(medium, 0.6),
    ),
    drawBlades([[24, 23, 0, 21, 10]], medium),
    fillPath('M24 21C14 14 4 20 6 30c8 2 11-5 18-9zM24 21c10-7 20-1 18 9c-8 2-11-5-18-9z', medium),
    fillPath('M24 19c-8 7-7 14 0 17c7-3 8-10 0-17z', dark),
    drawBlades(
      [
        [24, 22, 180, 9, 3],
        [20, 21, 255, 9, 2.6],
        [28, 21, 105, 9, 2.6],
      ],
      Fixed.pollen,
    ),
  ];
}

export function drawProtea({ light, medium, dark }) {
  const listBracts = (angles, length) => angles.map((angle) => [24, 34, angle, length, 8]);
  return [
    strokePath('M24 33v12', Fixed.wood, 2.4),
    drawBlades(
      [
        [24, 42, -68, 15, 6],
        [24, 42, 68, 15, 6],
      ],
      Fixed.stem,
    ),
    drawBlades(listBracts([-44, -27, -9, 9, 27, 44], 30), dark),
    fillPath(traceEllipse([24, 19], 9.5, 11), PALETTE.cream.light),
    strokePath('M24 9v14M23 9c-4 4-5 9-4 14M25 9c4 4 5 9 4 14', PALETTE.cream.medium, 0.8),
    drawBlades(listBracts([-56, -33, 33, 56], 23), medium, createOutline(light, 0.5)),
    drawBlades(listBracts([-12, 12], 19), medium, createOutline(light, 0.5)),
    drawBlades(listBracts([-42, 0, 42], 13), light, createOutline(medium, 0.5)),
  ];
}

export function drawThistle({ light, medium, dark }) {
  return [
    strokePath('M24 26v19', PALETTE.sage.dark, 1.8),
    drawBlades(
      [
        [24, 43, -55, 12, 3.5],
        [24, 40, 55, 12, 3.5],
      ],
      PALETTE.sage.medium,
    ),
    drawBlades(
      [-125, -95, -65, -38, 38, 65, 95, 125].map((angle) => [24, 25, angle, 19, 4]),
      medium,
    ),
    drawBlades(
      [-145, -110, -80, -50, 50, 80, 110, 145].map((angle) => [24, 25, angle, 13, 3.5]),
      light,
    ),
    fillPath(traceEllipse([24, 16.5], 7, 10.5), dark),
    drawDots(
      [
        [24, 9],
        [21.5, 12],
        [26.5, 12],
        [24, 15],
        [19.8, 16],
        [28.2, 16],
        [22, 19],
        [26, 19],
        [24, 23],
        [20.3, 22],
        [27.7, 22],
      ],
      0.8,
      light,
    ),
  ];
}

export function drawGlobe({ light, medium, dark }) {
  const center = [24, 17];
  return [
    strokePath('M24 28v17', Fixed.stem, 2),
    drawCircle(center, 12, dark),
    drawDots(
      [...listRingPoints(15, 11.5, 0, center), ...listRingPoints(5, 3.6, 0, center)],
      2.1,
      medium,
    ),
    drawDots([center, ...listRingPoints(10, 7.6, 18, center)], 1.9, light),
  ];
}

export function drawAnthurium({ light, medium, dark }) {
  return [
    strokePath('M24 30v15', Fixed.stem, 1.8),
    fillPath(
      'M25 3C16 7 7 15 8 26c1 10 12 11 16 5c4 6 15 5 16-5c1-10-9-15-15-23z',
      medium,
      createOutline(dark, 0.6, 0.5),
    ),
    strokePath('M21 28c-6 1-8-5-6-11M27 28c6 1 8-5 6-11M22 24c-3-4-2-9 0-13', light, 0.9),
    strokePath('M24 28c0-5 1-9 4-13', Fixed.pollen, 3.2),
  ];
}

export function drawStrelitzia({ light, medium, dark }) {
  return [
    drawBlades(
      [
        [19, 27, -32, 21, 6],
        [21, 27, 22, 24, 6],
      ],
      medium,
    ),
    drawBlades([[20, 27, -5, 24, 6]], light, createOutline(dark, 0.4, 0.4)),
    drawBlades([[22, 27, 52, 21, 3.5]], PALETTE.blue.dark),
    strokePath('M24 45c-1-6-7-10-7-17', Fixed.stem, 2.4),
    fillPath('M15.5 26c9-2 19 0 29-2c-7 7-20 10-27 7z', Fixed.stem),
    strokePath('M17 26c9-1.5 17 0 26-1.6', PALETTE.burgundy.light, 1.1),
  ];
}

// Flowers seen from above, with no stem.
import { Fixed, PALETTE } from '../palette';
import {
  createOutline,
  drawBlades,
  drawCircle,
  drawDots,
  drawOvalPetals,
  drawPetalRing,
  drawPointedPetals,
  fillPath,
  listRingPoints,
  placeDrawing,
  strokePath,
  traceLine,
} from '../svgElements';

const CENTER = [24, 24];

function drawRose({ light, medium, dark }) {
  return [
    drawOvalPetals(
      { count: 5, distance: 9.5, radiusX: 11, radiusY: 9.5 },
      light,
      createOutline(medium),
    ),
    drawOvalPetals(
      { count: 4, startAngle: 30, distance: 5.5, radiusX: 9, radiusY: 7.5 },
      medium,
      createOutline(dark, 0.8, 0.45),
    ),
    drawCircle(CENTER, 6.5, medium),
    strokePath('M24 24a1.5 1.5 0 1 1 2 1.8a3.6 3.6 0 1 1 1.5-5a6 6 0 1 1-8.5-1', dark, 1.3),
  ];
}

function drawRanunculus({ light, medium, dark }) {
  return [
    drawOvalPetals({ count: 9, distance: 12.5, radiusX: 7 }, light, createOutline(medium, 0.7)),
    drawOvalPetals(
      { count: 8, startAngle: 20, distance: 8.5, radiusX: 5.6 },
      medium,
      createOutline(light),
    ),
    drawOvalPetals({ count: 6, distance: 4.5, radiusX: 4 }, dark, createOutline(medium)),
    drawCircle(CENTER, 2.6, Fixed.bud),
  ];
}

function drawDaisy({ light, medium, dark }) {
  return [
    drawOvalPetals({ count: 14, startAngle: 13, distance: 12.5, radiusX: 2.9, radiusY: 8 }, light),
    drawOvalPetals({ count: 14, distance: 11, radiusX: 2.6, radiusY: 7 }, medium),
    drawCircle(CENTER, 5.8, dark),
    drawCircle(CENTER, 3, Fixed.pollen),
  ];
}

function drawAnemone({ light, medium }) {
  return [
    drawOvalPetals(
      { count: 6, distance: 10.5, radiusX: 8, radiusY: 9.5 },
      medium,
      createOutline(light, 0.9),
    ),
    drawCircle(CENTER, 8.5, light),
    drawDots(listRingPoints(12, 6.5), 0.9, Fixed.ink),
    drawCircle(CENTER, 4.2, Fixed.ink),
  ];
}

function drawPeony({ light, medium, dark }) {
  const edge = createOutline(dark, 0.7, 0.4);
  return [
    fillPath('M9 27C2 21 6 12 13 13c0-7 8-9 11-5c3-4 11-2 11 5c7-1 11 8 4 14L24 38z', medium, edge),
    fillPath('M13 25c-4-5 0-10 4-8c0-5 5-6 7-3c2-3 7-2 7 3c4-2 8 3 4 8L24 35z', light, edge),
    fillPath('M17 26c-2-4 1-7 3.5-5c1-4 6-4 7 0c2.5-2 5.5 1 3.5 5l-7 7z', dark),
    drawDots(
      [
        [21.5, 24],
        [24, 22.5],
        [26.5, 24],
      ],
      1.1,
      Fixed.pollen,
    ),
    fillPath(
      'M24 41C11 43 2 33 4 23c3-2 5-1 7 0c7-1 13 8 13 18zM24 41c13 2 22-8 20-18c-3-2-5-1-7 0c-7-1-13 8-13 18z',
      medium,
      edge,
    ),
    fillPath(
      'M24 43c-9 0-13-7-11-13c1-3 4-3 6-2c2-3 8-3 10 0c2-1 5-1 6 2c2 6-2 13-11 13z',
      light,
      edge,
    ),
    strokePath('M24 40v-6M20.5 39l-2-4M27.5 39l2-4', medium, 0.8),
  ];
}

function drawDahlia({ light, medium, dark }) {
  return [
    drawPointedPetals(
      { count: 14, distance: 5, length: 17, width: 7.5 },
      medium,
      createOutline(dark, 0.5, 0.4),
    ),
    drawPointedPetals(
      { count: 14, startAngle: 13, distance: 4, length: 14, width: 6 },
      light,
      createOutline(medium, 0.5),
    ),
    drawPointedPetals(
      { count: 10, distance: 1, length: 12, width: 5 },
      medium,
      createOutline(light, 0.5),
    ),
    drawPointedPetals({ count: 8, startAngle: 18, length: 7.5, width: 3.6 }, dark),
    drawCircle(CENTER, 1.6, light),
  ];
}

function drawSunflower({ medium, dark }) {
  const petals = { count: 14, distance: 5, length: 17, width: 6.5 };
  return [
    drawPointedPetals({ ...petals, startAngle: 13 }, dark),
    drawPointedPetals(petals, medium),
    drawCircle(CENTER, 9.5, Fixed.wood),
    drawCircle(CENTER, 7.5, Fixed.seed),
    drawDots([...listRingPoints(10, 5.4), ...listRingPoints(5, 2.4)], 0.75, dark),
  ];
}

function drawCarnation({ light, medium, dark }) {
  const petal =
    'M24 24L13 9.5l3 .3l.3-3.5l2.8 1.5l1.5-3.3L23 6.8l2-3l1.8 3l3-1.8l.7 3.2l3.3-.7L33 11z';
  return [
    drawPetalRing(petal, 6, medium, createOutline(dark, 0.6, 0.5)),
    placeDrawing(drawPetalRing(petal, 5, light, createOutline(medium, 0.8)), {
      angle: 30,
      scale: 0.74,
    }),
    placeDrawing(drawPetalRing(petal, 5, medium, createOutline(dark, 1.2, 0.5)), { scale: 0.45 }),
    drawPointedPetals({ count: 5, startAngle: 30, length: 4, width: 2.4 }, dark),
  ];
}

function drawHydrangea({ light, medium, dark }) {
  const outerCenters = listRingPoints(9, 13.5, 10);
  const innerCenters = listRingPoints(3, 5.8, 40);
  const drawFlorets = (centers, color) =>
    drawDots(
      centers.flatMap((center, index) => listRingPoints(4, 2.9, index * 25, center)),
      2.6,
      color,
    );
  return [
    drawBlades(
      [
        [22, 27, 228, 27, 13],
        [26, 27, 132, 27, 13],
      ],
      Fixed.stem,
    ),
    drawCircle(CENTER, 15.5, dark),
    drawFlorets(
      outerCenters.filter((_, index) => index % 3 !== 0),
      medium,
    ),
    drawFlorets([...outerCenters.filter((_, index) => index % 3 === 0), ...innerCenters], light),
    drawDots([...outerCenters, ...innerCenters], 1, dark),
  ];
}

function drawLily({ light, medium, dark }) {
  const edge = createOutline(dark, 0.6, 0.4);
  const anthers = listRingPoints(6, 8.5, 30);
  return [
    drawPointedPetals(
      { count: 3, startAngle: 60, distance: -2, length: 24, width: 13 },
      medium,
      edge,
    ),
    drawPointedPetals({ count: 3, distance: -2, length: 24, width: 14 }, light, edge),
    drawPointedPetals({ count: 3, length: 16, width: 4 }, medium),
    drawPointedPetals({ count: 3, startAngle: 60, length: 16, width: 3 }, dark),
    strokePath(anthers.map((anther) => traceLine(CENTER, anther)).join(''), Fixed.bud, 0.8),
    drawDots(anthers, 1.3, Fixed.wood),
    drawCircle(CENTER, 2, Fixed.bud),
  ];
}

function drawOrchid({ light, medium, dark }) {
  const edge = createOutline(dark, 0.6, 0.4);
  return [
    drawBlades(
      [
        [24, 26, 0, 23, 14],
        [25, 23, 215, 24, 13],
        [23, 23, 145, 24, 13],
      ],
      medium,
      edge,
    ),
    fillPath('M24 24C17 7 3 11 3 22s14 12 21 2zM24 24c7-17 21-13 21-2s-14 12-21 2z', light, edge),
    strokePath('M20 22l-8-4M20 23.5H10M20 25l-7 3M28 22l8-4M28 23.5h10M28 25l7 3', medium, 0.8),
    fillPath('M24 23c-6-2-8 5-3 6c-2 3 0 6 3 7c3-1 5-4 3-7c5-1 3-8-3-6z', dark),
    drawCircle([24, 26.5], 1.8, Fixed.pollen),
    drawCircle([24, 22], 2, Fixed.paper, edge),
  ];
}

function drawBlossom({ light, medium, dark }) {
  const petal = 'M24 24C14 19 11 9 17 5.5c3-1.5 5-.5 7 1c2-1.5 4-2.5 7-1C37 9 34 19 24 24z';
  return [
    drawPetalRing(petal, 5, light, createOutline(medium)),
    drawPointedPetals({ count: 5, length: 13, width: 6.5 }, medium),
    drawDots(listRingPoints(10, 5.4), 0.9, dark),
    drawCircle(CENTER, 3.4, Fixed.pollen),
  ];
}

function drawLisianthus({ light, medium, dark }) {
  const petal = 'M24 24C12 25 5 17 9 11c1-4 5-3 7-5c3-3 6 0 9-1c8 1 10 11-1 19z';
  return [
    drawPetalRing(petal, 5, medium, createOutline(dark, 0.6, 0.5)),
    placeDrawing(drawPetalRing(petal, 4, light, createOutline(medium, 1.1)), {
      angle: 25,
      scale: 0.64,
    }),
    drawCircle(CENTER, 4.4, dark),
    drawDots(listRingPoints(5, 2.2), 1, Fixed.pollen),
  ];
}

function drawNarcissus({ light, medium, dark }) {
  const petals = { count: 3, distance: -4, length: 25, width: 17 };
  const edge = createOutline(dark, 0.6, 0.4);
  return [
    drawPointedPetals({ ...petals, startAngle: 60 }, medium, edge),
    drawPointedPetals(petals, light, edge),
    drawDots(listRingPoints(10, 6), 2.4, PALETTE.orange.medium),
    drawCircle(CENTER, 5.6, Fixed.pollen),
    drawDots(listRingPoints(3, 1.8), 1, PALETTE.orange.dark),
  ];
}

export const FLOWER_HEADS = {
  rose: drawRose,
  ranunculus: drawRanunculus,
  daisy: drawDaisy,
  anemone: drawAnemone,
  peony: drawPeony,
  dahlia: drawDahlia,
  sunflower: drawSunflower,
  carnation: drawCarnation,
  hydrangea: drawHydrangea,
  lily: drawLily,
  orchid: drawOrchid,
  blossom: drawBlossom,
  lisianthus: drawLisianthus,
  narcissus: drawNarcissus,
};

import { Fixed, PALETTE } from '../palette';
import {
  createOutline,
  drawCircle,
  drawDots,
  drawRect,
  fillPath,
  listRingPoints,
  strokePath,
  traceEllipse,
} from '../svgElements';

function drawRibbon({ light, medium, dark }) {
  return [
    fillPath('M23 22l-10 19l6-1l3 4zM25 22l10 19l-6-1l-3 4z', dark),
    fillPath('M24 21C16 6 4 10 6 20s12 6 18 1zM24 21c8-15 20-11 18-1s-12 6-18 1z', medium),
    drawRect([20, 16.5, 8, 9], 3, light),
  ];
}

function drawFoam({ light, medium, dark }) {
  return [
    fillPath('M5 19l24-9l14 7l-24 9z', light, createOutline(light, 1.2)),
    fillPath('M5 19l14 7v13L5 32z', dark, createOutline(dark, 1.2)),
    fillPath('M19 26l24-9v13l-24 9z', medium, createOutline(medium, 1.2)),
    drawDots(
      [
        [15, 19],
        [21, 21],
        [23, 16],
        [29, 18],
        [30, 14],
        [24, 29],
        [29, 31],
        [33, 25],
        [38, 27],
      ],
      0.8,
      dark,
    ),
  ];
}

function drawPaper({ light, medium, dark }) {
  return [
    fillPath('M14 11h25q2 0 2 2v24q0 2-2 2H14z', light, createOutline(medium, 0.7)),
    drawDots(
      [
        [25, 17],
        [35, 17],
        [30, 22],
        [25, 27],
        [35, 27],
        [30, 33],
      ],
      1.2,
      medium,
    ),
    fillPath('M7 9h12v29c0 5-12 5-12 0z', medium),
    fillPath(traceEllipse([13, 9], 6, 3), dark),
    fillPath(traceEllipse([13, 9], 2.6, 1.2), light),
    strokePath('M10.5 16v19', light, 1.6),
  ];
}

function drawWire({ light, medium, dark }) {
  return [
    drawCircle([22, 24], 14, 'none', createOutline(light, 1.8)),
    drawCircle([24, 26], 14, 'none', createOutline(medium, 1.8)),
    drawCircle([25, 23], 13, 'none', createOutline(dark, 1.4)),
    strokePath('M25 10c7 0 12-1 17-5', dark),
    strokePath('M7 23l7 1M7 26l7 1', dark, 2),
  ];
}

function drawCard({ light, medium, dark }) {
  return [
    fillPath('M6 21L24 8l18 13v18H6z', dark, createOutline(dark, 1.5)),
    drawRect([11, 9, 26, 24], 2, Fixed.paper, createOutline(light, 0.6)),
    fillPath('M24 24c-9-6-4-12 0-8c4-4 9 2 0 8z', PALETTE.pink.medium),
    fillPath('M6 21l18 11l18-11v18H6z', medium, createOutline(medium, 1.5)),
    fillPath('M6 39.5l18-11l18 11z', light, createOutline(light, 0.6)),
  ];
}

function drawCandle({ light, medium, dark }) {
  return [
    drawRect([15, 20, 18, 22], 2.5, medium),
    fillPath('M15 22q0-2 2-2h14q2 0 2 2v4c-2 2-4-2-5 1s-4 5-5 0s-5 2-8-1z', light),
    drawRect([10, 40, 28, 3.5], 1.7, dark),
    fillPath('M24 3c5 6 6 13 0 14c-6-1-5-8 0-14z', PALETTE.orange.light),
    fillPath('M24 9c2.5 3 3 7 0 7.5c-3-.5-2.5-4.5 0-7.5z', PALETTE.yellow.light),
    strokePath('M24 15.5V20', Fixed.seed, 1),
  ];
}

function drawTwine({ light, medium, dark }) {
  return [
    strokePath('M31 30c9-2 5 9 12 9', medium, 1.6),
    drawRect([12, 10, 20, 28], 3, medium),
    strokePath('M13 17l18-3M13 22l18-3M13 27l18-3M13 32l18-3M15 36l16-2.5', light, 1.3),
    drawRect([9, 6, 26, 4.5], 2.2, dark),
    drawRect([9, 37.5, 26, 4.5], 2.2, dark),
  ];
}

function drawTape({ light, medium, dark }) {
  return [
    fillPath('M22 32h21l-2 2l2 2l-2 2l2 2H22z', dark),
    drawCircle([22, 24], 12, 'none', createOutline(medium, 8)),
    drawCircle([22, 24], 7.5, 'none', createOutline(PALETTE.kraft.light, 2.2)),
    strokePath('M10.5 20a12 12 0 0 1 7-7.2', light, 1.8),
  ];
}

function drawSachet({ light, medium, dark }) {
  return [
    drawRect([11, 6, 26, 36], 2, medium),
    fillPath('M11 8q0-2 2-2h22q2 0 2 2v3H11zM11 37h26v3q0 2-2 2H13q-2 0-2-2z', dark),
    drawCircle([24, 24], 9, light),
    fillPath('M24 17c5 6 6 12 0 12.5c-6-.5-5-6.5 0-12.5z', dark),
  ];
}

function drawBag({ light, medium, dark }) {
  return [
    fillPath('M11 16h26l2 26H9z', medium, createOutline(medium, 2)),
    strokePath('M18 20v-8c0-8 12-8 12 0v8', dark, 1.8),
    drawDots(listRingPoints(5, 3.4, 0, [24, 31]), 2.4, light),
    drawCircle([24, 31], 1.8, dark),
  ];
}

export const SUPPLIES = {
  ribbon: drawRibbon,
  foam: drawFoam,
  paper: drawPaper,
  wire: drawWire,
  card: drawCard,
  candle: drawCandle,
  twine: drawTwine,
  tape: drawTape,
  sachet: drawSachet,
  bag: drawBag,
};

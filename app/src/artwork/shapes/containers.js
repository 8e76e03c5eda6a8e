import { PALETTE } from '../palette';
import {
  createOutline,
  drawBlades,
  drawCircle,
  drawDots,
  drawRect,
  fillPath,
  getPolarPoint,
  listAngles,
  listRingPoints,
  strokePath,
  traceEllipse,
} from '../svgElements';

function drawVase({ light, medium, dark }) {
  return [
    fillPath('M18 6h12c-2 8 0 10 4 15c6 8 2 21-4 22H18c-6-1-10-14-4-22c4-5 6-7 4-15z', medium),
    strokePath('M17 25c-2 4-2 9 1 13', light, 2.2),
    drawRect([16, 4, 16, 3.5], 1.7, dark),
  ];
}

function drawJar({ light, medium, dark }) {
  return [
    drawRect([13, 7, 22, 36], 4, light, createOutline(medium, 1)),
    fillPath('M13 21c7-3 14 3 22 0v18q0 4-4 4H17q-4 0-4-4z', medium),
    strokePath('M17.5 26v11', light, 2.2),
    drawRect([11.5, 5, 25, 3.5], 1.7, dark),
  ];
}

function drawBasket({ light, medium, dark }) {
  return [
    strokePath('M11 23C11 0 37 0 37 23', dark, 2.4),
    fillPath('M8 24h32l-3.5 16q-.7 3-4 3h-17q-3.3 0-4-3z', medium),
    strokePath('M15 26l2 15M21 26l.7 15M27 26l-.7 15M33 26l-2 15', dark, 0.9),
    strokePath('M11 30h7M24 30h6M18 34h6M30 34h6.5M13 38h6M24 38h6', light, 1.6),
    drawRect([6, 21, 36, 5], 2.5, dark),
  ];
}

function drawPot({ light, medium, dark }) {
  return [
    fillPath('M11 16h26l-3.5 23q-.5 3-3.5 3H18q-3 0-3.5-3z', medium),
    fillPath('M11 16h26l-.6 4H11.6z', dark),
    strokePath('M16.5 24l1.7 12', light, 2),
    drawRect([8, 9, 32, 8.5], 2.2, medium),
    strokePath('M12 13h8', light, 1.6),
  ];
}

function drawBox({ light, medium, dark }) {
  return [
    fillPath('M9 17h30v21c0 6-30 6-30 0z', medium),
    fillPath('M9 18h30v4c-6 4-24 4-30 0z', dark),
    fillPath('M7.5 13h33v6c0 6-33 6-33 0z', medium),
    fillPath(traceEllipse([24, 13], 16.5, 4.6), light, createOutline(medium, 0.6)),
    fillPath(traceEllipse([24, 33], 6.5, 3.8), light),
    strokePath('M21 33h6', dark, 1),
  ];
}

function drawBowl({ light, medium, dark }) {
  return [
    fillPath('M21 30h6c0 4 2 6 5 7v2H16v-2c3-1 5-3 5-7z', dark),
    fillPath('M6 16h36c0 10-8 16-18 16S6 26 6 16z', medium),
    strokePath('M11.5 21c1 3 3 5 6 6.2', light, 2),
    drawRect([4.5, 13.5, 39, 3.5], 1.7, dark),
  ];
}

function drawWreath({ light, medium, dark }) {
  const listLeaves = (turnAngle, startAngle) =>
    listAngles(14, startAngle).map((angle) => [
      ...getPolarPoint(angle, 14),
      angle + turnAngle,
      10.5,
      5,
    ]);
  return [
    drawCircle([24, 24], 14.5, 'none', createOutline(dark, 6)),
    drawBlades(listLeaves(62, 0), medium),
    drawBlades(listLeaves(128, 10), light),
    drawDots(listRingPoints(7, 15, 12), 1.4, PALETTE.cream.light),
  ];
}

export const CONTAINERS = {
  vase: drawVase,
  jar: drawJar,
  basket: drawBasket,
  pot: drawPot,
  box: drawBox,
  bowl: drawBowl,
  wreath: drawWreath,
};

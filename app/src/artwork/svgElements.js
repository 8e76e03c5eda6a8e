// Builders of SVG markup. react-native-svg mounts one native view per element, so the helpers that
// take a list merge it into a single path.
import { roundTo } from '../domain/rounding';

/** Centre of the 48 × 48 box in which every shape is drawn. */
const CENTER = 24;

function formatPoint([x, y]) {
  return `${roundTo(x, 2)} ${roundTo(y, 2)}`;
}

/** The point at `distance` from `origin`, at `angle` degrees clockwise from straight up. */
export function getPolarPoint(angle, distance, [x, y] = [CENTER, CENTER]) {
  const radians = (angle * Math.PI) / 180;
  return [x + distance * Math.sin(radians), y - distance * Math.cos(radians)];
}

/** `count` angles in degrees, evenly spread around a circle. */
export function listAngles(count, startAngle = 0) {
  return Array.from({ length: count }, (_, index) => startAngle + (360 * index) / count);
}

export function listRingPoints(count, distance, startAngle = 0, origin = undefined) {
  return listAngles(count, startAngle).map((angle) => getPolarPoint(angle, distance, origin));
}

/** Attributes for the `outline` parameter of the functions below. */
export function createOutline(color, width = 0.8, opacity = 1) {
  return ` stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linejoin="round"`;
}

export function fillPath(pathData, color, outline = '') {
  return `<path d="${pathData}" fill="${color}"${outline}/>`;
}

export function strokePath(pathData, color, width = 1.4) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawRect([x, y, width, height], radius, color, outline = '') {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"${outline}/>`;
}

/** Path data of an ellipse whose `radiusY` axis points at `angle`. */
export function traceEllipse(center, radiusX, radiusY, angle = 0) {
  const start = formatPoint(getPolarPoint(angle, radiusY, center));
  const end = formatPoint(getPolarPoint(angle, -radiusY, center));
  const arc = `A${radiusX} ${radiusY} ${roundTo(angle, 1)} 0 1`;
  // Four quarter arcs, since a half arc is distorted by the rounding of its end points.
  const right = formatPoint(getPolarPoint(angle + 90, radiusX, center));
  const left = formatPoint(getPolarPoint(angle - 90, radiusX, center));
  return `M${start}${arc} ${right}${arc} ${end}${arc} ${left}${arc} ${start}z`;
}

/** Path data of a leaf or petal that is pointed at both ends and grows from `base`. */
function traceBlade(base, angle, length, width) {
  const middle = getPolarPoint(angle, length * 0.5, base);
  const left = formatPoint(getPolarPoint(angle - 90, width, middle));
  const right = formatPoint(getPolarPoint(angle + 90, width, middle));
  const tip = formatPoint(getPolarPoint(angle, length, base));
  return `M${formatPoint(base)}Q${left} ${tip}Q${right} ${formatPoint(base)}z`;
}

export function traceLine(start, end) {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

export function drawCircle([x, y], radius, color, outline = '') {
  return `<circle cx="${roundTo(x, 2)}" cy="${roundTo(y, 2)}" r="${radius}" fill="${color}"${outline}/>`;
}

export function drawDots(centers, radius, color, outline = '') {
  return fillPath(
    centers.map((center) => traceEllipse(center, radius, radius)).join(''),
    color,
    outline,
  );
}

/** @param {[number, number, number, number, number][]} blades Rows of [x, y, angle, length, width]. */
export function drawBlades(blades, color, outline = '') {
  const paths = blades.map(([x, y, angle, length, width]) =>
    traceBlade([x, y], angle, length, width),
  );
  return fillPath(paths.join(''), color, outline);
}

/** A ring of pointed petals that start at `distance` from the centre. */
export function drawPointedPetals(
  { count, startAngle, distance = 0, length, width },
  color,
  outline,
) {
  const blades = listAngles(count, startAngle).map((angle) => [
    ...getPolarPoint(angle, distance),
    angle,
    length,
    width,
  ]);
  return drawBlades(blades, color, outline);
}

/** A ring of oval petals. Outlined petals stay separate elements, so that each overlaps the last. */
export function drawOvalPetals(
  { count, startAngle, distance, radiusX, radiusY = radiusX },
  color,
  outline,
) {
  const paths = listAngles(count, startAngle).map((angle) =>
    traceEllipse(getPolarPoint(angle, distance), radiusX, radiusY, angle),
  );
  if (!outline) return fillPath(paths.join(''), color);
  return paths.map((path) => fillPath(path, color, outline)).join('');
}

/** Moves the centre of a 48 × 48 drawing to (`x`, `y`). */
export function placeDrawing(markup, { x = CENTER, y = CENTER, angle = 0, scale = 1 }) {
  return `<g transform="translate(${formatPoint([x, y])}) rotate(${angle}) scale(${scale}) translate(-24 -24)">${markup}</g>`;
}

/** A ring of `count` copies of `pathData`, a petal that points straight up. */
export function drawPetalRing(pathData, count, color, outline) {
  return listAngles(count)
    .map(
      (angle) =>
        `<path d="${pathData}" transform="rotate(${angle} 24 24)" fill="${color}"${outline}/>`,
    )
    .join('');
}

/** A standalone square SVG, `size` pixels wide, of a drawing in a box of `boxSize` units. */
export function wrapInSvg(markup, { size, boxSize, padding = 0 }) {
  const side = boxSize + 2 * padding;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-padding} ${-padding} ${side} ${side}">${markup}</svg>`;
}

const MAX_TILE_RADIUS = 14;

/** Like `wrapInSvg`, on a rounded tile of the colour `tint`. */
export function wrapInTile(markup, { size, boxSize, padding, tint }) {
  const side = boxSize + 2 * padding;
  const radius = roundTo(side * Math.min(0.25, MAX_TILE_RADIUS / size), 2);
  const tile = drawRect([-padding, -padding, side, side], radius, tint);
  return wrapInSvg(tile + markup, { size, boxSize, padding });
}

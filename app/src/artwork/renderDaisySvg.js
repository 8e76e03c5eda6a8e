import { Colors } from '../constants/theme';
import { roundTo } from '../domain/rounding';
import { drawCircle, listAngles, wrapInSvg } from './svgElements';

const PETAL_COUNT = 20;
const PETAL_PATH =
  'M100 4c8 0 11 9 10.5 17c-.5 9-3 19-4.5 27h-12c-1.5-8-4-18-4.5-27c-.5-8 2.5-17 10.5-17z';
const EMPTY_PETAL_OPACITY = 0.2;

/** Diameter of the daisy's centre, as a fraction of its size. */
export const DAISY_CENTER_RATIO = 0.48;

function getPetalOpacity(percent, petalIndex) {
  const filledFraction = Math.min(1, Math.max(0, (percent / 100) * PETAL_COUNT - petalIndex));
  return roundTo(EMPTY_PETAL_OPACITY + (1 - EMPTY_PETAL_OPACITY) * filledFraction, 2);
}

/** The daisy in a 200 × 200 box. Its petals fill clockwise from the top, 5 % each. */
function drawGaugeDaisy({
  percent = 100,
  petalColor = Colors.primary,
  centerColor = Colors.gaugeCentre,
}) {
  const petals = listAngles(PETAL_COUNT, 9).map(
    (angle, index) =>
      `<path d="${PETAL_PATH}" transform="rotate(${angle} 100 100)" fill="${petalColor}" fill-opacity="${getPetalOpacity(percent, index)}"/>`,
  );
  return petals.join('') + drawCircle([100, 100], 100 * DAISY_CENTER_RATIO, centerColor);
}

/** A standalone SVG of the gauge, or of the app's mark when `percent` is omitted. */
export function renderDaisySvg({ size, ...options }) {
  return wrapInSvg(drawGaugeDaisy(options), { size, boxSize: 200 });
}

import { getMedian } from './geometry';

// The corners of a shorter fragment are too close together to give a usable angle.
const MINIMUM_ASPECT_RATIO = 4;
const MINIMUM_SAMPLE_COUNT = 8;

/** Averages the text direction of all fragments, weighted by their width. */
function measurePageAngle(fragments) {
  let x = 0;
  let y = 0;
  for (const { cornerPoints } of fragments) {
    x += cornerPoints[1].x - cornerPoints[0].x;
    y += cornerPoints[1].y - cornerPoints[0].y;
  }
  return Math.atan2(y, x);
}

function rotateFragment({ text, cornerPoints }, cosine, sine) {
  const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints.map(({ x, y }) => ({
    x: x * cosine + y * sine,
    y: y * cosine - x * sine,
  }));
  return {
    text,
    left: topLeft.x,
    right: topRight.x,
    y: (topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) / 4,
    height: (bottomLeft.y - topLeft.y + bottomRight.y - topRight.y) / 2,
    slope: (topRight.y - topLeft.y) / (topRight.x - topLeft.x),
  };
}

/** Perspective makes rows fan out: models their slope as a linear function of y. */
function fitSlope(boxes) {
  const samples = boxes
    .filter((box) => box.right - box.left > MINIMUM_ASPECT_RATIO * box.height)
    .sort((a, b) => a.y - b.y);
  if (samples.length < MINIMUM_SAMPLE_COUNT) return () => 0;
  const middle = Math.floor(samples.length / 2);
  const [upper, lower] = [samples.slice(0, middle), samples.slice(middle)].map((half) => ({
    y: getMedian(half.map((box) => box.y)),
    slope: getMedian(half.map((box) => box.slope)),
  }));
  const gradient = (lower.slope - upper.slope) / Math.max(lower.y - upper.y, 1);
  return (y) => upper.slope + gradient * (y - upper.y);
}

/**
 * Converts OCR fragments at any angle to upright boxes, in which the cells of a row share a `y`.
 *
 * @returns {{ text: string, left: number, right: number, y: number, height: number }[]}
 */
export function deskewFragments(fragments) {
  const angle = measurePageAngle(fragments);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const boxes = fragments.map((fragment) => rotateFragment(fragment, cosine, sine));
  const getSlope = fitSlope(boxes);
  const pageCentre = getMedian(boxes.map((box) => (box.left + box.right) / 2));
  return boxes.map(({ text, left, right, y, height }) => {
    const offset = getSlope(y) * ((left + right) / 2 - pageCentre);
    return { text, left, right, y: y - offset, height };
  });
}

import { getCoefficient, getMarginPct } from './pricing';
import { removeNoise } from './rounding';

const TOLERANCE_POINTS = 5;

/**
 * Compares a margin with the one that the shop's pricing method aims at.
 * @returns {'loss' | 'low' | 'good'} `low` is more than TOLERANCE_POINTS under that target.
 */
export function getMarginStatus(marginPct, settings) {
  if (removeNoise(marginPct) < 0) return 'loss';
  const coefficient = getCoefficient(settings);
  const targetPct = getMarginPct(coefficient - 1, coefficient);
  return removeNoise(targetPct - marginPct) > TOLERANCE_POINTS ? 'low' : 'good';
}

import { deriveId } from './deriveId';
import { normalizeText } from './searchText';

/** The usual fixed costs, in the assistant's order, each with its usual billing frequency. */
export const FIXED_COST_PRESETS = [
  { presetKey: 'rent', frequency: 'month' },
  { presetKey: 'wages', frequency: 'month' },
  { presetKey: 'energy', frequency: 'month' },
  { presetKey: 'coldRoom', frequency: 'year' },
  { presetKey: 'insurance', frequency: 'year' },
  { presetKey: 'vehicle', frequency: 'month' },
  { presetKey: 'accountant', frequency: 'month' },
  { presetKey: 'bankAndSoftware', frequency: 'month' },
  { presetKey: 'loan', frequency: 'month' },
];

/** The same on every device, so that two phones that run the assistant offline share one line. */
export function getPresetCostId(presetKey) {
  return deriveId('fixedCost', presetKey);
}

/** Returns the line of `presetKey`, else a line typed by hand under the same `label`, else null. */
export function findPresetCost(fixedCosts, { presetKey, label }) {
  const hasSameLabel = (cost) => normalizeText(cost.label) === normalizeText(label);
  return (
    fixedCosts.find((cost) => cost.presetKey === presetKey) ??
    fixedCosts.find((cost) => !cost.presetKey && hasSameLabel(cost)) ??
    null
  );
}

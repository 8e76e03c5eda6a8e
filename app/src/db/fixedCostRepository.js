import { findPresetCost, getPresetCostId } from '../domain/fixedCostPresets';
import { getEntity, selectEntities } from './recordStore/readRecords';
import { saveRecord } from './recordStore/saveRecords';

export function listFixedCosts(db) {
  return selectEntities(db, 'fixedCost', 'WHERE deleted = 0 ORDER BY label');
}

export function getFixedCost(db, id) {
  return getEntity(db, 'fixedCost', id);
}

/** Creates a fixed cost, or changes the given fields of the fixed cost `changes.id`. */
export async function saveFixedCost(db, changes) {
  const storedCost = changes.id ? await getFixedCost(db, changes.id) : null;
  return saveRecord(db, 'fixedCost', { ...storedCost, ...changes });
}

/** Saves one step of the assistant. An existing line keeps its id and its label. */
export async function savePresetCost(db, { presetKey, label, amount, frequency }) {
  const storedCost = findPresetCost(await listFixedCosts(db), { presetKey, label });
  const cost = storedCost ?? { id: getPresetCostId(presetKey), label };
  return saveRecord(db, 'fixedCost', { ...cost, presetKey, amount, frequency });
}

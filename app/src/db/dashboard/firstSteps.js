import { getLocalValue, setLocalValue } from '../localValues';

const HIDDEN_KEY = 'areFirstStepsHidden';

const TABLES_BY_STEP = {
  items: 'items',
  composition: 'compositions',
  fixedCosts: 'fixed_costs',
  sale: 'sales',
};

/** Returns the checklist as `{key, isDone}`, or null once it is complete or hidden. */
export async function listFirstSteps(db) {
  if (await getLocalValue(db, HIDDEN_KEY)) return null;
  const steps = [];
  for (const [key, table] of Object.entries(TABLES_BY_STEP)) {
    const row = await db.getFirst(`SELECT 1 FROM ${table} WHERE deleted = 0 LIMIT 1`);
    steps.push({ key, isDone: Boolean(row) });
  }
  return steps.every((step) => step.isDone) ? null : steps;
}

export function hideFirstSteps(db) {
  return setLocalValue(db, HIDDEN_KEY, true);
}

import { selectEntities } from './recordStore/readRecords';
import { saveRecord } from './recordStore/saveRecords';

export function listFixedCosts(db) {
  return selectEntities(db, 'fixedCost', 'WHERE deleted = 0 ORDER BY label');
}

export function saveFixedCost(db, fixedCost) {
  return saveRecord(db, 'fixedCost', fixedCost);
}

import { selectEntities } from '../src/db/recordStore/readRecords';
import { identifyRows } from '../src/db/till/identifyRows';
import { importRows } from '../src/db/till/importRows';
import { linkTillName } from '../src/db/till/linkTillName';
import { addComposition, addItem } from './shopBuilders';

/** Each row defaults to one "BQT ROSES" at 36.00 on 8 April 2027. */
export function buildTillRows(...rows) {
  const defaults = { date: '2027-04-08', name: 'BQT ROSES', qty: 1, totalTTC: 36 };
  return identifyRows(rows.map((row, index) => ({ line: index + 2, ...defaults, ...row })));
}

export async function importTillRows(store, ...rows) {
  const file = { rows: await buildTillRows(...rows), fileName: 'sales.csv' };
  return store.write((db) => importRows(db, file));
}

/** Adds the product "Bouquet de roses", made of 10 stems at 1.00. */
export async function addRoseBouquet(store, fields) {
  const rose = await addItem(store);
  const lines = [{ itemId: rose.id, qty: 10 }];
  const bouquet = await addComposition(store, { name: 'Bouquet de roses', lines, ...fields });
  return { rose, bouquet };
}

/** Links "BQT ROSES", unless `link` has another `name`. */
export function linkToComposition(store, composition, link) {
  const target = { kind: 'composition', compositionId: composition.id };
  return store.write((db) => linkTillName(db, { name: 'BQT ROSES', target, ...link }));
}

/** Returns the sales that are not deleted, by date and total. */
export function readSales(store) {
  return store.read((db) =>
    selectEntities(db, 'sale', 'WHERE deleted = 0 ORDER BY date, total_ttc'),
  );
}

// Each function saves one record through the app's own repository, with defaults for the fields
// that a test does not care about, and returns it.
import { saveComposition } from '../src/db/compositionRepository';
import { saveFixedCost } from '../src/db/fixedCostRepository';
import { getItem, saveItem } from '../src/db/itemRepository';
import { savePurchase } from '../src/db/purchaseRepository';
import { createSale } from '../src/db/saleRepository';
import { saveSupplier } from '../src/db/supplierRepository';

/** By default, a stem costs 1.00. */
export function addItem(store, fields) {
  return store.write((db) =>
    saveItem(db, {
      name: 'Rose',
      category: 'flower',
      unit: 'stem',
      unitsPerPack: 10,
      packPrice: 10,
      lossPct: 0,
      supplierId: null,
      threshold: 0,
      targetLevel: 0,
      seasonMonths: [],
      shape: 'rose',
      color: 'red',
      ...fields,
    }),
  );
}

export function addSupplier(store, fields) {
  return store.write((db) => saveSupplier(db, { name: 'Valcourbe Fleurs', ...fields }));
}

export function addComposition(store, fields) {
  const defaults = { name: 'Bouquet', kind: 'product', labourMinutes: 0, lines: [] };
  return store.write((db) => saveComposition(db, { ...defaults, ...fields }));
}

export function addSale(store, fields) {
  return store.write((db) => createSale(db, { totalTTC: 36, ...fields }));
}

/** Each line needs only its `itemId`, and defaults to one pack of 10 at 10.00. */
export function addPurchase(store, { lines, ...fields }) {
  const completeLines = lines.map((line) => ({
    qty: 1,
    unitPriceHT: 10,
    unitsPerPack: 10,
    ...line,
  }));
  return store.write((db) =>
    savePurchase(db, { status: 'confirmed', lines: completeLines, ...fields }),
  );
}

export function addFixedCost(store, fields) {
  const defaults = { label: 'Rent', amount: 1000, frequency: 'month' };
  return store.write((db) => saveFixedCost(db, { ...defaults, ...fields }));
}

/** Returns the item as it is now, with its `stockQty`, `price` and `unitCost`. */
export function readItem(store, item) {
  return store.read((db) => getItem(db, item.id));
}

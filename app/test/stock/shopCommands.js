// Each command applies one user action to both the real store and the reference shop.
import * as fc from 'fast-check';
import { deletePurchase, restorePurchase, savePurchase } from '../../src/db/purchaseRepository';
import { deleteRecords, restoreRecords } from '../../src/db/recordStore/saveRecords';
import { createSale, updateSale } from '../../src/db/saleRepository';
import { saveAdjustment, saveCounts } from '../../src/db/stockRepository';
import { shiftDate } from '../../src/domain/calendar';

const index = fc.nat(2);
const amount = fc.integer({ min: 1, max: 9000 }).map((cents) => cents / 100);
const daysAgo = fc.nat(3);
/** Undefined creates a record, and a number picks the record to edit. */
const editIndex = fc.option(fc.nat(20), { nil: undefined, freq: 2 });

const pickId = (ids, pickIndex) => ids[pickIndex % ids.length];

async function saveSaleCommand(db, { reference, products, now }, input) {
  const id = pickId(reference.listIds('sale'), input.editIndex);
  const previous = reference.entries.get(id);
  const date = previous && input.keepsDate ? previous.date : shiftDate(now.date, -input.daysAgo);
  const fields = { date, qty: input.qty, totalTTC: input.totalTTC };
  const recipeIndex = previous?.recipeIndex ?? input.recipeIndex;
  const sale = await (id
    ? updateSale(db, { id, ...fields })
    : createSale(db, { compositionId: products[recipeIndex].id, ...fields }));
  reference.saveSale(sale.id, { ...fields, recipeIndex }, now);
}

async function savePurchaseCommand(db, { reference, items, now }, input) {
  const id = pickId(reference.listIds('purchase'), input.editIndex);
  const previous = reference.entries.get(id);
  const date = previous && input.keepsDate ? previous.date : shiftDate(now.date, -input.daysAgo);
  const itemIndex = previous?.itemIndex ?? input.itemIndex;
  const isConfirmed = previous?.isConfirmed || input.isConfirmed;
  const { qty, unitsPerPack, packPrice, isAlreadyCounted } = input;
  const purchase = await savePurchase(db, {
    id,
    date,
    isAlreadyCounted,
    status: isConfirmed ? 'confirmed' : 'draft',
    lines: [{ itemId: items[itemIndex].id, qty, unitsPerPack, unitPriceHT: packPrice }],
  });
  reference.savePurchase(purchase.id, { ...input, date, itemIndex, isConfirmed }, now);
}

async function countCommand(db, { reference, items, now }, input) {
  const { itemIndex, countedQty } = input;
  const [id] = await saveCounts(db, [{ itemId: items[itemIndex].id, countedQty }]);
  reference.saveMove(id, input, now);
}

async function adjustCommand(db, { reference, items, now }, input) {
  const itemId = items[input.itemIndex].id;
  const { id } = await saveAdjustment(db, { itemId, delta: input.delta, cause: 'discarded' });
  reference.saveMove(id, input, now);
}

/** Deletes a record, or restores it if it is deleted. */
async function toggleDeletionCommand(db, { reference }, { pickIndex }) {
  const id = pickId([...reference.entries.keys()], pickIndex);
  if (!id) return;
  const entry = reference.entries.get(id);
  if (entry.type === 'purchase') await (entry.deleted ? restorePurchase : deletePurchase)(db, id);
  else await (entry.deleted ? restoreRecords : deleteRecords)(db, entry.type, [id]);
  entry.deleted = !entry.deleted;
}

function defineCommand(run, inputModel) {
  return fc.record({ run: fc.constant(run), input: fc.record(inputModel) });
}

export const commandArbitrary = fc.oneof(
  defineCommand(saveSaleCommand, {
    editIndex,
    recipeIndex: index,
    qty: fc.integer({ min: 1, max: 5 }),
    totalTTC: amount,
    daysAgo,
    keepsDate: fc.boolean(),
  }),
  defineCommand(savePurchaseCommand, {
    editIndex,
    itemIndex: index,
    qty: fc.constantFrom(0.5, 1, 3),
    unitsPerPack: fc.constantFrom(1, 10, 25),
    packPrice: amount,
    daysAgo,
    keepsDate: fc.boolean(),
    isConfirmed: fc.constantFrom(true, true, false),
    isAlreadyCounted: fc.boolean(),
  }),
  defineCommand(countCommand, { itemIndex: index, countedQty: fc.nat(100) }),
  defineCommand(adjustCommand, { itemIndex: index, delta: fc.integer({ min: -20, max: -1 }) }),
  defineCommand(toggleDeletionCommand, { pickIndex: fc.nat(40) }),
);

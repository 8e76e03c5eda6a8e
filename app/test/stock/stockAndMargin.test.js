import * as fc from 'fast-check';
import { listDailyTotals } from '../../src/db/salesTotalsRepository';
import { toDateString } from '../../src/domain/calendar';
import { summarizeSales } from '../../src/domain/salesSummary';
import { createTestStore, TEST_SETTINGS, TEST_TIME } from '../createTestStore';
import { addComposition, addItem, readItem } from '../shopBuilders';
import { createReferenceShop } from './createReferenceShop';
import { commandArbitrary } from './shopCommands';

// About five commands a day, none of them at noon, the time of a backdated move.
const STEP_MS = (5 * 60 * 60 + 1) * 1000;
const LOSS_PCTS = [0, 10, 20];
const ALL_DATES = { start: '2000-01-01', end: '2099-12-31' };

async function createShops() {
  const store = await createTestStore();
  const items = [];
  for (const lossPct of LOSS_PCTS) items.push(await addItem(store, { lossPct }));
  const createLine = (itemIndex, qty) => ({ itemId: items[itemIndex].id, qty });
  const posy = await addComposition(store, { lines: [createLine(0, 5), createLine(1, 2)] });
  const wrap = await addComposition(store, { lines: [createLine(2, 0.5)] });
  const bouquet = await addComposition(store, {
    lines: [{ subCompositionId: posy.id, qty: 2 }, createLine(0, 1), createLine(2, 3)],
  });
  const reference = createReferenceShop({
    lossPcts: LOSS_PCTS,
    recipes: [
      [5, 2, 0],
      [0, 0, 0.5],
      [11, 4, 3],
    ],
    openingPrice: { date: toDateString(TEST_TIME), enteredAt: 0, packPrice: 10, unitsPerPack: 10 },
    vatRate: TEST_SETTINGS.vatRate,
  });
  return { store, reference, items, products: [posy, wrap, bouquet] };
}

async function expectShopsToAgree({ store, reference, items }) {
  for (const [itemIndex, item] of items.entries()) {
    expect((await readItem(store, item)).stockQty).toBeCloseTo(reference.getStock(itemIndex), 5);
  }
  const days = await store.read((db) => listDailyTotals(db, ALL_DATES));
  expect(summarizeSales(days, TEST_SETTINGS).margin).toBeCloseTo(reference.getMargin(), 5);
}

test('any sequence of sales, purchases, counts, edits and deletions matches the reference', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const shops = await createShops();
    for (const [commandIndex, { run, input }] of commands.entries()) {
      const time = TEST_TIME + (commandIndex + 1) * STEP_MS;
      const now = { time, date: toDateString(time) };
      shops.store.setDeviceTime(time);
      await shops.store.write((db) => run(db, { ...shops, now }, input));
      await expectShopsToAgree(shops);
    }
    await shops.store.close();
  });

  await fc.assert(property, { seed: 4, numRuns: 60 });
}, 60_000);

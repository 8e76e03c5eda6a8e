import { createTestStore } from '../../test/createTestStore';
import { addComposition, addItem, addSale } from '../../test/shopBuilders';
import { listPricedCompositions } from './compositionRepository';
import { saveRecord } from './recordStore/saveRecords';

let store;
let base;
let bouquet;

beforeEach(async () => {
  store = await createTestStore();
  const rose = await addItem(store);
  base = await addComposition(store, {
    name: 'Base',
    priceOverrideHT: 99,
    lines: [{ itemId: rose.id, qty: 2 }],
  });
  bouquet = await addComposition(store, { lines: [{ subCompositionId: base.id, qty: 3 }] });
});

const buildCyclicBase = () => ({ ...base, lines: [{ subCompositionId: bouquet.id, qty: 1 }] });

test("a sub-composition's price override is ignored", async () => {
  const [, pricedBouquet] = await store.read(listPricedCompositions);
  expect(pricedBouquet.pricing.priceHT).toBe(18);
});

test('an indirect cycle is refused', async () => {
  await expect(addComposition(store, buildCyclicBase())).rejects.toMatchObject({
    code: 'composition_cycle',
  });
});

describe('a cycle that two devices merged into', () => {
  beforeEach(() => store.write((db) => saveRecord(db, 'composition', buildCyclicBase())));

  test('leaves the other compositions priced', async () => {
    await addComposition(store, { name: 'Other' });
    const compositions = await store.read(listPricedCompositions);
    expect(compositions.map(({ pricing }) => pricing !== null)).toEqual([false, false, true]);
  });

  test('cannot be sold', async () => {
    await expect(addSale(store, { compositionId: bouquet.id })).rejects.toMatchObject({
      code: 'composition_cycle',
    });
  });
});

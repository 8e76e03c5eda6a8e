import { createDraft, getItemChanges, toDraft, toItemInput } from './itemDraft';

const ITEM = {
  name: 'Rose',
  category: 'flower',
  unit: 'stem',
  unitsPerPack: 20,
  lossPct: 10,
  supplierId: null,
  threshold: 10,
  targetLevel: 40,
  seasonMonths: [5, 6],
  shape: 'rose',
  color: 'red',
  price: { packPrice: 40, unitsPerPack: 50, source: 'invoice' },
};
const ESTIMATED_ITEM = { ...ITEM, price: { packPrice: 16, unitsPerPack: 20, source: 'estimate' } };

function getChanges(item, edits) {
  return getItemChanges(toDraft(item), { ...toDraft(item), ...edits });
}

test('a new draft takes the defaults of its category', () => {
  expect(createDraft({ category: 'container' })).toMatchObject({
    unit: 'piece',
    unitsPerPack: 1,
    lossPct: 0,
  });
});

test('a draft shows the price of the usual pack', () => {
  expect(toDraft(ITEM).packPrice).toBe(16);
});

test('an empty target level takes the threshold', () => {
  expect(toItemInput(createDraft({ threshold: 15 })).targetLevel).toBe(15);
});

test('a rename changes no other field, the price included', () => {
  expect(getChanges(ITEM, { name: ' Naomi ' })).toEqual({ name: 'Naomi' });
});

test('the order in which months were ticked is not a change', () => {
  expect(getChanges(ITEM, { seasonMonths: [6, 5] })).toEqual({});
});

test('typing the figure of an estimate is a price change', () => {
  expect(getChanges(ESTIMATED_ITEM, { packPrice: 16 })).toEqual({
    packPrice: 16,
    unitsPerPack: 20,
  });
});

test('a threshold is saved with the target level that it was checked against', () => {
  expect(getChanges(ITEM, { threshold: 30 })).toEqual({ threshold: 30, targetLevel: 40 });
});

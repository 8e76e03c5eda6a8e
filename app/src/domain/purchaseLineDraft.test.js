import {
  createPurchaseLine,
  deriveLineValues,
  fromLineDraft,
  toLineDraft,
} from './purchaseLineDraft';
import { getLineUnitCount } from './purchases';

const LINE = { qty: 2, unitsPerPack: 25, unitPriceHT: 20 };

function editLine(changes) {
  const draft = { ...toLineDraft(LINE, 'pack'), ...changes };
  return fromLineDraft({ ...draft, ...deriveLineValues(draft) });
}

describe('a new line', () => {
  const createItem = (source) => ({
    id: 'rose',
    unitsPerPack: 20,
    price: { packPrice: 40, unitsPerPack: 50, source },
  });

  test('is one usual pack at the last price per stem', () => {
    expect(createPurchaseLine(createItem('invoice'))).toEqual({
      itemId: 'rose',
      qty: 1,
      unitsPerPack: 20,
      unitPriceHT: 16,
    });
  });

  test('does not take an estimate as its price', () => {
    expect(createPurchaseLine(createItem('estimate')).unitPriceHT).toBeNull();
  });
});

test('75 stems of a 25-stem pack are 3 packs', () => {
  expect(editLine({ unitCount: 75, quantityBasis: 'unit' }).qty).toBe(3);
});

test('stems that do not fill a pack add exactly the typed number', () => {
  const line = editLine({ unitCount: 10, quantityBasis: 'unit', unitsPerPack: 3 });
  expect(getLineUnitCount(line)).toBe(10);
});

test('a price per stem gives the price of the pack', () => {
  expect(editLine({ unitPrice: 1.08, priceBasis: 'unit' }).unitPriceHT).toBe(27);
});

test('a new pack size keeps the figures that were typed per pack', () => {
  expect(editLine({ unitsPerPack: 10 })).toEqual({ qty: 2, unitsPerPack: 10, unitPriceHT: 20 });
});

test('an empty pack size derives no value', () => {
  const draft = { ...toLineDraft(LINE, 'unit'), unitsPerPack: null };
  expect(deriveLineValues(draft)).toEqual({ unitCount: null, packPrice: null });
});

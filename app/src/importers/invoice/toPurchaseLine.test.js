import { toPurchaseLine } from './toPurchaseLine';

const ROSE = { unit: 'stem', unitsPerPack: 25, price: { packPrice: 25, unitsPerPack: 25 } };

function createLine(quantity, unitPriceHT, priceUnit, unitsPerPack = null) {
  return { quantity, unitPriceHT, priceUnit, unitsPerPack };
}

test('converts stems to packs of the usual size', () => {
  expect(toPurchaseLine(createLine(75, 1.1, 'stem'), ROSE)).toEqual({
    qty: 3,
    unitPriceHT: 27.5,
    unitsPerPack: 25,
    priceUnit: 'stem',
    isUnitGuessed: false,
  });
});

test('prefers the printed pack size to the usual one', () => {
  expect(toPurchaseLine(createLine(2, 22, 'pack', 20), ROSE)).toMatchObject({
    qty: 2,
    unitPriceHT: 22,
    unitsPerPack: 20,
  });
});

test('infers a price per stem from the known price', () => {
  expect(toPurchaseLine(createLine(10, 1.3, null), ROSE)).toMatchObject({
    qty: 0.4,
    priceUnit: 'stem',
    isUnitGuessed: false,
  });
});

test('infers a price per pack from the known price', () => {
  expect(toPurchaseLine(createLine(50, 21, null), ROSE)).toMatchObject({
    qty: 50,
    priceUnit: 'pack',
  });
});

test('takes "each" for a pack when the known price says so', () => {
  expect(toPurchaseLine(createLine(2, 24, 'piece'), ROSE).priceUnit).toBe('pack');
});

test.each([
  [50, 'stem'],
  [2, 'pack'],
])('without a known price, guesses that a quantity of %d is priced per %s', (quantity, unit) => {
  expect(toPurchaseLine(createLine(quantity, 3, null), { ...ROSE, price: null })).toMatchObject({
    priceUnit: unit,
    isUnitGuessed: true,
  });
});

test('keeps a bunch as one unit for an item that is counted in bunches', () => {
  const ruscus = { unit: 'piece', unitsPerPack: 1, price: { packPrice: 4, unitsPerPack: 1 } };

  expect(toPurchaseLine(createLine(3, 3.9, 'pack', 10), ruscus)).toMatchObject({
    qty: 3,
    unitsPerPack: 1,
  });
});

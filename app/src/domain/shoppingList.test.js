import { createTestCosting } from '../../test/createTestCosting';
import { buildCompositionLine, buildFeeLine } from '../../test/eventBuilders';
import { EMPTY_EVENT } from './events';
import { buildQuote } from './quote';
import { buildShoppingList, getMissingOrderLine } from './shoppingList';

const PRICE = { packPrice: 18, unitsPerPack: 20 };
const ROSE = { id: 'rose', unitsPerPack: 20, lossPct: 10, unitCost: 1, price: PRICE };
const TABLE_CENTRE = { id: 'centre', name: 'Table centre', lines: [{ itemId: 'rose', qty: 5 }] };
const ARCH = { id: 'arch', name: 'Arch', lines: [{ subCompositionId: 'centre', qty: 4 }] };
const TWELVE_CENTRES = buildCompositionLine(TABLE_CENTRE, 12);

function buildList(lines, roseFields) {
  const items = [{ ...ROSE, ...roseFields }];
  const costing = createTestCosting({ items, compositions: [TABLE_CENTRE, ARCH] });
  return buildShoppingList(buildQuote(costing, { ...EMPTY_EVENT, lines }).lines);
}

test('12 table centres of 5 roses, at 10 % loss and 20 a bunch, need 4 bunches', () => {
  expect(buildList([TWELVE_CENTRES]).lines).toMatchObject([
    { usedQty: 60, requiredQty: 67, packCount: 4, leftoverQty: 13 },
  ]);
});

test('the real outlay pays for whole bunches, and the costed one for the stems', () => {
  expect(buildList([TWELVE_CENTRES])).toMatchObject({ outlayHT: 72, costedHT: 60 });
});

test('stems add up across lines and nested compositions before they are rounded', () => {
  const lines = [
    buildCompositionLine(TABLE_CENTRE, 2),
    buildCompositionLine(ARCH, 2),
    buildFeeLine(),
  ];
  expect(buildList(lines).lines).toMatchObject([{ usedQty: 50, packCount: 3 }]);
});

test('a need that fills its bunches exactly takes no extra bunch', () => {
  expect(buildList([TWELVE_CENTRES], { lossPct: 40 }).lines).toMatchObject([
    { packCount: 5, leftoverQty: 0 },
  ]);
});

test('what is missing is rounded up to whole bunches', () => {
  const [line] = buildList([TWELVE_CENTRES]).lines;
  expect(getMissingOrderLine(line, 40)).toEqual({ itemId: 'rose', qty: 40 });
});

test('a deleted item is not ordered', () => {
  const [line] = buildList([TWELVE_CENTRES], { deleted: true }).lines;
  expect(getMissingOrderLine(line)).toBeNull();
});

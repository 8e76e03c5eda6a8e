import { createTestCosting } from '../../test/createTestCosting';
import { listItemsToPrice, listParentCompositions, priceLines } from './compositionLines';

const costing = createTestCosting({
  items: [
    { id: 'rose', unitCost: 1.2 },
    { id: 'paper', unitCost: 0.3, price: { source: 'estimate' } },
    { id: 'moss', unitCost: 0, price: null },
  ],
  compositions: [{ id: 'wrap', priceOverrideHT: 9, lines: [{ itemId: 'paper', qty: 2 }] }],
});
const ROSE_LINE = { itemId: 'rose', qty: 5 };
const WRAP_LINE = { subCompositionId: 'wrap', qty: 2 };

test('costs each line, a base by its materials', () => {
  const lines = priceLines(costing, { lines: [ROSE_LINE, WRAP_LINE] });

  expect(lines.map((line) => line.materialCost)).toEqual([6, 1.2]);
});

test('only the line that closes a cycle has no cost', () => {
  const lines = priceLines(costing, { id: 'wrap', lines: [ROSE_LINE, WRAP_LINE] });

  expect(lines.map((line) => line.materialCost)).toEqual([6, null]);
});

test('lists missing prices, and estimates inside bases', () => {
  const lines = [ROSE_LINE, WRAP_LINE, { itemId: 'moss', qty: 1 }];

  const items = listItemsToPrice(costing.priceComposition({ lines }));

  expect(items.map((item) => item.id)).toEqual(['paper', 'moss']);
});

test('a deleted composition is not a parent', () => {
  const bouquet = { lines: [WRAP_LINE] };
  const compositions = [bouquet, { deleted: true, lines: [WRAP_LINE] }, { lines: [ROSE_LINE] }];

  expect(listParentCompositions(compositions, 'wrap')).toEqual([bouquet]);
});

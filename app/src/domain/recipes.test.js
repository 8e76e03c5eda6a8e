import { indexById } from './collections';
import { createRecipeExpander } from './recipes';

const include = (subCompositionId, qty = 1) => ({ subCompositionId, qty });
const createExpander = (...compositions) => createRecipeExpander(indexById(compositions));

test('quantities multiply through nested compositions', () => {
  const expandRecipe = createExpander(
    { id: 'A', lines: [include('B')] },
    { id: 'B', lines: [include('C', 0.05)] },
    { id: 'C', lines: [{ itemId: 'rose', qty: 2 }] },
  );
  expect(expandRecipe({ lines: [include('A', 100)] }).quantities.get('rose')).toBeCloseTo(10);
});

test('a sub-composition contributes its labour times its quantity', () => {
  const expandRecipe = createExpander({ id: 'A', labourMinutes: 5, lines: [] });
  expect(expandRecipe({ labourMinutes: 1, lines: [include('A', 3)] }).labourMinutes).toBe(16);
});

test('a base reached by two paths is not a cycle', () => {
  const expandRecipe = createExpander(
    { id: 'B', lines: [include('C')] },
    { id: 'C', lines: [{ itemId: 'rose', qty: 1 }] },
  );
  const recipe = expandRecipe({ id: 'A', lines: [include('B'), include('C')] });
  expect(recipe.quantities.get('rose')).toBe(2);
});

test('an edit that closes an indirect cycle has no recipe', () => {
  const expandRecipe = createExpander({ id: 'A', lines: [] }, { id: 'B', lines: [include('A')] });
  expect(expandRecipe({ id: 'A', lines: [include('B')] })).toBeNull();
});

describe('after two devices merged into a cycle', () => {
  const cycle = [
    { id: 'A', lines: [include('B')] },
    { id: 'B', lines: [include('A')] },
  ];

  test('a composition that uses the cycle has no recipe', () => {
    expect(createExpander(...cycle)({ id: 'C', lines: [include('A')] })).toBeNull();
  });

  test('an edit that removes the line has a recipe again', () => {
    expect(createExpander(...cycle)({ id: 'A', lines: [] })).not.toBeNull();
  });
});

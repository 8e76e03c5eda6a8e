import { buildItem, buildPrintedLine, buildShop, ROSE } from '../../../../test/scanBuilders';
import { buildAliases } from './aliases';
import { createEntryProposer } from './createEntryProposer';
import { getQuestion, setItem, setLine, setPriceUnit } from './entries';

const GERMINI = buildItem('Germini', { price: null });

function proposeEntry(lineFields, { aliases = [], items = [ROSE, GERMINI] } = {}) {
  return createEntryProposer(buildShop({ items, aliases }), 'a')(0, buildPrintedLine(lineFields));
}

describe('a first invoice', () => {
  test.each([
    [null, { description: 'R GR RED NAOMI 60CM' }],
    ['item', { description: 'Rose Freedom' }],
    ['unmatched', { description: 'Agrafes' }],
    ['unmatched', { description: '' }],
    ['numbers', { status: 'repaired' }],
    ['numbers', { status: 'mismatch' }],
    ['unit', { description: 'Germini', priceUnit: null }],
  ])('the question is %s for %j', (expectedQuestion, lineFields) => {
    expect(getQuestion(proposeEntry(lineFields))).toBe(expectedQuestion);
  });

  test('choosing the item leaves repaired numbers to confirm', () => {
    const entry = proposeEntry({ description: 'Agrafes', status: 'repaired' });

    expect(getQuestion(setItem(entry, ROSE))).toBe('numbers');
  });

  test('another item converts the printed line with its own pack size', () => {
    const entry = setItem(proposeEntry(), buildItem('Tulip', { unitsPerPack: 5 }));

    expect(entry.line).toEqual({ qty: 4, unitPriceHT: 5, unitsPerPack: 5 });
  });

  test('another item keeps the numbers that the user typed', () => {
    const line = { qty: 3, unitPriceHT: 7, unitsPerPack: 25 };

    expect(setItem(setLine(proposeEntry(), line), GERMINI).line).toEqual(line);
  });
});

describe('a second invoice', () => {
  const PRINTED = { description: 'ART KIMSEY 45', quantity: 2, unitPriceHT: 8, priceUnit: null };

  /** The user said that it is Germini, priced by the bunch of 20. */
  function learnAliases(supplierId = 'a') {
    const entry = setPriceUnit(setItem(proposeEntry(PRINTED), GERMINI), 'pack', 20);
    return buildAliases([entry], supplierId);
  }

  test.each(['ART KIMSEY 45', 'ART KIMSFY 45'])(
    '"%s" takes the confirmed item, unit and pack size with no question',
    (description) => {
      const entry = proposeEntry(
        { ...PRINTED, description, quantity: 30 },
        { aliases: learnAliases() },
      );

      expect(entry).toMatchObject({ item: GERMINI, line: { qty: 30, unitsPerPack: 20 } });
      expect(getQuestion(entry)).toBeNull();
    },
  );

  test.each([
    ['item', { description: 'ART KIMSEY 55' }],
    ['unit', { priceUnit: 'stem' }],
    ['unit', { priceUnit: 'pack', unitsPerPack: 50 }],
    ['numbers', { status: 'repaired' }],
  ])('the question is %s once the line has %j', (expectedQuestion, changes) => {
    const entry = proposeEntry({ ...PRINTED, ...changes }, { aliases: learnAliases() });

    expect(getQuestion(entry)).toBe(expectedQuestion);
  });

  test('a corrected pack size overrides the one in the description', () => {
    const printed = { description: 'Germini x 70', priceUnit: 'pack', unitsPerPack: 70 };
    const aliases = buildAliases([setPriceUnit(proposeEntry(printed), 'pack', 10)], 'a');

    expect(proposeEntry(printed, { aliases }).line.unitsPerPack).toBe(10);
  });

  test('a corrected quantity is not taken for a price unit', () => {
    const entry = setLine(proposeEntry(), { qty: 1, unitPriceHT: 10, unitsPerPack: 10 });

    expect(buildAliases([entry], 'a')).toMatchObject([{ itemId: ROSE.id, priceUnit: null }]);
  });

  test('the aliases of another supplier are ignored', () => {
    expect(proposeEntry(PRINTED, { aliases: learnAliases('b') }).item).toBeNull();
  });

  test('an alias of a deleted item is ignored', () => {
    expect(proposeEntry(PRINTED, { aliases: learnAliases(), items: [ROSE] }).item).toBeNull();
  });

  test('skipped and unnamed lines leave no alias', () => {
    const unnamedEntry = setItem(proposeEntry({ description: '' }), ROSE);

    expect(buildAliases([{ ...proposeEntry(), isSkipped: true }, unnamedEntry], 'a')).toEqual([]);
  });
});

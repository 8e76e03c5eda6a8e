import { createTestStore } from '../../../test/createTestStore';
import { COLOR_KEYS } from '../../artwork/palette';
import { SHAPE_KEYS } from '../../artwork/shapes';
import { importStarterItems } from '../../db/starterCatalogueRepository';
import { listStarterItems } from '.';

const ITEMS = listStarterItems({ language: 'en', country: 'FR' });

function findItem(key, options) {
  const items = listStarterItems({ language: 'en', country: 'FR', ...options });
  return items.find((item) => item.key === key);
}

describe('catalogue data', () => {
  test('has at least 170 items', () => {
    expect(ITEMS.length).toBeGreaterThanOrEqual(170);
  });

  test.each([
    ['key', (item) => item.key],
    ['English name', (item) => item.names.en],
    ['French name', (item) => item.names.fr],
  ])('gives each item a unique %s', (_, getValue) => {
    expect(new Set(ITEMS.map(getValue)).size).toBe(ITEMS.length);
  });

  test('uses only known shapes and colours', () => {
    expect(SHAPE_KEYS).toEqual(expect.arrayContaining(ITEMS.map((item) => item.shape)));
    expect(COLOR_KEYS).toEqual(expect.arrayContaining(ITEMS.map((item) => item.color)));
  });

  test('gives each item a positive price', () => {
    expect(ITEMS.filter((item) => !(item.packPrice > 0))).toEqual([]);
  });

  test.each([
    ['roseRedNaomi', 10, 20],
    ['carnationRed', 10, 25],
    ['ranunculus', 15, 10],
    ['eucalyptus', 5, 10],
    ['glassVase', 0, 6],
  ])('gives %s a loss of %d percent and a pack of %d', (key, lossPct, unitsPerPack) => {
    expect(findItem(key)).toMatchObject({ lossPct, unitsPerPack });
  });

  test('imports whole into a store', async () => {
    const store = await createTestStore();
    expect(await store.write((db) => importStarterItems(db, ITEMS))).toBe(ITEMS.length);
  });
});

describe('listStarterItems', () => {
  test('names items in the language', () => {
    expect(findItem('ranunculus', { language: 'fr' }).name).toBe('Renoncule');
  });

  test('packs US roses by 25 at the same price per stem', () => {
    const rose = findItem('roseRedNaomi', { country: 'US', currency: 'EUR' });
    expect(rose).toMatchObject({ unitsPerPack: 25, packPrice: 27.5 });
  });

  test('lists a season that spans the new year', () => {
    expect(findItem('tulip').seasonMonths).toEqual([1, 2, 3, 4, 12]);
  });

  test('shifts seasons by six months in the southern hemisphere', () => {
    expect(findItem('tulip', { country: 'AU' }).seasonMonths).toEqual([6, 7, 8, 9, 10]);
  });

  test('lists no month for an all-year item', () => {
    expect(findItem('roseRedNaomi', { country: 'AU' }).seasonMonths).toEqual([]);
  });

  test('converts estimates to the currency of the country', () => {
    expect(findItem('roseRedNaomi', { country: 'JP' }).packPrice).toBe(3850);
  });

  test('returns a null price for a currency with no rough rate', () => {
    expect(findItem('roseRedNaomi', { country: 'AR' }).packPrice).toBeNull();
  });
});

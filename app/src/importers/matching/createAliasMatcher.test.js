import { createAliasMatcher, getDescriptionKey } from './createAliasMatcher';

function getVerdict(storedDescription, description) {
  return createAliasMatcher([{ description: storedDescription }])(description)?.verdict ?? null;
}

test.each(['r gr red naomi 60cm', 'R GR RED NA0MI 6O CM', 'R.GR. RED NAOMl 60CM'])(
  '"%s" is exactly the stored description',
  (description) => {
    expect(getVerdict('R GR RED NAOMI 60CM', description)).toBe('exact');
  },
);

test('one wrong letter in a long word is a misreading', () => {
  expect(getVerdict('GERM. MINI KIMSEY', 'GERM. MINI KIMSFY')).toBe('misread');
});

test.each([
  ['Rose Avalanche 50cm', 'Rose Avalanche 60cm'],
  ['Vase cylindre verre S', 'Vase cylindre verre M'],
  ['Tulipe double rose', 'Tulipe double rouge'],
  ['Ruban satin 1,5 m', 'Ruban satin 15 m'],
])('"%s" is only similar to "%s"', (storedDescription, description) => {
  expect(getVerdict(storedDescription, description)).toBe('similar');
});

test.each(['Eucalyptus', ''])('"%s" matches no alias of another product', (description) => {
  expect(getVerdict('Rose Avalanche', description)).toBeNull();
});

test('the key, from which stored ids are derived, is stable', () => {
  expect(getDescriptionKey('Œillet (botte) 1,5 kg')).toBe('0e111etb0tte1.5kg');
});

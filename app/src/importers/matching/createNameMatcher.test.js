import { createNameMatcher } from './createNameMatcher';

const CATALOGUE = [
  'Rose Red Naomi',
  'Rose Avalanche 60 cm',
  'Rose Avalanche 40 cm',
  'Rose branchue',
  'Pivoine rose',
  'Pivoine blanche',
  'Œillet',
  'Lisianthus blanc',
  'Hortensia',
  'Chrysanthème Baltica',
  'Eucalyptus cinerea',
  'Eucalyptus parvifolia',
  'Pois de senteur',
  'Tulipe',
  'Gypsophile',
  'Mousse florale',
];

function matchAmong(names, name) {
  const { verdict, matches } = createNameMatcher(names.map((text) => ({ name: text })))(name);
  return { verdict, name: matches[0]?.candidate.name };
}

test.each([
  ['an auction name', 'R GR RED NAOMI 60CM', 'Rose Red Naomi'],
  ['a Latin name', 'Eustoma white 70cm', 'Lisianthus blanc'],
  ['a German name', 'Pfingstrose weiß', 'Pivoine blanche'],
  ['a Dutch name', 'Pioenroos roze', 'Pivoine rose'],
  ['a name of two words', 'Sweet peas (bunch of 10)', 'Pois de senteur'],
  ['a name without its ligature', 'OEILLETS X20', 'Œillet'],
  ['an abbreviation', 'EUCAL. PARVI 300 G', 'Eucalyptus parvifolia'],
  ['a word damaged by OCR', 'Chrysanthème Baitica', 'Chrysanthème Baltica'],
  ['a stem length', 'Rosa Avalanche+ 40cm A1', 'Rose Avalanche 40 cm'],
  ['a name followed by its packaging', 'Tulipe botte de 50', 'Tulipe'],
  ['the name of a supply', 'Floral foam', 'Mousse florale'],
])('matches %s confidently', (_, name, expectedName) => {
  expect(matchAmong(CATALOGUE, name)).toEqual({ verdict: 'confident', name: expectedName });
});

test.each([
  ['another colour', ['Rose rouge'], 'Rose blanche 60 cm'],
  ['a variety of another colour', ['Red rose'], 'Rose Avalanche'],
  ['another plant of the same colour', ['Tulipe blanche'], 'Rose blanche'],
  ['the colour pink taken for a rose', ['Rose'], 'Pivoine rose'],
  ['a word of another plant’s name', ['Viorne boule de neige'], 'Gui boule'],
  ['an unknown product', CATALOGUE, 'Sécateur inox'],
  ['an empty name', CATALOGUE, ''],
  ['an empty catalogue', [], 'Rose'],
])('finds no match for %s', (_, names, name) => {
  expect(matchAmong(names, name)).toEqual({ verdict: 'none', name: undefined });
});

test.each([
  ['two candidates fit equally', CATALOGUE, 'Eucalyptus'],
  ['the stem length is not given', CATALOGUE, 'Rose Avalanche'],
  ['the stem length differs', ['Rose Avalanche 60 cm'], 'Rose Avalanche 80 cm'],
  ['the variety differs', ['Rose Red Naomi'], 'Rose Red Eagle'],
  ['only the colour of a variety differs', ['Rose Red Naomi'], 'Rose White Naomi'],
  ['the variety is a pink form of a white one', ['Rose Avalanche'], 'Rosa Sweet Avalanche'],
  ['only one is a spray', ['Rose rouge'], 'Spray rose red'],
  ['only one is dried', ['Eucalyptus cinerea'], 'Eucalyptus cinerea séché'],
  ['only one is preserved', ['Rose Red Naomi'], 'Rose Red Naomi stabilisée'],
  ['only one is in a pot', ['Orchidée phalaenopsis'], 'Orchidée Phalaenopsis 2 tiges pot'],
  ['a word extends the name of the variety', ['Rose Avalanche'], 'Rosa Candy Avalanche 60cm'],
  ['the size differs', ['Bouquet rond M'], 'Bouquet rond L'],
])('is not confident when %s', (_, names, name) => {
  expect(matchAmong(names, name).verdict).not.toBe('confident');
});

test.each(['Gerbera mini', 'GE MI KIMSEY'])('takes "%s" for a germini', (name) => {
  expect(matchAmong(['Gerbera', 'Germini'], name).name).toBe('Germini');
});

test('breaks a tie in favour of the candidate that names the plant', () => {
  expect(matchAmong(['Bouquet de mariée', 'Matin mimosa'], 'BQT MIMOSA').name).toBe('Matin mimosa');
});

test('knows the colour of a common rose', () => {
  expect(matchAmong(['Red rose', 'White rose'], 'Rose Vendela 50cm').name).toBe('White rose');
});

test('matches a supplier without its legal form', () => {
  expect(matchAmong(['Valcourbe', 'Martin Fleurs'], 'VALCOURBE FLEURS SAS')).toEqual({
    verdict: 'confident',
    name: 'Valcourbe',
  });
});

test('does not match suppliers by their trade alone', () => {
  expect(matchAmong(['Martin Fleurs'], 'Dupont Fleurs').verdict).toBe('none');
});

test('matches an abbreviated till name to a composition of its size', () => {
  expect(matchAmong(['Petit bouquet rond', 'Grand bouquet rond'], 'BQT ROND GM')).toEqual({
    verdict: 'confident',
    name: 'Grand bouquet rond',
  });
});

test('matches a name in another alphabet', () => {
  expect(matchAmong(['Пион', 'Роза'], 'роза')).toEqual({ verdict: 'confident', name: 'Роза' });
});

test('ranks the candidates by score', () => {
  const matchName = createNameMatcher([{ name: 'Tulipe' }, { name: 'Tulipe jaune' }]);

  const { matches } = matchName('Yellow tulips');

  expect(matches.map(({ candidate }) => candidate.name)).toEqual(['Tulipe jaune', 'Tulipe']);
  expect(matches[0].score).toBeCloseTo(1);
});

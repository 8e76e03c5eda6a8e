import { splitIntoFragments } from './splitIntoFragments';

function createWord(text, x0, x1) {
  return { text, bbox: { x0, x1, y0: 100, y1: 120 } };
}

test('splits a line where a gap is wider than the text is high', () => {
  const words = [
    createWord('Rose', 0, 40),
    createWord('Naomi', 50, 100),
    createWord('60', 130, 150),
  ];

  expect(splitIntoFragments(words).map(({ text }) => text)).toEqual(['Rose Naomi', '60']);
});

test('lists the corners clockwise from the top left', () => {
  const [fragment] = splitIntoFragments([createWord('Rose', 0, 40), createWord('Naomi', 50, 100)]);

  expect(fragment.cornerPoints).toEqual([
    { x: 0, y: 100 },
    { x: 100, y: 100 },
    { x: 100, y: 120 },
    { x: 0, y: 120 },
  ]);
});

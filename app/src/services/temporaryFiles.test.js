import { sanitizeFileName } from './temporaryFiles';

test('keeps accents and spaces', () => {
  expect(sanitizeFileName('Bouquet d’été.pdf')).toBe('Bouquet d’été.pdf');
});

test('replaces path separators and URL syntax', () => {
  expect(sanitizeFileName('../Rose/lys #2 100%?.pdf')).toBe('..-Rose-lys -2 100--.pdf');
});

test('replaces the characters that Android rejects in a file URI', () => {
  expect(sanitizeFileName('Bouquet [mariage] ^^.pdf')).toBe('Bouquet -mariage- --.pdf');
});

test('shortens a long name and keeps its extension', () => {
  expect(sanitizeFileName(`${'🌹'.repeat(200)}.pdf`)).toBe(`${'🌹'.repeat(60)}.pdf`);
});

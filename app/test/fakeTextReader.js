const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const ROW_PITCH = 30;

export function createFragment(text, { left, top, right, bottom }) {
  const cornerPoints = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return { text, cornerPoints };
}

/**
 * Lays out monospaced text as OCR fragments. Two or more spaces separate the cells of a row.
 *
 * @param {string[]} rows
 */
export function layOutFragments(rows) {
  return rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => {
      const left = index * CHARACTER_WIDTH;
      const right = left + text.length * CHARACTER_WIDTH;
      const top = rowIndex * ROW_PITCH;
      const bottom = top + TEXT_HEIGHT;
      return createFragment(text, { left, top, right, bottom });
    }),
  );
}

export const TWO_LINE_INVOICE = layOutFragments([
  'Valcourbe Fleurs SAS',
  'Facture N° FA26-10377 du 27/10/2026',
  '',
  'Désignation             Qté  Unité  PU HT  Montant HT',
  'Rose Red Naomi 60 cm     60  Tige    1,20       72,00',
  'Eucalyptus botte de 10    3  Botte   6,50       19,50',
  '',
  '                             Total HT           91,50',
  '                             TVA 10 %            9,15',
  '                             Total TTC         100,65',
]);

/**
 * Returns `pages` in turn, one per call of `readText`, and then repeats the last. Without pages it
 * finds no text, as in an unreadable photo.
 */
export function createFakeTextReader(...pages) {
  const imageUris = [];
  async function readText(imageUri) {
    imageUris.push(imageUri);
    return pages[Math.min(imageUris.length, pages.length) - 1] ?? [];
  }
  return { readText, imageUris };
}

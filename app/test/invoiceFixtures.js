import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createFragment } from './fakeTextReader';

const DIRECTORY = path.join(__dirname, 'fixtures/invoices');
const OCR_SUFFIX = '.ocr.json';

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(DIRECTORY, fileName), 'utf8'));
}

/** @returns {{ name: string, pages: object[][], expected: object }[]} */
export function listInvoiceFixtures() {
  return readdirSync(DIRECTORY)
    .filter((fileName) => fileName.endsWith(OCR_SUFFIX))
    .map((fileName) => path.basename(fileName, OCR_SUFFIX))
    .map((name) => ({
      name,
      pages: [readJson(name + OCR_SUFFIX).fragments],
      expected: readJson(`${name}.expected.json`),
    }));
}

function expandPage(page) {
  return [...page.matchAll(/^(\S+) (.*)$/gm)].map(([, box, text]) => {
    const [left, top, right, bottom] = box.split(',').map(Number);
    return createFragment(text, { left, top, right, bottom });
  });
}

function expandLine([description, quantity, unitPriceHT, priceUnit, unitsPerPack]) {
  return { description, quantity, unitPriceHT, priceUnit, unitsPerPack };
}

/** Lists the invoices of layouts/, in the same shape as `listInvoiceFixtures`. */
export function listLayoutFixtures() {
  return readdirSync(path.join(DIRECTORY, 'layouts')).flatMap((fileName) =>
    Object.entries(readJson(`layouts/${fileName}`)).map(([variant, { pages, ...expected }]) => ({
      name: `${path.basename(fileName, '.json')}_${variant}`,
      pages: pages.map(expandPage),
      expected: { ...expected, lines: expected.lines.map(expandLine) },
    })),
  );
}

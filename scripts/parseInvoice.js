// Prints what the app reads from OCR output, one file per page:
//   npm run -s parse:invoice -- FILE.ocr.json [MORE_PAGES.ocr.json] --country FR
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parseInvoice } from '../app/src/importers/invoice/parseInvoice';

function readFragments(path) {
  const { fragments } = JSON.parse(readFileSync(path, 'utf8'));
  if (!Array.isArray(fragments)) throw new Error(`${path} has no "fragments" array`);
  return fragments;
}

try {
  const { values, positionals } = parseArgs({
    options: { country: { type: 'string' } },
    allowPositionals: true,
  });
  const { country } = values;
  if (!country || positionals.length === 0) {
    throw new Error('usage: npm run -s parse:invoice -- FILE.ocr.json... --country CODE');
  }
  const invoice = parseInvoice(positionals.map(readFragments), { country });
  console.log(JSON.stringify({ country, ...invoice }, null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

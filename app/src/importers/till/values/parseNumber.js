import { removeNoise } from '../../../domain/rounding';

const MAX_TEXT_LENGTH = 40;
const PLAIN_NUMBER = /^-?\d+([.,]\d\d?)?$/;
const SCIENTIFIC_NUMBER = /^-?\d([.,]\d+)?e[-+]\d\d?$/i;
const CURRENCY =
  /(?:us|ca|au|nz|[acr])?\$(?: ?(?:us|ca)d?)?|[€£¥₹¤]|eur(?:os?)?|usd|gbp|chf|cad|aud|nzd|sek|nok|dkk|pln|czk|mad|xpf|s?fr\.?|kr\.?|zł|kč/gi;
const SIGNED_DIGITS = /^(?:\( *-?(.+?) *\)|[-+]? *(.+?) *-?)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_DIGITS = /^(.*)([.,])(\d+)$/;

/** Separates the sign from the digits, and drops the currency. */
function splitSign(text) {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const signedText = text
    .replace(/^'|^="|"$/g, '')
    .replace(/\s/g, ' ')
    .replace(/[−–—]/g, '-')
    .replace(/’/g, "'")
    .replace(/(\d) ?€ ?(\d\d)$/, '$1,$2')
    .replace(CURRENCY, ' ')
    .trim()
    // "12.-" is twelve in Switzerland and Germany.
    .replace(/(\d)([.,])--?$/, '$1$200');
  const match = SIGNED_DIGITS.exec(signedText);
  return match && { sign: /[-(]/.test(signedText) ? -1 : 1, digits: match[1] ?? match[2] };
}

function parseInteger(digits) {
  if (/^\d+$/.test(digits)) return Number(digits);
  return GROUPED_INTEGER.test(digits) ? Number(digits.replace(/\D/g, '')) : null;
}

function parseDecimal(digits) {
  const [, integerDigits, mark, fraction] = DECIMAL_DIGITS.exec(digits) ?? [];
  if (!mark || integerDigits.includes(mark)) return null;
  const integer = parseInteger(integerDigits || '0');
  return integer === null ? null : Number(`${integer}.${fraction}`);
}

/**
 * @param {import('..').Cell} cell
 * @param {'.' | ','} decimalMark Settles the forms that have two readings, such as "1,250".
 * @returns {number | null} null when `cell` is blank or not a number.
 */
export function parseNumber(cell, decimalMark) {
  if (typeof cell === 'number') return cell;
  if (PLAIN_NUMBER.test(cell) || SCIENTIFIC_NUMBER.test(cell))
    return Number(cell.replace(',', '.')) + 0;
  const parts = /\d/.test(cell) ? splitSign(cell) : null;
  if (!parts) return null;
  const { sign, digits } = parts;
  const isGrouped = AMBIGUOUS_DIGITS.test(digits) && !digits.includes(decimalMark);
  const magnitude = (isGrouped ? null : parseDecimal(digits)) ?? parseInteger(digits);
  return magnitude === null || Number.isNaN(magnitude) ? null : sign * magnitude + 0;
}

export function isNumber(cell) {
  return parseNumber(cell, '.') !== null;
}

/** Reads "20", "20 %", "TVA 20%" and the fraction 0.2 as 20. */
export function parsePercent(cell) {
  const percentMatch = /(\d+(?:[.,]\d+)?)\s*%/.exec(cell);
  if (percentMatch) return Number(percentMatch[1].replace(',', '.'));
  const value = parseNumber(String(cell).replace(',', '.'), '.');
  return value !== null && Math.abs(value) < 1 ? removeNoise(value * 100) : value;
}

/** @returns {{ mark: '.' | ',', isAmbiguous: boolean } | null} The last separator in `cell`. */
export function findDecimalMark(cell) {
  if (typeof cell === 'number') return null;
  const digits = PLAIN_NUMBER.test(cell) ? cell.replace('-', '') : splitSign(cell)?.digits;
  if (!digits || parseDecimal(digits) === null) return null;
  return { mark: DECIMAL_DIGITS.exec(digits)[2], isAmbiguous: AMBIGUOUS_DIGITS.test(digits) };
}

/** Returns the mark of a column with three decimals throughout ("1.000", "2.500"), or null. */
export function findFixedDecimalMark(cells) {
  const mark = cells.length > 0 ? findDecimalMark(cells[0])?.mark : null;
  if (!mark) return null;
  const pattern = new RegExp(`[${mark}]\\d{3}\\D*$`);
  return cells.every((cell) => pattern.test(cell) || !isNumber(cell)) ? mark : null;
}
